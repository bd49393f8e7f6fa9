@import '../fonts.css';

html,
body,
.app {
  height: 100%;
  margin: 0;
  overflow: clip;
}

.app {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* A frame has no notch, so whatever asks the browser for the safe area gets the phone's. */
[style*='env(safe-area-inset-top)'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* The system's text size. As on a phone, it leaves icons alone. */
[dir='auto']:not([style*='MaterialDesignIcons']) {
  zoom: var(--text-scale);
}

@import './fonts.css';
@import './parts/parts.css';
@import './device/device.css';
@import './device/system.css';
@import './panel/panel.css';

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  --page: light-dark(var(--sunken), var(--background));
  color: var(--text);
  background: var(--page);
  font: 14px / 1.4 PlusJakartaSans-Medium;
}

h1,
h2,
h3,
strong {
  font-family: PlusJakartaSans-Bold;
  font-weight: normal;
}

small {
  display: block;
  color: var(--muted);
  font: 12.5px / 1.4 PlusJakartaSans-Medium;
}

button {
  padding: 0;
  border: 0;
  color: inherit;
  background: none;
  font: inherit;
  cursor: pointer;
}

:disabled {
  opacity: 0.45;
  cursor: not-allowed;
}

:focus-visible,
:has(> .cover:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.page {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: start;
  gap: 0 32px;
  max-width: 1440px;
  margin: auto;
  padding: 0 32px;
  background: var(--page);
}

@media (width < 820px) {
  .page {
    grid-template-columns: minmax(0, 1fr);
    padding: 0 12px;
  }
}

.message {
  padding: 40vh 16px 0;
  text-align: center;
}

.stage {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 10px;
  padding: 14px 0;
}

@media (width >= 820px) {
  .stage {
    position: sticky;
    top: 0;
    max-height: 100vh;
  }
}

.stage > .choice {
  box-shadow: 0 0 0 1px var(--border);
}

.phone-room {
  width: calc((var(--width) + 2 * var(--bezel)) * var(--scale));
  height: calc((var(--height) + 2 * var(--bezel)) * var(--scale));
}

.phone {
  --casing: #05080f;
  position: relative;
  box-sizing: content-box;
  width: var(--width);
  height: var(--height);
  border: var(--bezel) solid var(--casing);
  border-radius: calc(var(--corner) + var(--bezel));
  background: var(--casing);
  box-shadow:
    0 0 0 1.5px var(--outline),
    0 18px 40px -12px var(--scrim);
  transform: scale(var(--scale));
  transform-origin: 0 0;
}

.screen {
  position: absolute;
  inset: 0;
  overflow: clip;
  border-radius: var(--corner);
  background: var(--background);
  isolation: isolate;
}

.screen[inert],
.screen iframe[inert] {
  visibility: hidden;
}

.screen > * {
  position: absolute;
  inset: 0;
}

.screen iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

/* Drawn as the opposite of whatever lies beneath, so they suit any screen. */
.screen > :is(.status-bar, .home-bar) {
  color: #ebf3ff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.screen > :is(.home-screen, .scrim) ~ * {
  mix-blend-mode: normal;
}

.screen > .status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--top);
  padding: 0 calc(var(--corner) * 0.75);
  font-size: min(15px, var(--top) * 0.6);
}

.status-bar span {
  display: flex;
  gap: 3px;
  font-size: 1.06em;
}

.screen > .home-bar {
  inset: auto 32% 8px;
  height: min(5px, var(--bottom));
  border-radius: 3px;
  background: currentColor;
}

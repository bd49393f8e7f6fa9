.home-screen {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
  color: white;
  background: linear-gradient(165deg, #2f5cb8, #152d5e 55%, #0b1320);
}

.home-screen > button {
  display: grid;
  justify-items: center;
  gap: 8px;
  font-size: 16px;
}

.home-screen > button img {
  border-radius: 17px;
  box-shadow: 0 0 0 1px #ffffff55;
}

.home-screen .notification {
  position: absolute;
  inset: auto 10px calc(var(--bottom) + 10px);
}

.system-settings {
  display: grid;
  align-content: start;
  gap: 12px;
  padding: calc(var(--top) + 8px) 10px;
  overflow: auto;
  background: var(--background);
}

.system-settings > .button {
  justify-self: start;
}

.screen > .notifications {
  inset: calc(var(--top) + 4px) 10px auto;
  display: grid;
  gap: 6px;
  pointer-events: none;
}

.notification {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 10px;
  padding: 12px;
  border-radius: 20px;
  color: var(--text);
  background: var(--sunken);
  box-shadow: 0 6px 20px -6px var(--scrim);
  pointer-events: auto;
}

/* Over the app a notification is a banner, which goes by itself. */
iframe + .notifications > .notification {
  animation: leave 0.3s 4s forwards;
}

@keyframes leave {
  to {
    display: none;
    visibility: hidden;
    opacity: 0;
  }
}

.notification button {
  min-width: 24px;
  min-height: 36px;
  text-align: left;
}

.scrim {
  display: grid;
  place-items: center;
  background: var(--scrim);
}

.system-prompt {
  display: grid;
  grid-template-columns: 1fr 1fr;
  width: 270px;
  border-radius: 16px;
  background: var(--sunken);
  font-size: 16px;
  text-align: center;
}

.system-prompt .icon {
  grid-column: span 2;
  padding-top: 20px;
  color: var(--primary);
  font-size: 40px;
}

.system-prompt strong {
  grid-column: span 2;
  padding: 10px 20px 20px;
}

.system-prompt button {
  height: 46px;
  border-top: 1px solid color-mix(in srgb, var(--outline) 40%, transparent);
}

.system-prompt button + button {
  border-left: 1px solid color-mix(in srgb, var(--outline) 40%, transparent);
  font-family: PlusJakartaSans-Bold;
}

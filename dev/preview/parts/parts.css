.icon {
  font: 18px / 1 MaterialDesignIcons;
  user-select: none;
}

.card {
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.card-head {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 10px;
  margin-bottom: 6px;
}

.card-head h2 {
  flex: 1 0 auto;
  font-size: 16px;
}

.disc,
.chip,
.button,
.problem {
  color: var(--ink);
  background: var(--tint);
}

.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
}

.chip,
.button {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  font: 13px PlusJakartaSans-SemiBold;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.chip {
  padding: 5px 11px 5px 8px;
  border-radius: 999px;
}

.chip .icon {
  font-size: 16px;
}

.button {
  position: relative;
  min-height: 38px;
  padding: 0 13px 0 10px;
  border-radius: 12px;
}

.button:hover:not(:disabled) {
  background: color-mix(in srgb, var(--ink) 10%, var(--tint));
}

.button:active:not(:disabled) {
  scale: 0.97;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.card > .cluster {
  padding: 8px 0 4px;
}

.problem {
  flex-basis: 100%;
  order: 1;
  padding: 8px 12px;
  border-radius: 12px;
  overflow-wrap: anywhere;
}

/* An unseen input that fills its label, which is drawn in its place. */
.cover {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  font-size: 0;
  cursor: pointer;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 12px;
  min-height: 46px;
  padding: 7px 0;
}

.row + .row {
  border-top: 1px solid var(--border);
}

label.row {
  cursor: pointer;
}

.row-text {
  flex: 1 1 100px;
  font-family: PlusJakartaSans-SemiBold;
}

.switch {
  width: 42px;
  height: 24px;
  border-radius: 12px;
  background: radial-gradient(circle, var(--onSolid) 9px, transparent 9.75px)
    left / 24px no-repeat var(--outline);
  appearance: none;
  cursor: inherit;
  transition: background 0.15s;
}

.switch:checked {
  background-color: var(--primary);
  background-position: right;
}

.choice {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--sunken);
}

.choice label {
  position: relative;
  padding: 6px 10px;
  border-radius: 9px;
  color: var(--muted);
  font: 12.5px PlusJakartaSans-SemiBold;
  white-space: nowrap;
}

.choice label:has(:checked) {
  color: var(--text);
  background: light-dark(var(--card), var(--background));
  box-shadow: 0 0 0 1px var(--border);
}

.slider {
  --thumb: 22px;
  --at: calc(var(--thumb) / 2 + var(--share) * (100% - var(--thumb)));
  display: block;
  width: 100%;
  height: 32px;
  background: linear-gradient(90deg, var(--primary) var(--at), var(--border) 0)
    center / 100% 6px no-repeat;
  appearance: none;
  cursor: grab;
}

.row .slider {
  flex: 2 1 160px;
}

.slider::-webkit-slider-thumb {
  width: var(--thumb);
  height: var(--thumb);
  border: 6px solid var(--primary);
  border-radius: 50%;
  background: var(--onSolid);
  appearance: none;
}

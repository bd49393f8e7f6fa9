.panel,
.columns,
.columns > div {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 14px;
}

.panel {
  padding: 16px 0 32px;
}

.columns {
  grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr));
}

.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px 12px;
}

.masthead > div {
  flex: 1 1 290px;
}

.masthead h1 {
  font-size: 20px;
  line-height: 1.2;
}

.masthead .button {
  --tint: var(--card);
  box-shadow: 0 0 0 1px var(--border);
}

.steps {
  display: flex;
  flex-wrap: wrap;
  gap: 14px 24px;
  list-style: none;
}

.steps li {
  flex: 1 1 auto;
}

.steps li:last-child {
  flex-basis: 200px;
}

.steps h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 6px;
  font-size: 15px;
}

.step-number {
  display: grid;
  place-items: center;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  color: var(--onSolid);
  background: var(--solid);
  font-size: 12px;
}

.fact {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 26px;
}

.fact small {
  width: 64px;
  text-align: left;
}

.fact .icon {
  color: var(--muted);
  font-size: 14px;
}

.fact:hover .icon {
  color: var(--text);
}

/* Whatever is being tried below, the car's state stays in view. */
@media (width >= 820px) and (height >= 700px) {
  .columns * {
    scroll-margin-top: 240px;
  }

  .pinned {
    position: sticky;
    top: 0;
    z-index: 1;
    margin: -14px 0;
    padding: 14px 0;
    background: var(--page);
  }
}

.walk {
  display: flex;
  align-items: center;
  gap: 14px;
  padding-top: 4px;
}

.walk > .disc {
  width: 56px;
  height: 56px;
  transition: background 0.3s;
}

.walk > .disc .icon {
  font-size: 32px;
}

@media (width < 520px) {
  .walk > .disc {
    display: none;
  }
}

.walk > div {
  flex: 1;
}

.walk > strong {
  min-width: 64px;
  font-size: 20px;
  text-align: right;
}

.ruler {
  position: relative;
  height: 18px;
  margin: 0 11px;
}

.ruler small {
  position: absolute;
  translate: -50%;
  font-size: 11.5px;
  white-space: nowrap;
}

.cluster > [role='status'] {
  flex: 1 1 auto;
}

.sent {
  max-height: 264px;
  padding: 0;
  overflow: auto;
  overflow-wrap: anywhere;
}

.sent li {
  display: flex;
  gap: 10px;
  padding: 9px 0;
}

.sent li + li {
  border-top: 1px solid var(--border);
}

.sent li > div > :is(.cluster, .button) {
  margin-top: 6px;
}

.sent summary {
  font-family: PlusJakartaSans-SemiBold;
  list-style: none;
  cursor: pointer;
}

.sent summary .icon {
  display: inline-block;
  color: var(--muted);
  vertical-align: middle;
}

.sent [open] summary .icon {
  rotate: 180deg;
}

.sent details p {
  padding-top: 4px;
  color: var(--muted);
  white-space: pre-line;
}

.sent code {
  margin-right: 6px;
  font: 22px PlusJakartaSans-Bold;
  letter-spacing: 3px;
  user-select: all;
}

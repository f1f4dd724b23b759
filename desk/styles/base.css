* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--ground);
  color: var(--text);
  font-size: 14px;
  line-height: 20px;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 24px;
  font-weight: 400;
  line-height: 32px;
}

h2 {
  font-size: 16px;
}

h3 {
  font-size: 14px;
}

a {
  color: var(--mint);
}

code {
  display: inline-block;
  padding: 1px 4px;
  border-radius: 4px;
  background: var(--raised);
}

:focus-visible {
  outline: 2px solid var(--mint);
  outline-offset: 1px;
}

.page {
  max-width: 1240px;
  margin: auto;
  padding: var(--gutter);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;

  &.spread {
    justify-content: space-between;
  }
  &.end {
    justify-content: flex-end;
  }
}

.card {
  padding: var(--gutter);
  border-radius: var(--radius);
  background: var(--card);
}

.hint {
  color: var(--muted);
}

.small {
  font-size: 12px;
  line-height: 16px;
}

.error {
  color: var(--redText);

  &:empty {
    display: none;
  }
}

.lines {
  max-height: 160px;
  overflow: auto;
  white-space: pre-wrap;
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  opacity: 0;
}

.mint {
  --tone: var(--mint);
}
.amber {
  --tone: var(--amber);
}
.red {
  --tone: var(--redText);
}

.status {
  display: flex;
  gap: 8px;

  &::before {
    content: "";
    flex: none;
    width: 8px;
    height: 8px;
    margin-top: 6px;
    border-radius: 50%;
    background: var(--tone, var(--muted));
  }
}

.notice {
  display: grid;
  gap: 4px;
  padding: 12px var(--gutter);
  border-radius: var(--radius);
  background: color-mix(in srgb, var(--tone) 12%, var(--ground));

  & strong {
    color: var(--tone);
  }
}

dialog {
  min-width: min(400px, 90vw);
  max-width: min(760px, 94vw);
  margin: auto;
  padding: 20px;
  border: 1px solid var(--line);
  border-radius: var(--radius);
  background: var(--card);
  color: inherit;

  &::backdrop {
    background: var(--scrim);
  }
}

.toast {
  position: fixed;
  inset: auto 0 var(--gutter);
  width: fit-content;
  max-width: 90vw;
  margin: auto;
  padding: 12px var(--gutter);
  border: 1px solid var(--line);
  border-radius: var(--radius);
  background: var(--raised);
  pointer-events: none;
}

#root [role="status"] {
  position: absolute;
}

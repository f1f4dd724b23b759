.page.designing {
  max-width: none;
  height: 100vh;
  min-height: 520px;
}

.designer {
  flex: 1;
  min-height: 0;

  & .title {
    flex: 1 1 200px;
    flex-wrap: nowrap;
    gap: 12px;
    min-width: 0;
  }
  & h1 {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  & header .status {
    margin-right: 8px;
  }
}

.workbench {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) 340px;
  gap: var(--gutter);
  min-height: 0;
}

.toolbar {
  gap: 4px;

  & select {
    width: auto;
    margin-left: auto;
  }
  & button {
    font-weight: 400;
  }
}

.canvas {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) auto / minmax(0, 1fr);
  gap: 8px;
  min-height: 0;
}

.room {
  position: relative;
}

.board {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  margin: auto;
  box-shadow: 0 0 0 1px var(--line);
  touch-action: none;
  user-select: none;

  &.ruled {
    background-image:
      linear-gradient(var(--raised) 1px, transparent 0),
      linear-gradient(to right, var(--raised) 1px, transparent 0);
  }
  &:focus-visible {
    outline: 1px solid var(--muted);
    outline-offset: 0;
  }
}

.piece {
  position: absolute;
  contain: strict;
  /* A label that waits for its text from feedback would otherwise be invisible. */
  outline: 1px dashed var(--line);
  outline-offset: -1px;
  cursor: move;

  & > * {
    pointer-events: none;
  }
}

.outline {
  position: absolute;
  pointer-events: none;

  &.faulty {
    border: 2px dashed var(--red);
  }
  &.selection {
    outline: 2px solid var(--text);
  }
  & div {
    position: absolute;
    /* Mostly outside, so that a tiny control can still be dragged. */
    inset: auto -13px -13px auto;
    width: 16px;
    height: 16px;
    border: 2px solid var(--ground);
    border-radius: 4px;
    background: var(--text);
    cursor: nwse-resize;
    pointer-events: auto;
  }
}

.problems {
  height: var(--control);

  & button {
    display: block;
    max-width: 100%;
    padding: 0;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.inspector {
  display: flex;
  flex-direction: column;
  border-radius: var(--radius);
  background: var(--card);

  & [role="tabpanel"] {
    padding: 12px var(--gutter) var(--gutter);
    overflow: auto;
  }
  & h2 {
    margin-top: 8px;
  }
}

.tabs {
  display: flex;
  border-bottom: 1px solid var(--line);

  & button {
    flex: 1;
    min-height: var(--target);
    border-radius: 0;
    background: none;
    color: var(--muted);
  }
  & [aria-selected="true"] {
    box-shadow: 0 2px 0 var(--mint);
    color: var(--mint);
  }
}

@media (width < 800px) {
  .page.designing {
    height: auto;
  }
  .workbench {
    grid-template: auto / minmax(0, 1fr);
  }
  .room {
    height: min(62vw, 60vh);
  }
}

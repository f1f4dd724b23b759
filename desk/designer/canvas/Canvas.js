import { useLayoutEffect, useRef, useState } from "react";
import { fit } from "../../../protocol/geometry.js";
import useDraft from "../draft";
import { aspectOf } from "../model/edits.js";
import { gridOf } from "../model/grid.js";
import startDrag from "./drag";
import { boxOf } from "./drawable";
import handleKey from "./keys";
import Piece from "./Piece";

// Finer lines than this would only grey the board.
const LEAST_CELL_PX = 6;

function useSize() {
  const ref = useRef();
  const [size, setSize] = useState(null);
  useLayoutEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) => setSize(contentRect));
    observer.observe(ref.current);
    return () => observer.disconnect();
  }, []);
  return [ref, size];
}

export default function Canvas() {
  const [ref, room] = useSize();
  return (
    <div className="canvas">
      <div className="room" ref={ref}>
        {room && <Board room={room} />}
      </div>
      <p className="hint small" id="board-keys">
        Drag to move, drag the corner to resize. Keys: arrows move, Shift and arrows resize, Space
        selects the next, Page Up and Down restack, Delete deletes.
      </p>
    </div>
  );
}

function Board({ room }) {
  const { file, selected, columns, problems } = useDraft();
  const { controls } = file;
  const aspect = aspectOf(file);
  const { width, height } = fit(aspect, room);
  const cell = `${width / columns}px ${height / gridOf(columns, aspect).rows}px`;
  const faulty = new Set(problems.map(({ path }) => path[0] === "controls" && controls[path[1]]));
  const uses = new Map();
  // Two controls share an id while one is being renamed.
  const keyOf = ({ id }) => `${uses.set(id, (uses.get(id) ?? 0) + 1).get(id)} ${id}`;
  return (
    <div
      className={`board ${width / columns >= LEAST_CELL_PX ? "ruled" : ""}`}
      role="application"
      aria-label="Layout"
      aria-describedby="board-keys"
      tabIndex={0}
      style={{ width, height, backgroundSize: cell }}
      onPointerDown={startDrag}
      onKeyDown={handleKey}
    >
      <div aria-hidden="true">
        {controls.map((control) => (
          <Piece key={keyOf(control)} control={control} width={width} height={height} />
        ))}
      </div>
      {controls.length === 0 && <p className="hint">Add a control from the bar above.</p>}
      {[...faulty].filter(Boolean).map((control, index) => (
        <div key={index} className="outline faulty" style={boxOf(control)} />
      ))}
      <div aria-live="polite">
        {selected !== null && (
          <div className="outline selection" style={boxOf(controls[selected])}>
            <span className="unseen">{controls[selected].id} selected</span>
            <div data-testid="resize-handle" />
          </div>
        )}
      </div>
    </div>
  );
}

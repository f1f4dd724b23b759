import { KINDS } from "../../protocol/controls.js";
import { kindName } from "../common/words";
import { add } from "./commands";
import useDraft from "./draft";

const GRIDS = [16, 32, 48, 64, 128, 256];

/** The arrow keys then move the new control. */
function addAndFocus(kind) {
  add(kind);
  document.querySelector(".board").focus();
}

export default function Toolbar() {
  const columns = useDraft((state) => state.columns);
  return (
    <div className="row toolbar">
      {KINDS.map((kind) => (
        <button key={kind} aria-label={`Add ${kind}`} onClick={() => addAndFocus(kind)}>
          + {kindName(kind)}
        </button>
      ))}
      <select
        aria-label="Grid"
        value={columns}
        onChange={({ target }) => useDraft.setState({ columns: Number(target.value) })}
      >
        {GRIDS.map((count) => (
          <option key={count} value={count}>
            Grid of {count}
          </option>
        ))}
      </select>
    </div>
  );
}

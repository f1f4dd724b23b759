import { KINDS } from "../../protocol/controls.js";
import { kindName } from "../common/words";
import { add } from "./commands";
import useDraft from "./draft";

const GRIDS = [16, 32, 48, 64, 128, 256];

export default function Toolbar() {
  const columns = useDraft((state) => state.columns);
  return (
    <div className="row spread">
      <div className="row tight" role="group" aria-label="Add a control">
        {KINDS.map((kind) => (
          <button key={kind} aria-label={`Add ${kind}`} onClick={() => add(kind)}>
            + {kindName(kind)}
          </button>
        ))}
      </div>
      <select
        className="fit"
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

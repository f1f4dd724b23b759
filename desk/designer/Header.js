import Status from "../common/Status";
import { counted } from "../common/words";
import { PUBLISH } from "../routes";
import useDraft, { isEdited, undo } from "./draft";
import { discard, save } from "./saving";

export default function Header({ entry }) {
  const draft = useDraft();
  const edited = isEdited(draft);
  return (
    <header className="row spread">
      <div className="row title">
        <a className="button" href={PUBLISH}>
          Back
        </a>
        <h1>{draft.file?.title || draft.id}</h1>
      </div>
      {draft.file && (
        <div className="row">
          <Status tone={edited ? "amber" : "mint"} data-testid="save-state">
            {edited ? "Not saved" : "Saved"}
            {entry?.devices > 0 && `, ${counted(entry.devices, "device")} playing`}
          </Status>
          <button disabled={!draft.past.length} onClick={undo}>
            Undo
          </button>
          <button disabled={!edited} onClick={discard}>
            Discard
          </button>
          <button className="primary" onClick={save}>
            Save
          </button>
        </div>
      )}
    </header>
  );
}

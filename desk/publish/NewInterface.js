import { useEffect, useState } from "react";
import { callHost } from "../api";
import Dialog from "../common/Dialog";
import { openDesigner } from "../routes";

const GROUPS = { templates: "Templates", examples: "Examples" };

export default function NewInterface({ onClose }) {
  const [starters, setStarters] = useState([]);
  const [starter, setStarter] = useState();
  const [title, setTitle] = useState("");
  const [{ busy, error }, setProgress] = useState({});
  const fail = ({ message }) => setProgress({ error: message });
  const usualTitle = starter?.title ?? "Untitled";

  useEffect(() => void callHost("GET", "starters").then(setStarters, fail), []);

  function create(event) {
    event.preventDefault();
    setProgress({ busy: true });
    const request = { title: title.trim() || usualTitle, starter: starter?.id };
    callHost("POST", "interfaces", request).then(({ id }) => openDesigner(id), fail);
  }

  return (
    <Dialog title="New interface" onClose={onClose}>
      <form className="stack" onSubmit={create}>
        <label className="field">
          <span>Title</span>
          <input
            value={title}
            placeholder={usualTitle}
            onInput={({ target }) => setTitle(target.value)}
          />
        </label>
        <label className="field">
          <span>Start from</span>
          <select
            onChange={({ target }) => setStarter(starters.find((s) => s.id === target.value))}
          >
            <option>Blank</option>
            {Object.entries(GROUPS).map(([group, words]) => (
              <optgroup key={group} label={words}>
                {starters
                  .filter((each) => each.group === group)
                  .map((each) => (
                    <option key={each.id} value={each.id}>
                      {each.title}
                    </option>
                  ))}
              </optgroup>
            ))}
          </select>
        </label>
        <p className="error" role="alert">
          {error}
        </p>
        <div className="row end">
          <button type="button" onClick={onClose}>
            Cancel
          </button>
          <button className="primary" disabled={busy}>
            Create
          </button>
        </div>
      </form>
    </Dialog>
  );
}

import { useProblemAt } from "./Field";

/** One removable part of a file, such as a send, with any problem that no single field owns. */
export default function Group({ path, title, onRemove, children }) {
  const problem = useProblemAt(path);
  return (
    <div className="group stack" role="group" aria-label={title}>
      <div className="row spread">
        <h3>{title}</h3>
        <button className="quiet danger" aria-label={`Remove ${title}`} onClick={onRemove}>
          Remove
        </button>
      </div>
      {children}
      {problem && <p className="error">{problem}</p>}
    </div>
  );
}

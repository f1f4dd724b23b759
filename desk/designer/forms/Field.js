import { useId } from "react";
import useDraft from "../draft";
import { getIn, samePath } from "../model/paths.js";

export const useValueAt = (path) => useDraft(({ file }) => getIn(file, path));

/** The cause of the problem at that path, in words that stand under its field. */
export function useProblemAt(path) {
  const cause = useDraft(
    ({ problems }) => problems.find((problem) => samePath(problem.path, path))?.cause,
  );
  const words = cause?.replace(`"${path.at(-1)}" `, "").replace(/^is missing$/, "is needed");
  return words && words[0].toUpperCase() + words.slice(1);
}

/** A label, an input and its error. `children` gets the props that tie the input to the others. */
export default function Field({ label, error, wide, children }) {
  const id = useId();
  return (
    <div className={`field ${wide ? "wide" : ""}`}>
      <label htmlFor={id}>{label}</label>
      {children({ id, "aria-invalid": Boolean(error), "aria-describedby": `${id}-error` })}
      <p className="error" id={`${id}-error`} aria-live="polite">
        {error}
      </p>
    </div>
  );
}

import useDraft, { reveal } from "./draft";

/** One line of fixed height, so that the board does not jump while a field is half typed. */
export default function Problems() {
  const problems = useDraft((state) => state.problems);
  const [first] = problems;
  return (
    <div className="problems">
      {first && (
        <button className="quiet danger" onClick={() => reveal(first)}>
          {problems.length > 1 && `1 of ${problems.length}. `}
          {first.message}
        </button>
      )}
    </div>
  );
}

/** A state in words, behind a dot. `tone` is "mint", "amber", "red" or nothing. */
export default function Status({ tone = "", children, ...rest }) {
  return (
    <p className={`status ${tone}`} {...rest}>
      <span>{children}</span>
    </p>
  );
}

/** Something that the user must know. `tone` is "amber" or "red". */
export default function Notice({ tone, title, children }) {
  return (
    <div role="alert" className={`notice ${tone}`}>
      <strong>{title}</strong>
      {children}
    </div>
  );
}

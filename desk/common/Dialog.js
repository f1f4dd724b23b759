import { useEffect, useRef } from "react";

/** The browser's modal dialog, which traps the keyboard and closes on Escape. */
export default function Dialog({ title, role, onClose, children }) {
  const dialog = useRef();
  useEffect(() => {
    const opener = document.activeElement;
    dialog.current.showModal();
    return () => opener.focus();
  }, []);
  return (
    <dialog ref={dialog} role={role} aria-label={title} onClose={onClose}>
      <div className="stack">
        <h2>{title}</h2>
        {children}
      </div>
    </dialog>
  );
}

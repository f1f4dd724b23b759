import useOverlays from "../../phone/stores/overlays";
import Dialog from "./Dialog";

/** Draws `toast()` and `confirm()`. */
export default function Overlays() {
  const { message, question } = useOverlays();
  return (
    <>
      <div role="status">{message && <p className="toast">{message}</p>}</div>
      {question && <Question key={question.title} {...question} />}
    </>
  );
}

function Question({ title, detail, accept, decline = "Cancel", answer }) {
  return (
    <Dialog role="alertdialog" title={title} onClose={() => answer(false)}>
      <p className="hint">{detail}</p>
      <div className="row end">
        <button onClick={() => answer(false)}>{decline}</button>
        <button className="danger" onClick={() => answer(true)}>
          {accept}
        </button>
      </div>
    </Dialog>
  );
}

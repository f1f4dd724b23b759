import { DEFAULT_COLOR, KINDS, isContinuous } from "../../../protocol/controls.js";
import { kindName } from "../../common/words";
import { duplicate, raise, remove } from "../commands";
import useDraft, { edit, setAt } from "../draft";
import { addSend, addTarget, targetsOf } from "../model/edits.js";
import CheckField from "./CheckField";
import ChoiceField from "./ChoiceField";
import NumberField from "./NumberField";
import SendForm from "./SendForm";
import TextField, { trimmed } from "./TextField";

const KIND_OPTIONS = KINDS.map((kind) => [kind, kindName(kind)]);
const ORIENTATIONS = [
  [undefined, "By shape"],
  ["h", "Horizontal"],
  ["v", "Vertical"],
];
const EDGES = { x: "Left", y: "Top", w: "Width", h: "Height" };

/** The browser's colour picker takes only the long form. */
const pickable = (color = "") =>
  /^#[\da-f]{3}$/i.test(color) ? color.replace(/[^#]/g, "$&$&") : color || DEFAULT_COLOR;

export default function ControlForm({ index }) {
  const control = useDraft(({ file }) => file.controls[index]);
  const last = useDraft(({ file }) => file.controls.length - 1);
  const at = (key) => ["controls", index, key];
  // A key that the kind does not use stays in sight while the file has it.
  const offers = (key, used) => used || key in control;
  const hasValue = control.kind !== "label";
  const moves = isContinuous(control);
  const start = String(control.min ?? 0);

  function addSendAndTarget(file) {
    return addSend(Object.keys(targetsOf(file)).length ? file : addTarget(file, "osc"), index);
  }

  return (
    <>
      <div className="fields">
        <TextField wide path={at("label")} label="Label" />
        <TextField path={at("id")} label="Id" />
        <ChoiceField path={at("kind")} label="Kind" options={KIND_OPTIONS} />
        <div className="colour">
          <TextField path={at("color")} label="Colour" placeholder={DEFAULT_COLOR} read={trimmed} />
          <input
            type="color"
            aria-label="Pick a colour"
            value={pickable(control.color)}
            onInput={({ target }) => setAt(at("color"), target.value, { gesture: "colour" })}
          />
        </div>
        {offers("orientation", ["fader", "slider"].includes(control.kind)) && (
          <ChoiceField path={at("orientation")} label="Direction" options={ORIENTATIONS} />
        )}
      </div>
      <div className="fields">
        {offers("min", hasValue) && <NumberField path={at("min")} label="Min" placeholder="0" />}
        {offers("max", hasValue) && <NumberField path={at("max")} label="Max" placeholder="1" />}
        {offers("value", moves || control.kind === "toggle") && (
          <NumberField path={at("value")} label="First value" placeholder={start} />
        )}
        {offers("value2", control.kind === "xy") && (
          <NumberField path={at("value2")} label="First value, up" placeholder={start} />
        )}
        {offers("step", moves) && <NumberField path={at("step")} label="Step" placeholder="None" />}
        {offers("relative", moves && control.kind !== "knob") && (
          <CheckField path={at("relative")} label="Relative: never jumps to the finger" />
        )}
      </div>

      <h2>Sends</h2>
      {control.send?.map((send, position) => (
        <SendForm key={position} index={index} position={position} control={control} />
      ))}
      <button onClick={() => edit(addSendAndTarget)}>Add send</button>

      <h2>Place</h2>
      <p className="hint small">In fractions of the surface, from 0 to 1.</p>
      <div className="fields">
        {Object.entries(EDGES).map(([key, label]) => (
          <NumberField key={key} path={at(key)} label={label} />
        ))}
      </div>
      <div className="fields">
        <button disabled={index === last} onClick={() => raise(Infinity)}>
          Bring to front
        </button>
        <button disabled={index === 0} onClick={() => raise(-Infinity)}>
          Send to back
        </button>
        <button onClick={duplicate}>Duplicate control</button>
        <button className="danger" onClick={remove}>
          Delete control
        </button>
      </div>
    </>
  );
}

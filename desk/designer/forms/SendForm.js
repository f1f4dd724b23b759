import { carriesValue } from "../../../protocol/sends.js";
import useDraft, { edit, setAt } from "../draft";
import { aimSend, familyOf } from "../model/edits.js";
import ChoiceField from "./ChoiceField";
import DmxSend from "./DmxSend";
import { useProblemAt } from "./Field";
import Group from "./Group";
import MidiSend from "./MidiSend";
import NumberField from "./NumberField";
import OscSend from "./OscSend";
import Select from "./Select";

const FORMS = { osc: OscSend, midi: MidiSend, dmx: DmxSend };

const MOMENTS = [
  ["change", "Every change"],
  ["press", "Press"],
  ["release", "Release"],
];
const AXES = [
  [undefined, "Usual"],
  [1, "Across"],
  [2, "Up"],
];

export default function SendForm({ index, position, control }) {
  const targets = useDraft(({ file }) => file.targets);
  const path = ["controls", index, "send", position];
  const send = control.send[position];
  const Form = FORMS[familyOf(targets[send.to])];
  const usualMoment = carriesValue(send) ? "every change" : "press";

  function remove() {
    const rest = control.send.toSpliced(position, 1);
    setAt(["controls", index, "send"], rest.length ? rest : undefined);
  }

  return (
    <Group path={path} title={`Send ${position + 1}`} onRemove={remove}>
      <Select
        label="To"
        error={useProblemAt([...path, "to"])}
        options={Object.keys(targets).map((name) => [name, name])}
        value={send.to}
        onChange={(to) => edit((file) => aimSend(file, index, position, to))}
      />
      <Form path={path} send={send} control={control} />
      <Range path={[...path, "range"]} range={send.range} />
      <div className="fields">
        <ChoiceField
          wide
          path={[...path, "on"]}
          label="Send on"
          options={[[undefined, `Usual (${usualMoment})`], ...MOMENTS]}
        />
        {(control.kind === "xy" || "axis" in send) && (
          <ChoiceField wide path={[...path, "axis"]} label="Axis" options={AXES} />
        )}
      </div>
    </Group>
  );
}

function Range({ path, range = ["", ""] }) {
  const problem = useProblemAt(path);
  const writeEnd = (end) => (value, options) => {
    const next = range.with(end, value);
    setAt(path, next.every((each) => each === "") ? undefined : next, options);
  };
  return (
    <div className="fields">
      {["Range from", "Range to"].map((label, end) => (
        <NumberField key={end} path={[...path, end]} label={label} empty="" write={writeEnd(end)} />
      ))}
      {problem && range.every(Number.isFinite) && <p className="error wide">{problem}</p>}
    </div>
  );
}

import { argsOf } from "../../../protocol/sends.js";
import { setAt } from "../draft";
import ArgsForm from "./ArgsForm";
import Select from "./Select";
import TextField, { trimmed } from "./TextField";

const CARRIES = [
  ["value", "The value, as a float"],
  ["nothing", "None"],
  ["list", "A list of my own"],
];

export default function OscSend({ path, send, control }) {
  const { args, ...plain } = send;
  const carries = args ? (args.length ? "list" : "nothing") : "value";
  const argsFor = { value: undefined, nothing: [], list: argsOf(plain, control) };
  return (
    <>
      <div className="fields">
        <TextField wide path={[...path, "address"]} label="Address" read={trimmed} />
        <TextField
          wide
          path={[...path, "feedback"]}
          label="Feedback address"
          placeholder={send.address && "The same"}
          read={trimmed}
        />
        <Select
          wide
          label="Arguments"
          options={CARRIES}
          value={carries}
          onChange={(next) => setAt([...path, "args"], argsFor[next])}
        />
      </div>
      {carries === "list" && (
        <ArgsForm path={[...path, "args"]} args={args} axes={control.kind === "xy" ? 2 : 1} />
      )}
    </>
  );
}

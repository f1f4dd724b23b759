import { setAt } from "../draft";
import ArgsForm from "./ArgsForm";
import Group from "./Group";
import NumberField from "./NumberField";
import TextField, { trimmed } from "./TextField";

export default function GreetForm({ path, greet = [] }) {
  function remove(index) {
    setAt(path, greet.length > 1 ? greet.toSpliced(index, 1) : undefined);
  }
  return (
    <>
      {greet.map(({ args = [] }, index) => {
        const at = (...keys) => [...path, index, ...keys];
        const title = `Greeting ${index + 1}`;
        return (
          <Group key={index} path={at()} title={title} onRemove={() => remove(index)}>
            <TextField path={at("address")} label="Address" placeholder="/xremote" read={trimmed} />
            <NumberField path={at("everySeconds")} label="Repeat, in seconds" placeholder="Never" />
            <ArgsForm path={at("args")} args={args} axes={0} />
          </Group>
        );
      })}
      <button className="quiet start" onClick={() => setAt([...path, greet.length], {})}>
        Add greeting
      </button>
    </>
  );
}

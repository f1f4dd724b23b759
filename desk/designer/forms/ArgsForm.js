import { placeholderOf } from "../../../protocol/sends.js";
import { setAt } from "../draft";
import { useProblemAt } from "./Field";
import NumberField from "./NumberField";
import Select from "./Select";
import TextField from "./TextField";

const FIXED = [
  [{ f: 0 }, "Fixed float"],
  [{ i: 0 }, "Fixed integer"],
  [{ s: "" }, "Fixed text"],
  [{ bool: true }, "True"],
  [{ bool: false }, "False"],
];
const TYPES = { f: "float", i: "integer", bool: "true or false" };
const standingFor = (slot, name) =>
  Object.entries(TYPES).map(([type, words]) => [{ [type]: slot }, `${name} as ${words}`]);

/** Arguments that differ only in a typed constant are the same choice. */
function choiceOf(arg) {
  const [[type, value]] = Object.entries(arg);
  const chosen = type === "bool" || ["v", "v2"].includes(placeholderOf(arg));
  return chosen ? `${type} ${value}` : type;
}

/** The list of OSC arguments at `path`. `axes` is how many values they may stand for, from 0 to 2. */
export default function ArgsForm({ path, args, axes }) {
  const second = axes === 2 || args.some((arg) => placeholderOf(arg) === "v2");
  const choices = [
    ...(axes ? standingFor("v", "Value") : []),
    ...(second ? standingFor("v2", "Second value") : []),
    ...FIXED,
  ];
  return (
    <>
      {args.map((arg, index) => (
        <Arg key={index} path={[...path, index]} arg={arg} choices={choices} />
      ))}
      <button className="quiet start" onClick={() => setAt([...path, args.length], choices[0][0])}>
        Add argument
      </button>
    </>
  );
}

function Arg({ path, arg, choices }) {
  const name = `Argument ${path.at(-1) + 1}`;
  const [type] = Object.keys(arg);
  const choice = choiceOf(arg);
  const constant = { path: [...path, type], label: "Constant", empty: "" };
  return (
    <div className="arg" role="group" aria-label={name}>
      <Select
        label={name}
        error={useProblemAt(path)}
        options={choices.map(([first, words]) => [choiceOf(first), words])}
        value={choice}
        onChange={(next) => setAt(path, choices.find(([first]) => choiceOf(first) === next)[0])}
      />
      {choice === "s" && <TextField {...constant} />}
      {(choice === "f" || choice === "i") && <NumberField {...constant} whole={choice === "i"} />}
      <button
        className="quiet"
        aria-label={`Remove ${name}`}
        onClick={() => setAt(path, undefined)}
      >
        ✕
      </button>
    </div>
  );
}

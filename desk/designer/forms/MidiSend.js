import { setAt } from "../draft";
import { readBytes, showBytes } from "../model/numbers.js";
import NumberField from "./NumberField";
import Select from "./Select";
import TextField from "./TextField";

const MESSAGES = [
  ["cc", "Control change"],
  ["note", "Note"],
  ["program", "Program change"],
  ["bend", "Pitch bend"],
  ["bytes", "Fixed bytes"],
];

export default function MidiSend({ path, send }) {
  const [message] = MESSAGES.find(([key]) => key in send);

  function change(next) {
    const { [message]: gone, channel = 1, ...rest } = send;
    const addressed = next === "bytes" ? rest : { ...rest, channel };
    setAt(path, { ...addressed, [next]: next === "bend" ? true : "" });
  }

  // An empty number keeps its key, which is all that says what kind of message this is.
  const own = { path: [...path, message], empty: "" };
  return (
    <div className="fields">
      <Select wide label="Message" options={MESSAGES} value={message} onChange={change} />
      {(message !== "bytes" || "channel" in send) && (
        <NumberField whole path={[...path, "channel"]} label="Channel" placeholder="1 to 16" />
      )}
      {message === "bytes" ? (
        <TextField {...own} wide label="Bytes, in hexadecimal" read={readBytes} show={showBytes} />
      ) : (
        message !== "bend" && <NumberField {...own} whole label="Number" placeholder="0 to 127" />
      )}
    </div>
  );
}

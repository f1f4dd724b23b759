import { useState } from "react";
import { confirm } from "../../../phone/stores/overlays";
import { TARGET_TYPES, counted } from "../../common/words";
import useDraft, { edit } from "../draft";
import { removeTarget, renameTarget, retypeTarget, usersOf } from "../model/edits.js";
import CheckField from "./CheckField";
import Field from "./Field";
import GreetForm from "./GreetForm";
import Group from "./Group";
import NumberField from "./NumberField";
import Select from "./Select";
import TextField, { trimmed } from "./TextField";

const DMX_PORTS = { artnet: "6454", sacn: "5568" };

async function remove(name) {
  const users = usersOf(useDraft.getState().file, name);
  const accepted = await confirm({
    title: `Remove the target ${name}?`,
    detail: users
      ? `${counted(users, "control")} will stop sending to it.`
      : "Nothing sends to it.",
    accept: "Remove",
  });
  if (accepted) edit((file) => removeTarget(file, name));
}

export default function TargetForm({ name, target }) {
  const at = (key) => ["targets", name, key];
  const { type } = target;
  const host = { wide: true, path: at("host"), label: "Host", read: trimmed };
  return (
    <Group path={["targets", name]} title={`Target ${name}`} onRemove={() => remove(name)}>
      <div className="fields">
        <Name name={name} />
        <Select
          label="Type"
          options={Object.entries(TARGET_TYPES)}
          value={type}
          onChange={(next) => edit((file) => retypeTarget(file, name, next))}
        />
        {type === "osc" && (
          <>
            <TextField {...host} />
            <NumberField whole path={at("port")} label="Port" />
            <NumberField whole path={at("listen")} label="Feedback port" placeholder="Any" />
          </>
        )}
        {type === "midi" && (
          <>
            <TextField wide path={at("port")} label="Port name" placeholder="IAC Driver Bus 1" />
            <CheckField path={at("virtual")} label="Make a virtual port (not on Windows)" />
          </>
        )}
        {type in DMX_PORTS && (
          <>
            <TextField {...host} placeholder={type === "sacn" ? "None, for multicast" : ""} />
            <NumberField whole path={at("universe")} label="Universe" />
            <NumberField whole path={at("port")} label="Port" placeholder={DMX_PORTS[type]} />
            <TextField wide path={at("interface")} label="Network adapter" placeholder="Any" />
          </>
        )}
      </div>
      {type === "osc" && <GreetForm path={at("greet")} greet={target.greet} />}
    </Group>
  );
}

/** The name changes when the field is left, since on the way it may pass through another's. */
function Name({ name }) {
  const [typed, setTyped] = useState(null);
  const wanted = typed?.trim() ?? name;
  const taken = useDraft(({ file }) => wanted !== name && Object.hasOwn(file.targets, wanted));
  const error = (taken && "Another target has this name") || (!wanted && "Is needed");

  function finish() {
    if (error) return;
    if (wanted !== name) edit((file) => renameTarget(file, name, wanted));
    setTyped(null);
  }

  return (
    <Field label="Name" error={error}>
      {(ties) => (
        <input
          {...ties}
          value={typed ?? name}
          onInput={({ target }) => setTyped(target.value)}
          onBlur={finish}
          onKeyDown={({ key }) => key === "Enter" && finish()}
        />
      )}
    </Field>
  );
}

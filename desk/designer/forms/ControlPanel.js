import { memo } from "react";
import { useShallow } from "zustand/react/shallow";
import useDraft, { select } from "../draft";
import ControlForm from "./ControlForm";
import Select from "./Select";

const nameOf = ({ id = "", label }) => (label ? `${label} (${id})` : id);

/** Reaches a control that is tiny or lies under others. A drag does not draw its long list again. */
const Chooser = memo(function Chooser({ selected }) {
  const names = useDraft(useShallow(({ file }) => file.controls.map(nameOf)));
  const options = [[null, "None"], ...names.entries()];
  return <Select label="Selected" options={options} value={selected} onChange={select} />;
});

export default function ControlPanel() {
  const selected = useDraft((state) => state.selected);
  return (
    <>
      <Chooser selected={selected} />
      {selected === null ? (
        <p className="hint">Click a control to set its label, its range and what it sends.</p>
      ) : (
        <ControlForm key={selected} index={selected} />
      )}
    </>
  );
}

import { DEFAULT_ASPECT } from "../../../protocol/controls.js";
import NumberField from "./NumberField";
import TextField from "./TextField";

export default function InterfacePanel() {
  return (
    <>
      <TextField path={["title"]} label="Title" />
      <NumberField path={["aspect"]} label="Width ÷ height" placeholder={String(DEFAULT_ASPECT)} />
      <p className="hint small">
        A phone on its side is about 2, a tablet 1.33, and an upright phone 0.5. Every screen scales
        the surface to fit.
      </p>
    </>
  );
}

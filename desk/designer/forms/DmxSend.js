import ChoiceField from "./ChoiceField";
import NumberField from "./NumberField";

const DEPTHS = [
  [8, "8 bits"],
  [16, "16 bits"],
];

export default function DmxSend({ path }) {
  return (
    <div className="fields">
      <NumberField whole path={[...path, "channel"]} label="Channel" placeholder="1 to 512" />
      <ChoiceField path={[...path, "bits"]} label="Depth" options={DEPTHS} usual={8} />
    </div>
  );
}

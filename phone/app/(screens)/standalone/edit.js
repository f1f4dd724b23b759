import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import SetupEditor from "../../../components/standalone/SetupEditor";
import WithSetup from "../../../components/standalone/WithSetup";
import { draftSetup } from "../../../stores/setups";

/** Takes the `id` of a setup, or the template that a new one starts `from`. */
export default function EditSetup() {
  const { from } = useLocalSearchParams();
  const [draft] = useState(() => from && draftSetup(from));
  if (draft) return <SetupEditor setup={draft} />;
  return <WithSetup>{(setup) => <SetupEditor key={setup.id} setup={setup} />}</WithSetup>;
}

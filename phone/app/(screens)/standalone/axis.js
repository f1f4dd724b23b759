import { Redirect, useLocalSearchParams } from "expo-router";
import MappingEditor from "../../../components/sensors/MappingEditor";
import useSetups from "../../../stores/setups";

export default function EditAxis() {
  const { id } = useLocalSearchParams();
  const mapping = useSetups(({ mappings }) => mappings.find((each) => each.id === id));
  return mapping ? <MappingEditor key={id} mapping={mapping} /> : <Redirect href="/standalone" />;
}

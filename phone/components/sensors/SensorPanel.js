import { router } from "expo-router";
import { Text } from "react-native";
import { useShallow } from "zustand/react/shallow";
import text from "../../assets/styles/text";
import useSensors from "../../hooks/useSensors";
import useSetups, { mappingsOf } from "../../stores/setups";
import { SENSORS } from "../../utils/sensors/axes";
import { editorOf } from "../../utils/standalone/routes";
import Row from "../common/Row";
import Screen, { goBack } from "../common/Screen";
import Group from "../settings/Group";
import NeedsApp from "../standalone/NeedsApp";
import AxisRow from "./AxisRow";

export default function SensorPanel({ setup }) {
  const mappings = useSetups(useShallow(mappingsOf(setup.id)));
  const { readings, missing } = useSensors(setup, mappings);
  return (
    <Screen title={setup.name} onBack={goBack}>
      <NeedsApp />
      <Row
        icon="send"
        title="Target"
        detail={`${setup.targetHost}:${setup.targetPort}`}
        onPress={() => router.navigate(editorOf(setup))}
      />
      {SENSORS.map((sensor) => (
        <Group key={sensor.id} title={`${sensor.title} (${sensor.unit})`}>
          {missing.includes(sensor.id) && (
            <Text style={text.hint}>Not available on this device</Text>
          )}
          {sensor.axes.map(({ axis, label }) => (
            <AxisRow
              key={axis}
              label={label}
              decimals={sensor.decimals}
              mapping={mappings.find((each) => each.axis === axis)}
              readings={readings}
            />
          ))}
        </Group>
      ))}
    </Screen>
  );
}

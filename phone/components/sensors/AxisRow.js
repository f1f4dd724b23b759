import { router } from "expo-router";
import { StyleSheet, Text, useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import colors from "../../assets/constants/colors";
import text from "../../assets/styles/text";
import { updateMapping } from "../../stores/setups";
import Row from "../common/Row";
import Toggle from "../settings/Toggle";

/** Room for the longest reading, such as −180.0 or −16.00. */
const READOUT_WIDTH = 64;

export default function AxisRow({ label, decimals, mapping, readings }) {
  const { id, axis, enabled, oscAddress, rateHz } = mapping;
  return (
    <Row
      title={label}
      detail={`${oscAddress} · ${rateHz} Hz`}
      aria-label={`Edit ${label}`}
      onPress={() => router.navigate({ pathname: "/standalone/axis", params: { id } })}
    >
      <Readout axis={axis} decimals={decimals} readings={readings} lit={enabled} />
      <Toggle
        label={`Send ${label}`}
        value={enabled}
        onChange={(on) => updateMapping(id, { enabled: on })}
      />
    </Row>
  );
}

function format(reading, decimals) {
  if (reading === undefined) return "–";
  const digits = Math.abs(reading).toFixed(decimals);
  // A device at rest would flicker between 0.00 and −0.00.
  return reading < 0 && Number(digits) > 0 ? `−${digits}` : digits;
}

/** The only part that is drawn again for a reading. */
function Readout({ axis, decimals, readings, lit }) {
  const shown = useStore(readings, (values) => format(values[axis], decimals));
  const width = READOUT_WIDTH * useWindowDimensions().fontScale;
  return (
    <Text
      testID={`reading-${axis}`}
      numberOfLines={1}
      style={[text.section, styles.readout, { width }, lit && styles.lit]}
    >
      {shown}
    </Text>
  );
}

const styles = StyleSheet.create({
  readout: { textAlign: "right", fontVariant: ["tabular-nums"] },
  lit: { color: colors.mint },
});

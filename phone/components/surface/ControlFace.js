import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { makeMutable } from "react-native-reanimated";
import createFaces from "./faces";
import Parts from "./panel/Parts";

/** A picture of one control at rest. The control has its defaults filled in. */
export default function ControlFace({ control, width, height }) {
  const face = useMemo(() => createFaces()(control, { width, height }), [control, width, height]);
  const shown = useMemo(() => ({ v: control.value, v2: control.value2 }), [control]);
  const cell = useMemo(() => makeMutable(shown), [shown]);
  return (
    <View aria-hidden style={[styles.face, face.style]}>
      <Parts parts={face.parts} control={control} cell={cell} label={control.label} />
    </View>
  );
}

const styles = StyleSheet.create({
  face: { overflow: "hidden", pointerEvents: "none" },
});

import { Platform, StyleSheet, View } from "react-native";
import Field from "../common/Field";

// The decimal keypads of iOS and of browsers have no minus sign.
const SIGNED_KEYPAD = Platform.OS === "android" ? "numeric" : "numbers-and-punctuation";

/** Two numbers side by side. `from` and `to` are each a Field's `name`, `label` and so on. */
export default function RangeFields({ control, from, to }) {
  return (
    <View style={styles.pair}>
      {[from, to].map((field) => (
        <Field
          key={field.name}
          control={control}
          keyboardType={SIGNED_KEYPAD}
          style={styles.half}
          {...field}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: 12 },
  half: { flex: 1 },
});

import { useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import colors from "../../assets/constants/colors";
import { KIND_NAMES } from "../../utils/standalone/controls";
import Button from "../common/Button";
import Field from "../common/Field";
import IconButton from "../common/IconButton";
import RangeFields from "./RangeFields";

/** One control in the setup editor: its address, and on request its label and range. */
export default function ControlFields({ control, index, kind, onRemove }) {
  const path = `controls.${index}`;
  const title = useWatch({ control, name: `${path}.label` }) || KIND_NAMES[kind];
  const { errors } = useFormState({ control, name: path });
  const [open, setOpen] = useState(false);
  const field = (key, label) => ({
    name: `${path}.${key}`,
    label,
    "aria-label": `${label} of ${title}`,
  });
  // An error must not be folded away.
  if (!open && ["label", "min", "max"].some((key) => errors.controls?.[index]?.[key]))
    setOpen(true);

  return (
    <View style={styles.control}>
      <View style={styles.main}>
        <Field
          control={control}
          {...field("oscAddress", "OSC address")}
          label={title}
          keyboardType="url"
          style={styles.address}
        />
        <View style={styles.more}>
          <IconButton
            icon={open ? "chevron-up" : "chevron-down"}
            label={`Label and range of ${title}`}
            aria-expanded={open}
            onPress={() => setOpen(!open)}
          />
        </View>
      </View>
      {open && (
        <View style={styles.details}>
          <Field control={control} {...field("label", "Label")} autoCapitalize="sentences" />
          <RangeFields control={control} from={field("min", "Min")} to={field("max", "Max")} />
          {onRemove && <Button label={`Remove ${title}`} tone="danger" onPress={onRemove} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: 12 },
  main: { flexDirection: "row", gap: 4 },
  address: { flex: 1 },
  // Level with the input, which lies under its label.
  more: { paddingTop: 28 },
  details: { gap: 12, paddingLeft: 12, borderLeftWidth: 2, borderLeftColor: colors.line },
});

import { useFieldArray } from "react-hook-form";
import { StyleSheet, Text, View } from "react-native";
import text from "../../assets/styles/text";
import { KIND_NAMES, MAX_OWN_CONTROLS, nextControl } from "../../utils/standalone/controls";
import { typedControl } from "../../utils/standalone/forms";
import Button from "../common/Button";
import Icon from "../common/Icon";
import ControlFields from "./ControlFields";

/** The editor's controls. Only those of a blank controller are `own`: they can be added and removed. */
export default function ControlList({ form, own }) {
  const { control, getValues } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "controls", keyName: "key" });
  const add = (kind) =>
    append(typedControl(nextControl(kind, getValues("controls"))), { shouldFocus: false });
  const full = fields.length >= MAX_OWN_CONTROLS;

  return (
    <>
      {fields.length > 0 && (
        <Text role="heading" style={text.section}>
          OSC addresses
        </Text>
      )}
      {fields.map(({ key, kind }, index) => (
        <ControlFields
          key={key}
          control={control}
          index={index}
          kind={kind}
          onRemove={own && (() => remove(index))}
        />
      ))}
      {own && (
        <>
          <Text role="heading" style={text.section}>
            Add a control
          </Text>
          {full && <Text style={text.hint}>A controller holds at most {MAX_OWN_CONTROLS}.</Text>}
          <View style={styles.kinds}>
            {Object.entries(KIND_NAMES).map(([kind, name]) => (
              <Button
                key={kind}
                label={name}
                aria-label={`Add ${name}`}
                icon={<Icon name="plus" size={16} />}
                tone="secondary"
                disabled={full}
                style={styles.kind}
                onPress={() => add(kind)}
              />
            ))}
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  kind: { flexGrow: 1, flexBasis: "40%", paddingHorizontal: 12 },
});

import { useRef } from "react";
import { useFormState } from "react-hook-form";
import { ScrollView, StyleSheet, View, useWindowDimensions } from "react-native";
import colors from "../../assets/constants/colors";
import sizes from "../../assets/constants/sizes";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import Button from "../common/Button";
import Screen, { goBack } from "../common/Screen";

/** On a phone on its side, fixed buttons and a keyboard would leave no room for a field. */
const ROOMY_HEIGHT = 480;

/**
 * A form whose buttons stay in reach above the keyboard. Each of `actions` is
 * `{ label, onValid(values) }`, which saves and leaves; the last is the main one.
 */
export default function FormScreen({ title, form, actions, children }) {
  const { isDirty } = useFormState({ control: form.control });
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const saved = useRef(false);
  useDiscardGuard(isDirty, () => saved.current);

  const submit = (onValid) =>
    form.handleSubmit((values) => {
      // A second tap, while the screen slides away, must not save a second copy.
      if (saved.current) return;
      saved.current = true;
      return onValid(values);
    })();

  const buttons = (
    <View style={[styles.actions, roomy && styles.footer]}>
      {actions.map(({ label, onValid }, index) => (
        <Button
          key={label}
          label={label}
          tone={index === actions.length - 1 ? "primary" : "secondary"}
          style={styles.action}
          onPress={() => submit(onValid)}
        />
      ))}
    </View>
  );

  return (
    <Screen title={title} onBack={goBack} scroll={false}>
      <ScrollView contentContainerStyle={styles.fields} keyboardShouldPersistTaps="handled">
        {children}
        {!roomy && buttons}
      </ScrollView>
      {roomy && buttons}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: sizes.gutter, paddingBottom: 16, gap: 16 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  footer: {
    paddingHorizontal: sizes.gutter,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.raised,
  },
  action: { flexGrow: 1 },
});

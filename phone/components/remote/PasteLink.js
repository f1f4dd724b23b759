import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import * as z from "zod/mini";
import { parseRemoteLink } from "../../../protocol/links.js";
import linkRoute from "../../utils/remote/linkRoute";
import Button from "../common/Button";
import Field from "../common/Field";

const LINK_RULE = "Must be a link like https://relay.example.org/r/…";

const resolver = zodResolver(
  z.object({ link: z.string().check(z.refine(parseRemoteLink, LINK_RULE)) }),
);

export default function PasteLink() {
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { link: "" } });
  const open = handleSubmit(({ link }) => {
    router.push(linkRoute(parseRemoteLink(link)));
    reset();
  });
  return (
    <View style={styles.form}>
      <Field
        control={control}
        name="link"
        label="Paste a link"
        placeholder="https://…/r/…"
        inputMode="url"
        returnKeyType="go"
        onSubmitEditing={open}
      />
      <Button label="Open link" tone="secondary" onPress={open} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12, marginTop: 8 },
});

import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { StyleSheet, Text, View } from "react-native";
import * as z from "zod/mini";
import colors from "../../assets/constants/colors";
import text from "../../assets/styles/text";
import useKiosk, { PIN_DIGITS, startKiosk } from "../../stores/kiosk";
import usePreferences from "../../stores/preferences";
import { pinningAdvice } from "../../utils/kiosk/abilities";
import Field from "../common/Field";
import Row from "../common/Row";
import Group from "../settings/Group";
import FormScreen from "../standalone/FormScreen";

const { least, most } = PIN_DIGITS;

const schema = z
  .object({
    choice: z.string(),
    pin: z
      .string()
      .check(z.regex(new RegExp(`^\\d{${least},${most}}$`), `Must be ${least} to ${most} digits`)),
    again: z.string(),
  })
  .check(
    z.refine(({ pin, again }) => pin === again, {
      error: "The PINs do not match",
      path: ["again"],
    }),
  );

const keyOf = (hostId, interfaceId) => JSON.stringify([hostId, interfaceId]);

function choicesOf(host) {
  // A server that lists no interfaces is opened as it was last time.
  const unlisted = { id: host.lastInterfaceId ?? null, title: host.lastInterfaceId ?? host.name };
  return (host.interfaces.length > 0 ? host.interfaces : [unlisted]).map(({ id, title }) => ({
    key: keyOf(host.id, id),
    host,
    interfaceId: id,
    title,
  }));
}

/** The kiosk's last interface, or else the one that was last played. */
function likeliest(choices) {
  const { hostId, interfaceId } = useKiosk.getState();
  const played = choices
    .filter((choice) => choice.interfaceId === (choice.host.lastInterfaceId ?? null))
    .sort((a, b) => (b.host.lastConnectedAt ?? 0) - (a.host.lastConnectedAt ?? 0));
  return choices.find(({ key }) => key === keyOf(hostId, interfaceId)) ?? played[0] ?? choices[0];
}

export default function KioskForm({ hosts }) {
  const choices = hosts.flatMap(choicesOf);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { choice: likeliest(choices).key, pin: "", again: "" },
  });
  const { control } = form;
  const { field } = useController({ control, name: "choice" });
  const chosen = choices.find(({ key }) => key === field.value) ?? likeliest(choices);

  function start({ pin }) {
    // Leaving the kiosk starts the app afresh, and its owner is past the introduction.
    usePreferences.setState({ onboarded: true });
    return startKiosk({ ...chosen, pin });
  }

  const secret = {
    control,
    secureTextEntry: true,
    keyboardType: "number-pad",
    autoComplete: "off",
    style: styles.half,
  };

  return (
    <FormScreen
      title="Kiosk setup"
      form={form}
      actions={[{ label: "Start kiosk", onValid: start }]}
    >
      <Group title="Interface">
        <View role="radiogroup" aria-label="Interface" style={styles.choices}>
          {choices.map(({ key, host, title }) => (
            <Row
              key={key}
              role="radio"
              aria-checked={key === chosen.key}
              icon={key === chosen.key ? "check-circle" : "circle"}
              color={key === chosen.key ? colors.mint : colors.text}
              title={title}
              detail={`${host.name} · ${host.address}:${host.port}`}
              onPress={() => field.onChange(key)}
            />
          ))}
        </View>
      </Group>
      <Group title={`PIN of ${least} to ${most} digits`}>
        <View style={styles.pins}>
          <Field name="pin" label="PIN" {...secret} />
          <Field name="again" label="Repeat PIN" {...secret} />
        </View>
      </Group>
      <Text style={text.body}>
        To leave the kiosk, tap its top left corner five times and enter the PIN. A forgotten PIN
        cannot be recovered.
      </Text>
      <Text style={text.hint}>{pinningAdvice}</Text>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  choices: { gap: 8 },
  pins: { flexDirection: "row", gap: 12 },
  half: { flex: 1 },
});

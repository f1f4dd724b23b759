import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { ActivityIndicator, Keyboard, Text } from "react-native";
import colors from "../../assets/constants/colors";
import text from "../../assets/styles/text";
import Button from "../../components/common/Button";
import Field from "../../components/common/Field";
import Screen from "../../components/common/Screen";
import Advice from "../../components/connect/Advice";
import useConnector from "../../hooks/useConnector";
import useExactParams from "../../hooks/useExactParams";
import usePreferences from "../../stores/preferences";
import { backToConnect, openRemote } from "../../utils/connect/routes";
import { addressForm } from "../../utils/connect/typedAddress";

export default function EnterAddress() {
  const { url = "" } = useExactParams();
  const defaultPort = usePreferences((preferences) => preferences.defaultPort);
  const { busy, advice, connect } = useConnector("typed");
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(addressForm),
    defaultValues: { host: String(url), port: String(defaultPort) },
  });

  const submit = handleSubmit(({ remoteLink, ...target }) => {
    // On a small phone the keyboard would cover the answer.
    Keyboard.dismiss();
    if (remoteLink) return openRemote(remoteLink);
    setValue("port", String(target.port));
    connect(target);
  });
  const field = { control, returnKeyType: "go", onSubmitEditing: submit };

  return (
    <Screen title="Enter address" onBack={backToConnect}>
      <Text style={text.hint}>
        The host’s window shows its address under the QR code. A whole link can be pasted too.
      </Text>
      <Field
        {...field}
        name="host"
        label="Host"
        placeholder="192.168.1.20"
        inputMode="url"
        autoFocus
      />
      <Field {...field} name="port" label="Port" inputMode="numeric" selectTextOnFocus />
      <Button
        label={busy ? "Connecting…" : advice ? "Retry" : "Connect"}
        icon={busy && <ActivityIndicator color={colors.onMint} />}
        disabled={busy}
        onPress={submit}
      />
      {advice && <Advice {...advice} />}
    </Screen>
  );
}

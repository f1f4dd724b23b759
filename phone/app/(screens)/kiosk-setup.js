import { router } from "expo-router";
import { Text } from "react-native";
import text from "../../assets/styles/text";
import Button from "../../components/common/Button";
import Screen, { goBack } from "../../components/common/Screen";
import KioskForm from "../../components/kiosk/KioskForm";
import Note from "../../components/standalone/Note";
import useHosts from "../../stores/hosts";
import { canKeepPin } from "../../utils/kiosk/abilities";

export default function KioskSetup() {
  const hosts = useHosts((state) => state.hosts);
  if (canKeepPin && hosts.length > 0) return <KioskForm hosts={hosts} />;
  return (
    <Screen title="Kiosk setup" onBack={goBack}>
      {canKeepPin ? (
        <>
          <Text style={text.section}>No saved hosts yet</Text>
          <Text style={text.hint}>
            A kiosk locks this device to one interface of a desktop. Connect to that desktop once,
            then come back.
          </Text>
          <Button label="Go to Connect" onPress={() => router.dismissTo("/connect")} />
        </>
      ) : (
        <Note>
          Kiosk mode needs the app. A browser can protect a PIN only on https or localhost, and this
          page is on neither.
        </Note>
      )}
    </Screen>
  );
}

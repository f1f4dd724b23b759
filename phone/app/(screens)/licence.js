import { Text } from "react-native";
import text from "../../assets/styles/text";
import Screen, { goBack } from "../../components/common/Screen";
import Group from "../../components/settings/Group";
import { version } from "../../package.json";

const NOTICES = {
  Licence:
    `OSC MIDI DMX Controller ${version} is free software under the MIT licence. You may use, ` +
    "copy, change and share it, as long as the licence goes with it. It comes without warranty.",
  Source:
    "The app, the desktop host and the relay are one open-source project, " +
    "osc-midi-dmx-controller. The full licence is the LICENSE file in its source code.",
  Privacy: "There are no ads and no analytics. The camera is used only to scan QR codes.",
  Credits:
    "The look and layout follow Peyara Remote Mouse (ayonshafiul/peyara-mouse-client on GitHub). " +
    "The typeface is Inter, under the SIL Open Font License. The icons are Feather, under the " +
    "MIT licence.",
};

export default function Licence() {
  return (
    <Screen title="Licence and source" onBack={goBack}>
      {Object.entries(NOTICES).map(([title, notice]) => (
        <Group key={title} title={title}>
          <Text selectable style={text.hint}>
            {notice}
          </Text>
        </Group>
      ))}
    </Screen>
  );
}

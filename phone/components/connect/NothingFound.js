import { ActivityIndicator, StyleSheet, Text, View } from "react-native";
import colors from "../../assets/constants/colors";
import text from "../../assets/styles/text";
import usePreferences from "../../stores/preferences";
import { SEARCH_TIPS } from "../../utils/connect/advice";
import Button from "../common/Button";
import Advice from "./Advice";

/** What Connect shows while no host answers. */
export default function NothingFound({ searching, offWifi }) {
  const discovery = usePreferences((preferences) => preferences.discovery);
  if (searching) {
    return (
      <View role="status" style={styles.searching}>
        <ActivityIndicator color={colors.mint} aria-hidden />
        <Text style={[text.hint, styles.words]}>Looking for desktops on this Wi-Fi…</Text>
      </View>
    );
  }
  const empty = {
    icon: "monitor",
    color: colors.mint,
    role: "status",
    title: offWifi ? "No desktop found" : "No desktop found on this Wi-Fi",
  };
  if (discovery) return <Advice {...empty} tips={SEARCH_TIPS} />;
  return (
    <Advice
      {...empty}
      detail="Discovery is off, so none is looked for."
      tips={SEARCH_TIPS.slice(-1)}
    >
      <Button
        label="Turn on discovery"
        tone="secondary"
        onPress={() => usePreferences.setState({ discovery: true })}
      />
    </Advice>
  );
}

const styles = StyleSheet.create({
  searching: { paddingVertical: 32, alignItems: "center", gap: 12 },
  words: { textAlign: "center" },
});

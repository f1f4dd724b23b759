import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import colors from "../../assets/constants/colors";
import usePreferences from "../../stores/preferences";
import { markOnScreen } from "./current";
import Surface from "./Surface";

/** The Surface as a whole screen of the app. It takes the Surface's props, and adds the settings. */
export default function SurfaceScreen(props) {
  const { session } = props;
  const haptics = usePreferences((preferences) => preferences.haptics);
  const keepAwake = usePreferences((preferences) => preferences.keepAwake);
  useEffect(() => markOnScreen(session), [session]);
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar hidden />
      <NavigationBar hidden />
      <Surface haptics={haptics} keepAwake={keepAwake} {...props} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
});

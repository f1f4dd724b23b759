import { Tabs } from "expo-router/js-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import colors from "../../assets/constants/colors";
import fonts from "../../assets/styles/fonts";
import Icon from "../../components/common/Icon";

const TABS = [
  { name: "connect", title: "Connect", icon: "wifi" },
  { name: "standalone", title: "Standalone", icon: "sliders" },
  { name: "remote", title: "Remote", icon: "globe" },
  { name: "settings", title: "Settings", icon: "settings" },
];

const BAR_HEIGHT = 58;

export default function TabsLayout() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.mint,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: "below-icon",
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ color }) => <Icon name={icon} size={22} color={color} />,
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.ground, borderTopWidth: 0, elevation: 0 },
  label: { ...fonts.regular, fontSize: 12, lineHeight: 16 },
});

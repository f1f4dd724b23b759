import { Pressable, StyleSheet, View } from "react-native";
import { Switch } from "react-native-switch";
import colors from "../../assets/constants/colors";
import sizes from "../../assets/constants/sizes";

/**
 * A switch called `label`. All of it can be pressed, `children` too. The library's switch only
 * draws it, since that one is too small for a thumb and has no role.
 */
export default function Toggle({ label, value, onChange, style, children }) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.toggle, style, pressed && styles.pressed]}
    >
      {children}
      <View aria-hidden style={styles.picture}>
        <Switch
          value={value}
          focusable={false}
          renderActiveText={false}
          renderInActiveText={false}
          circleSize={20}
          barHeight={26}
          switchWidthMultiplier={2.3}
          circleBorderWidth={0}
          backgroundActive={colors.mint}
          backgroundInactive={colors.line}
          circleActiveColor={colors.onMint}
          circleInActiveColor={colors.muted}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.target,
    padding: 12,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  pressed: { backgroundColor: colors.raised },
  picture: { pointerEvents: "none" },
});

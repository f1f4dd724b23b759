import { router } from "expo-router";
import { Pressable, StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import colors from "../../assets/constants/colors";
import sizes from "../../assets/constants/sizes";
import Button from "../common/Button";
import Icon from "../common/Icon";

const ROUND = 64;

/** What a list must leave free at its end. */
export const BUTTONS_HEIGHT = ROUND + 2 * sizes.gutter;

const QR_MARK =
  "M3 3h7v7H3zM14 3h7v7h-7zM3 14h7v7H3zM14 14h3v3M21 14v.01M14 21v-3.5M21 17.5V21h-3.5";

/** The two ways to a host that was not found. They float over the list. */
export default function ConnectButtons() {
  return (
    <View style={styles.row}>
      <Fade />
      <Button
        label="Enter address"
        tone="secondary"
        icon={<Icon name="edit-3" size={18} />}
        style={styles.pill}
        onPress={() => router.navigate("/address")}
      />
      <Pressable
        role="button"
        aria-label="Scan QR"
        style={({ pressed }) => [styles.round, pressed && styles.pressed]}
        onPress={() => router.navigate("/scan")}
      >
        <Svg width={28} height={28} viewBox="0 0 24 24" aria-hidden>
          <Path
            d={QR_MARK}
            fill="none"
            stroke={colors.onMint}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Pressable>
    </View>
  );
}

/** Dims the cards that pass under the buttons. */
function Fade() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.fade]}>
      <Svg width="100%" height="100%" aria-hidden>
        <Defs>
          <LinearGradient id="fade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.ground} stopOpacity={0} />
            <Stop offset={0.4} stopColor={colors.ground} stopOpacity={0.85} />
            <Stop offset={1} stopColor={colors.ground} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#fade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    padding: sizes.gutter,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 12,
    pointerEvents: "box-none",
  },
  fade: { pointerEvents: "none" },
  pill: { flexShrink: 1, borderRadius: ROUND / 2, borderWidth: 1, borderColor: colors.line },
  round: {
    width: ROUND,
    height: ROUND,
    borderRadius: ROUND / 2,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.mint,
  },
  pressed: { opacity: 0.7 },
});

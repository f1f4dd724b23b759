import { StyleSheet, Text, View, useWindowDimensions } from "react-native";
import Svg, { Path } from "react-native-svg";
import colors from "../../assets/constants/colors";
import sizes from "../../assets/constants/sizes";
import text from "../../assets/styles/text";
import Button from "../common/Button";

const BRACKETS = "M1 18V6q0-5 5-5h12M82 1h12q5 0 5 5v12M99 82v12q0 5-5 5H82M18 99H6q-5 0-5-5V82";

/** Corner brackets round the camera's picture, with the words beside it on a wide screen. */
export default function Viewfinder({ onType, children }) {
  const { width, height } = useWindowDimensions();
  const wide = width > height && height < 600;
  const side = Math.min(360, width - 2 * sizes.gutter, height - (wide ? 130 : 280));
  return (
    <View style={[styles.layout, wide && styles.wide]}>
      <View style={{ width: side, height: side }}>
        <View style={styles.picture}>{children}</View>
        <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill} aria-hidden>
          <Path
            d={BRACKETS}
            fill="none"
            stroke={colors.mint}
            strokeWidth={1.4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.words}>
        <Text style={[text.body, styles.hint]}>
          Point the camera at the QR code in the host’s window.
        </Text>
        <Button label="Type address" tone="secondary" onPress={onType} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 24 },
  wide: { flexDirection: "row" },
  picture: {
    flex: 1,
    margin: 16,
    overflow: "hidden",
    borderRadius: sizes.radius,
    backgroundColor: colors.card,
  },
  words: { flexShrink: 1, maxWidth: 260, gap: 16 },
  hint: { textAlign: "center" },
});

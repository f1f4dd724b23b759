import { Pressable, StyleSheet, Text, View } from "react-native";
import colors from "../../assets/constants/colors";
import sizes from "../../assets/constants/sizes";
import text from "../../assets/styles/text";
import Icon from "./Icon";

/** A card in a list. `children` sit at its right, outside the part that is pressed. */
export default function Row({ icon, title, detail, color = colors.text, children, ...press }) {
  return (
    <View style={styles.card}>
      <Pressable
        role="button"
        style={({ pressed }) => [styles.main, pressed && styles.pressed]}
        {...press}
      >
        {icon && <Icon name={icon} color={color} />}
        <View style={styles.words}>
          <Text numberOfLines={2} style={[text.body, { color }]}>
            {title}
          </Text>
          {Boolean(detail) && <Text style={text.small}>{detail}</Text>}
        </View>
      </Pressable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: colors.card,
    borderRadius: sizes.radius,
    overflow: "hidden",
  },
  main: {
    flex: 1,
    minHeight: 56,
    padding: 12,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  pressed: { backgroundColor: colors.raised },
  words: { flex: 1, gap: 2 },
});

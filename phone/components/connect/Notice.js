import { StyleSheet, Text, View } from "react-native";
import colors from "../../assets/constants/colors";
import sizes from "../../assets/constants/sizes";
import text from "../../assets/styles/text";
import Icon from "../common/Icon";

/** A banner about the network. It is only a hint, and stands in the way of nothing. */
export default function Notice({ icon, children }) {
  return (
    <View role="status" style={styles.banner}>
      <Icon name={icon} size={18} color={colors.amber} />
      <Text style={[text.body, styles.words]}>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: 12,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    borderRadius: sizes.radius,
    backgroundColor: `${colors.amber}1F`,
  },
  words: { flex: 1, color: colors.amber },
});

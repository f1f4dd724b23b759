import { StyleSheet, Text, View } from "react-native";
import colors from "../../assets/constants/colors";
import sizes from "../../assets/constants/sizes";
import text from "../../assets/styles/text";
import Icon from "../common/Icon";

export default function Note({ children }) {
  return (
    <View style={styles.note}>
      <Icon name="info" color={colors.amber} />
      <Text style={[text.body, styles.words]}>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    gap: 12,
    padding: 12,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.line,
  },
  words: { flex: 1 },
});

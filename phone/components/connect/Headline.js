import { StyleSheet, Text, View } from "react-native";
import colors from "../../assets/constants/colors";
import text from "../../assets/styles/text";
import Icon from "../common/Icon";

export default function Headline({ icon, title, detail }) {
  return (
    <View style={styles.block}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} color={colors.mint} />
      </View>
      <Text role="heading" style={[text.section, styles.words]}>
        {title}
      </Text>
      <Text style={[text.hint, styles.words]}>{detail}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: "center", alignSelf: "center", gap: 8, maxWidth: 360 },
  disc: {
    width: 88,
    height: 88,
    marginBottom: 8,
    borderRadius: 44,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.card,
  },
  words: { textAlign: "center" },
});

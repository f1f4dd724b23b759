import { StyleSheet, Text, View } from "react-native";
import sizes from "../../assets/constants/sizes";
import text from "../../assets/styles/text";

export default function SectionTitle({ title, children }) {
  return (
    <View style={styles.row}>
      <Text role="heading" style={[text.section, styles.title]}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
});

import { StyleSheet, Text, View } from "react-native";
import text from "../../assets/styles/text";

/** Rows under a heading. */
export default function Group({ title, children }) {
  return (
    <View style={styles.group}>
      <Text role="heading" style={text.section}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
});

import { StyleSheet, Text, View } from "react-native";
import colors from "../../assets/constants/colors";
import sizes from "../../assets/constants/sizes";
import text from "../../assets/styles/text";
import Icon from "../common/Icon";
import Toggle from "./Toggle";

/** Looks like a Row, and is one switch from edge to edge. */
export default function SwitchRow({ icon, title, detail, value, onChange }) {
  return (
    <Toggle label={title} value={value} onChange={onChange} style={styles.card}>
      <Icon name={icon} />
      <View style={styles.words}>
        <Text style={text.body}>{title}</Text>
        <Text style={text.small}>{detail}</Text>
      </View>
    </Toggle>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: sizes.radius },
  words: { flex: 1, gap: 2 },
});

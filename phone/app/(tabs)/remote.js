import { Text } from "react-native";
import text from "../../assets/styles/text";
import Screen from "../../components/common/Screen";

export default function Remote() {
  return (
    <Screen title="Remote">
      <Text style={text.section}>Sign in to open public links</Text>
    </Screen>
  );
}

import { router } from "expo-router";
import { FlatList, StyleSheet, Text, View } from "react-native";
import colors from "../../assets/constants/colors";
import sizes from "../../assets/constants/sizes";
import text from "../../assets/styles/text";
import Button from "../../components/common/Button";
import Icon from "../../components/common/Icon";
import Screen from "../../components/common/Screen";
import NeedsApp from "../../components/standalone/NeedsApp";
import SetupRow from "../../components/standalone/SetupRow";
import useSetups, { hasRoom } from "../../stores/setups";

const renderSetup = ({ item }) => <SetupRow setup={item} />;

export default function Standalone() {
  const setups = useSetups((state) => state.setups);
  const create = (
    <Button
      label="New"
      icon={<Icon name="plus" color={colors.onMint} />}
      style={styles.create}
      onPress={() => hasRoom() && router.navigate("/standalone/new")}
    />
  );
  return (
    <Screen title="Standalone" action={create} scroll={false}>
      <FlatList
        data={setups}
        renderItem={renderSetup}
        initialNumToRender={14}
        windowSize={5}
        ListHeaderComponent={NeedsApp}
        ListEmptyComponent={NoSetups}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function NoSetups() {
  return (
    <View style={styles.empty}>
      <Icon name="sliders" size={40} color={colors.muted} />
      <Text style={text.section}>No setups yet</Text>
      <Text style={[text.hint, styles.centred]}>
        A setup sends OSC straight from this device, with no computer. Tap New to start from a
        template, the motion sensors or a blank controller.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  create: { minHeight: sizes.target, paddingHorizontal: 14 },
  list: { flexGrow: 1, paddingHorizontal: sizes.gutter, paddingBottom: 24, gap: 8 },
  empty: { flex: 1, alignItems: "center", justifyContent: "center", padding: 16, gap: 12 },
  centred: { textAlign: "center", maxWidth: 340 },
});

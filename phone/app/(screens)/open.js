import { router, useFocusEffect } from "expo-router";
import { useCallback, useMemo } from "react";
import { ActivityIndicator, StyleSheet, Text, View } from "react-native";
import colors from "../../assets/constants/colors";
import text from "../../assets/styles/text";
import Button from "../../components/common/Button";
import Screen from "../../components/common/Screen";
import Advice from "../../components/connect/Advice";
import useConnector from "../../hooks/useConnector";
import useExactParams from "../../hooks/useExactParams";
import { toast } from "../../stores/overlays";
import { shownAddress } from "../../utils/connect/advice";
import { NOT_A_CODE, backToConnect, openRemote, readLink } from "../../utils/connect/routes";

/** Where a scanned code or a link is tried. */
export default function Open() {
  const url = String(useExactParams().url);
  const link = useMemo(() => readLink(url), [url]);
  const { advice, connect } = useConnector("qr");

  useFocusEffect(
    useCallback(() => {
      if (link?.kind === "local") connect(link);
      else if (link) openRemote(url);
      else {
        toast(NOT_A_CODE);
        backToConnect();
      }
    }, [link, url, connect]),
  );
  if (link?.kind !== "local") return null;

  const edit = () => router.replace({ pathname: "/address", params: { url } });
  return (
    <Screen title="Open interface" onBack={backToConnect}>
      {advice ? (
        <>
          <Advice {...advice} />
          <Button label="Retry" onPress={() => connect(link)} />
          <Button label="Type address" tone="secondary" onPress={edit} />
        </>
      ) : (
        <View role="status" style={styles.waiting}>
          <ActivityIndicator size="large" color={colors.mint} />
          <Text style={[text.body, styles.words]}>Connecting to {shownAddress(link)}…</Text>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, alignItems: "center", justifyContent: "center", gap: 16, paddingBottom: 72 },
  words: { textAlign: "center" },
});

import { useEffect, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import colors from "../../assets/constants/colors";
import text from "../../assets/styles/text";

function Age({ since }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const seconds = Math.max(0, Math.round((now - since) / 1000));
  return seconds < 120 ? `${seconds} s` : `${Math.floor(seconds / 60)} min`;
}

function stateOf(host, foundAt, answer) {
  if (foundAt) {
    const words = (
      <>
        found <Age since={foundAt} /> ago
      </>
    );
    return { words, color: colors.mint };
  }
  if (!answer) return { words: "checking…", color: colors.muted };
  if (!answer.host) return { words: "not answering", color: colors.redText };
  if (answer.host.id === host.id) return { words: "answering", color: colors.mint };
  return { words: "another host is here now", color: colors.amber };
}

/** The last line of a card: whether the host is there, and its version. */
export default function HostStatus({ host, foundAt, answer }) {
  const { words, color } = stateOf(host, foundAt, answer);
  return (
    <View style={styles.line}>
      <View style={styles.well}>
        <View style={[styles.dot, { backgroundColor: color }]} />
      </View>
      <Text style={[text.small, styles.words]}>
        <Text style={{ color }}>{words}</Text>
        {Boolean(host.version) && ` · v${host.version}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 10 },
  well: { width: 20, alignItems: "center" },
  dot: { width: 8, height: 8, borderRadius: 4 },
  words: { flex: 1, fontVariant: ["tabular-nums"] },
});

import { useEffect } from "react";
import { Pressable, ScrollView, StyleSheet, Text, View, useWindowDimensions } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import colors from "../../assets/constants/colors";
import sizes from "../../assets/constants/sizes";
import text from "../../assets/styles/text";
import usePinEntry from "../../hooks/usePinEntry";
import Button from "../common/Button";
import Icon from "../common/Icon";

/** A visitor who finds the pad and walks away must not leave it up for the next one. */
const IDLE_MS = 30_000;

const KEY = { width: 80, height: 60, gap: 8 };
const PAD_WIDTH = 3 * KEY.width + 2 * KEY.gap;

export default function PinPad({ onClose }) {
  const { length, problem, locked, canType, canSubmit, type, erase, submit } = usePinEntry();
  const { width, height } = useWindowDimensions();

  useEffect(() => {
    if (locked) return;
    const idle = setTimeout(onClose, IDLE_MS);
    return () => clearTimeout(idle);
  }, [length, locked, onClose]);

  const digit = (label) => (
    <Key key={label} label={label} disabled={!canType} onPress={() => type(label)} />
  );

  return (
    <SafeAreaView role="dialog" aria-modal aria-label="Enter PIN" style={styles.cover}>
      <ScrollView contentContainerStyle={[styles.content, width > height && styles.wide]}>
        <View style={styles.prompt}>
          <Text role="heading" style={text.title}>
            Enter PIN
          </Text>
          <View accessible role="img" aria-label={`${length} digits entered`} style={styles.dots}>
            {Array.from({ length }, (_, index) => (
              <View key={index} style={styles.dot} />
            ))}
          </View>
          <Text role="alert" style={[text.error, styles.problem]}>
            {problem}
          </Text>
          <Button label="Cancel" tone="quiet" onPress={onClose} />
        </View>
        <View style={styles.keys}>
          {[..."123456789"].map(digit)}
          <Key label="Erase" icon="delete" disabled={!canType} onPress={erase} />
          {digit("0")}
          <Key label="Unlock" icon="unlock" main disabled={!canSubmit} onPress={submit} />
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

function Key({ label, icon, main, disabled, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.key,
        main && styles.main,
        (pressed || disabled) && styles.faded,
      ]}
    >
      {icon ? (
        <Icon name={icon} size={24} color={main ? colors.onMint : colors.text} />
      ) : (
        <Text maxFontSizeMultiplier={1.6} selectable={false} style={text.title}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.ground,
  },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: sizes.gutter,
    gap: 16,
  },
  wide: { flexDirection: "row" },
  prompt: { width: PAD_WIDTH, alignItems: "center", gap: 12 },
  dots: {
    alignSelf: "stretch",
    height: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  dot: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.mint },
  // The keys stay put whether it has no line, one or two.
  problem: { minHeight: 40, textAlign: "center" },
  keys: { width: PAD_WIDTH, flexDirection: "row", flexWrap: "wrap", gap: KEY.gap },
  key: {
    width: KEY.width,
    height: KEY.height,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: sizes.radius,
    backgroundColor: colors.raised,
  },
  main: { backgroundColor: colors.mint },
  faded: { opacity: 0.4 },
});

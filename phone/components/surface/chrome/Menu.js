import { useLayoutEffect, useRef, useState } from "react";
import { Pressable, ScrollView, StyleSheet, Text, View } from "react-native";
import colors from "../../../assets/constants/colors";
import sizes from "../../../assets/constants/sizes";
import text from "../../../assets/styles/text";
import keepFocus from "../device/keepFocus";
import { BAR } from "./arrange";

function Item({ label, color = colors.text, ...rest }) {
  return (
    <Pressable
      role="button"
      style={({ pressed, hovered }) => [styles.item, (pressed || hovered) && styles.pressed]}
      {...rest}
    >
      <Text numberOfLines={1} style={[text.body, { color }]}>
        {label}
      </Text>
    </Pressable>
  );
}

/** `actions` are `{ label, run }`. `others` are the interfaces to switch to, as `{ id, title }`. */
export default function Menu({ title, detail, actions, others, onSwitch, onLeave, onClose }) {
  const [switching, setSwitching] = useState(false);
  const card = useRef();
  useLayoutEffect(keepFocus, []);
  useLayoutEffect(() => void card.current.focus(), [switching]);

  const choose = (run) => () => {
    onClose();
    run();
  };
  return (
    <View style={StyleSheet.absoluteFill}>
      {/* Not a Pressable: the finger that opened the menu lifts here, which a browser calls a click. */}
      <View onPointerDown={onClose} onTouchStart={onClose} style={styles.scrim} />
      <View
        ref={card}
        role="dialog"
        aria-label="Surface menu"
        aria-modal
        tabIndex={-1}
        onKeyDown={({ key }) => key === "Escape" && onClose()}
        onAccessibilityEscape={onClose}
        style={styles.card}
      >
        <ScrollView>
          <View style={styles.head}>
            <Text numberOfLines={2} style={text.section}>
              {switching ? "Switch interface" : title}
            </Text>
            {Boolean(detail) && !switching && <Text style={text.small}>{detail}</Text>}
          </View>
          {switching ? (
            others.map(({ id, title: name }) => (
              <Item key={id} label={name || id} onPress={choose(() => onSwitch(id))} />
            ))
          ) : (
            <>
              {actions.map(({ label, run }) => (
                <Item key={label} label={label} onPress={choose(run)} />
              ))}
              {others.length > 0 && (
                <Item label="Switch interface" onPress={() => setSwitching(true)} />
              )}
              <Item label="Leave" color={colors.redText} onPress={choose(onLeave)} />
            </>
          )}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  card: {
    position: "absolute",
    left: BAR,
    top: 6,
    width: 256,
    maxHeight: "96%",
    borderRadius: sizes.radius,
    backgroundColor: colors.card,
    overflow: "hidden",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  head: {
    paddingHorizontal: sizes.gutter,
    paddingVertical: 10,
    gap: 4,
    borderBottomWidth: 1,
    borderColor: colors.raised,
  },
  item: { minHeight: sizes.target, paddingHorizontal: sizes.gutter, justifyContent: "center" },
  pressed: { backgroundColor: colors.raised },
});

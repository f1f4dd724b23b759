// The phone's way to show a face: views that Reanimated moves on the UI thread, from the control's
// `cell`, a shared value that holds `{ v, v2 }`.
import { memo } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import Animated, { useAnimatedProps, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import fonts from "../../../assets/styles/fonts";
import { fitName } from "../faces/lettering";
import { readoutOf, styleAt } from "../faces/motion";

const AnimatedPath = Animated.createAnimatedComponent(Path);

// Only a text field's text can be set without React.
const AnimatedField = Animated.createAnimatedComponent(TextInput);

function Readout({ style, control, cell }) {
  const figures = useAnimatedProps(() => {
    const text = readoutOf(control, cell.get());
    return { text, defaultValue: text };
  });
  return (
    <AnimatedField
      editable={false}
      allowFontScaling={false}
      animatedProps={figures}
      style={[styles.readout, style]}
    />
  );
}

function Name({ style, room, label }) {
  const { fontSize, lines = 1 } = fitName(room, label);
  if (!label) return null;
  return (
    <Animated.Text
      numberOfLines={lines}
      allowFontScaling={false}
      style={[styles.name, style, { fontSize }]}
    >
      {label}
    </Animated.Text>
  );
}

function Part({ part, moved, ...shown }) {
  const style = moved ? [part.style, moved] : part.style;
  if (part.name) return <Name style={style} room={part.name} label={shown.label} />;
  if (part.readout) return <Readout style={style} {...shown} />;
  const Box = moved ? Animated.View : View;
  return <Box style={style}>{part.parts && <Parts parts={part.parts} {...shown} />}</Box>;
}

function MovingPart(props) {
  const { part, control, cell } = props;
  const { motion } = part;
  const moved = useAnimatedStyle(() => styleAt(motion, control, cell.get()));
  return <Part moved={moved} {...props} />;
}

function Arc({ part: { style, arc, motion }, control, cell }) {
  const reveal = useAnimatedProps(() => (motion ? styleAt(motion, control, cell.get()) : {}));
  return (
    <Svg style={style} width={style.width} height={style.height}>
      <AnimatedPath {...arc} animatedProps={reveal} />
    </Svg>
  );
}

function Parts({ parts, ...shown }) {
  return parts.map((part, index) => {
    const Kind = part.arc ? Arc : part.motion ? MovingPart : Part;
    return <Kind key={index} part={part} {...shown} />;
  });
}

export default memo(Parts);

const styles = StyleSheet.create({
  name: { ...fonts.bold, includeFontPadding: false },
  readout: {
    ...fonts.regular,
    fontVariant: ["tabular-nums"],
    includeFontPadding: false,
    padding: 0,
    pointerEvents: "none",
  },
});

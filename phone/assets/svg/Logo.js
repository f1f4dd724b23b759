import Svg, { Circle, Rect } from "react-native-svg";
import colors from "../constants/colors";
import mark from "./mark";

export default function Logo({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Circle cx={50} cy={50} r={48.5} fill={colors.card} stroke={colors.mint} strokeWidth={2.5} />
      {mark.map((rectangle, index) => (
        <Rect key={index} {...rectangle} />
      ))}
    </Svg>
  );
}

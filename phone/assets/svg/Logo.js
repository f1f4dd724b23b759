import Svg, { Circle, Rect } from "react-native-svg";
import { faders, ring } from "./mark";

export default function Logo({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Circle {...ring} />
      {faders.map((rectangle, index) => (
        <Rect key={index} {...rectangle} />
      ))}
    </Svg>
  );
}

import Feather from "@expo/vector-icons/Feather";
import colors from "../../assets/constants/colors";

/** Decoration only: whatever it sits in carries the name for screen readers. */
export default function Icon({ name, size = 20, color = colors.text }) {
  return <Feather name={name} size={size} color={color} aria-hidden />;
}

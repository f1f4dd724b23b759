import { Pressable, StyleSheet } from "react-native";
import colors from "../../assets/constants/colors";
import sizes from "../../assets/constants/sizes";
import Icon from "./Icon";

export default function IconButton({ icon, label, color, ...rest }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      {...rest}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: sizes.target / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  pressed: { backgroundColor: colors.raised },
});

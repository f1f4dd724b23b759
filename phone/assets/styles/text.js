import { StyleSheet } from "react-native";
import colors from "../constants/colors";
import fonts from "./fonts";

export default StyleSheet.create({
  title: { ...fonts.regular, fontSize: 24, color: colors.text },
  section: { ...fonts.bold, fontSize: 16, color: colors.text },
  body: { ...fonts.regular, fontSize: 14, lineHeight: 20, color: colors.text },
  hint: { ...fonts.regular, fontSize: 14, lineHeight: 20, color: colors.muted },
  small: { ...fonts.regular, fontSize: 12, color: colors.muted },
  error: { ...fonts.regular, fontSize: 14, lineHeight: 20, color: colors.redText },
});

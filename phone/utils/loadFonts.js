import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { loadAsync } from "expo-font";

export default function loadFonts() {
  return loadAsync({ Inter_400Regular, Inter_700Bold });
}

import { useRoute } from "expo-router";

/** The route's parameters. `useLocalSearchParams` decodes them twice, which breaks a URL in one. */
export default function useExactParams() {
  return useRoute().params ?? {};
}

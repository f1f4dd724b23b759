import Screen from "../components/common/Screen";
import usePreferences from "../stores/preferences";

export default function Index() {
  return <Screen title={`Port ${usePreferences((state) => state.defaultPort)}`} />;
}

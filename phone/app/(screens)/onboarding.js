import { router } from "expo-router";
import Introduction from "../../components/onboarding/Introduction";
import usePreferences from "../../stores/preferences";

function finish() {
  usePreferences.setState({ onboarded: true });
  router.replace("/connect");
}

export default function Onboarding() {
  return <Introduction onDone={finish} />;
}

import { Redirect } from "expo-router";
import usePreferences from "../stores/preferences";

export default function Start() {
  const onboarded = usePreferences((preferences) => preferences.onboarded);
  return <Redirect href={onboarded ? "/connect" : "/onboarding"} />;
}

import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";
import { goBack } from "../components/common/Screen";
import { confirm } from "../stores/overlays";
import guardPage from "../utils/guardPage";

/** Asks before a screen with typed text is left, unless `isSaved()` says that it is safe. */
export default function useDiscardGuard(dirty, isSaved) {
  const navigation = useNavigation();
  useEffect(() => (dirty ? guardPage(goBack) : undefined), [dirty]);
  usePreventRemove(dirty, async ({ data }) => {
    const leave =
      isSaved() ||
      (await confirm({
        title: "Discard changes?",
        detail: "What you typed has not been saved.",
        accept: "Discard",
        decline: "Keep editing",
      }));
    if (leave) navigation.dispatch(data.action);
  });
}

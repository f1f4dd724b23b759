import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import createSurvey from "../utils/connect/survey";

/** Looks for hosts while the screen is in view. Gives the survey's state, and `refresh`. */
export default function useSurvey() {
  const [survey] = useState(createSurvey);
  useFocusEffect(
    useCallback(() => {
      survey.start();
      const change = AppState.addEventListener("change", (state) =>
        state === "active" ? survey.start() : survey.stop(),
      );
      return () => {
        change.remove();
        survey.stop();
      };
    }, [survey]),
  );
  return { ...useStore(survey.store), refresh: survey.refresh };
}

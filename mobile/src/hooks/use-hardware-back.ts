import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler } from "react-native";

/**
 * While `stepBack` is set, Android's back button runs it instead of leaving the screen. Unlike
 * `usePreventRemove`, this also works on a stack's only screen and leaves a Close button alone.
 */
export function useHardwareBack(stepBack: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (stepBack === null) return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        stepBack();
        return true;
      });
      return () => subscription.remove();
    }, [stepBack]),
  );
}

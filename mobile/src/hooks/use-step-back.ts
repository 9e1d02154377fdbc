import { usePreventRemove } from "@react-navigation/native";

/** While `stepBack` is set, the back button and gesture run it instead of leaving the screen. */
export function useStepBack(stepBack: (() => void) | null): void {
  usePreventRemove(stepBack !== null, () => stepBack?.());
}

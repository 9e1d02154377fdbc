import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useIsPro } from "@/hooks/use-plan";
import { useRootNavigation } from "@/navigation/routes";
import { useResultSender } from "@/navigation/screen-results";
import { playHaptic } from "@/services/haptics";

/**
 * Returns the function that closes the paywall with success. The paywall also closes when Pro
 * becomes active by another route, such as an approved pending purchase.
 */
export function usePaywallCompletion(wasProAtOpen: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const sendResult = useResultSender<"Paywall">();
  const isFocused = useIsFocused();
  const isPro = useIsPro();
  const isCompletedRef = useRef(false);

  function completePaywall(): void {
    if (isCompletedRef.current) return;
    isCompletedRef.current = true;
    playHaptic("success");
    toast.success(wasProAtOpen ? t("billing.planUpdated") : t("billing.proActivated"));
    sendResult(true);
    // The owner may have closed the paywall while the store was still working.
    if (navigation.isFocused()) navigation.goBack();
  }

  const handleActivation = useEffectEvent(completePaywall);
  useEffect(() => {
    if (isPro && !wasProAtOpen && isFocused) handleActivation();
  }, [isPro, wasProAtOpen, isFocused]);

  return completePaywall;
}

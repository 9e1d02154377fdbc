import {
  type CalculatorDraft,
  clearDraft,
  createQuoteInput,
  extractJob,
  isJobEmpty,
} from "@layerworth/core/calculator/calculator-draft";
import { checkNewOrder } from "@layerworth/core/entitlements/limits";
import Eraser from "lucide-react-native/icons/eraser";
import Zap from "lucide-react-native/icons/zap";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { toast } from "sonner-native";

import { JobFields } from "@/components/calculator/job-fields";
import { replaceValues } from "@/components/calculator/job-form";
import { LivePriceBar } from "@/components/calculator/live-totals";
import { useDraftForm } from "@/components/calculator/use-draft-form";
import { useFileImport } from "@/components/calculator/use-file-import";
import { useIncomingFiles } from "@/components/calculator/use-incoming-files";
import { useMissingValueGuard } from "@/components/calculator/use-missing-value-guard";
import { Screen } from "@/components/layout/screen";
import { Button } from "@/components/ui/button";
import { useConfirm } from "@/components/ui/confirm-dialog";
import { IconButton } from "@/components/ui/icon-button";
import { usePlanGuard } from "@/hooks/use-plan";
import { useRootNavigation } from "@/navigation/routes";
import { useResultRequest } from "@/navigation/screen-results";
import { useProfile } from "@/store/stores-context";
import { BAR_FONT_SCALE_LIMIT } from "@/theme/typography";

export function CalculatorScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const requestResult = useResultRequest();
  const guardPlan = usePlanGuard();
  const confirm = useConfirm();
  const guardMissingValue = useMissingValueGuard();
  const profile = useProfile();
  const form = useDraftForm();
  useIncomingFiles(useFileImport(form));

  function submitDraft(action: (draft: CalculatorDraft) => unknown): void {
    void form.handleSubmit(
      (draft) => {
        Keyboard.dismiss();
        return isJobEmpty(draft) ? toast.info(t("calculator.emptyJob")) : action(draft);
      },
      () => toast.error(t("common.checkFields")),
    )();
  }

  async function saveAsOrder(draft: CalculatorDraft): Promise<void> {
    const job = extractJob(draft);
    if (!(await guardMissingValue(job))) return;
    if (!(await guardPlan((plan) => checkNewOrder(plan, [job])))) return;
    const order = await requestResult("OrderForm", { job, channel: draft.channel });
    if (order === null) return;
    replaceValues(form, clearDraft(form.getValues()));
    navigation.navigate("Tabs", { screen: "Orders" });
    navigation.navigate("OrderDetail", { orderId: order.id });
  }

  function showQuickResult(draft: CalculatorDraft): void {
    navigation.navigate("QuickResult", { input: createQuoteInput(draft, profile) });
  }

  async function clearJob(): Promise<void> {
    const isConfirmed =
      isJobEmpty(form.getValues()) ||
      (await confirm({
        title: t("calculator.clear.title"),
        message: t("calculator.clear.message"),
        confirmLabel: t("calculator.clear.confirm"),
        isDestructive: true,
      }));
    if (isConfirmed) replaceValues(form, clearDraft(form.getValues()));
  }

  return (
    <Screen
      title={t("common.tabs.calculator")}
      exit="none"
      actions={
        <>
          <Button
            variant="ghost"
            icon={Zap}
            label={t("calculator.quickResult")}
            maxFontScale={1}
            onPress={() => submitDraft(showQuickResult)}
          />
          <IconButton
            icon={Eraser}
            label={t("calculator.clear.label")}
            onPress={() => void clearJob()}
          />
        </>
      }
      footer={
        <LivePriceBar form={form} pricingSettings={profile}>
          <Button
            label={t("calculator.saveAsOrder")}
            maxFontScale={BAR_FONT_SCALE_LIMIT}
            style={{ maxWidth: "48%" }}
            onPress={() => submitDraft(saveAsOrder)}
          />
        </LivePriceBar>
      }
    >
      <JobFields form={form} pricingSettings={profile} hasChannel />
    </Screen>
  );
}

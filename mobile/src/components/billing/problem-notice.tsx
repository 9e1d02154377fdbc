import type { Tone } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";

import type { BillingProblem } from "./use-billing-actions";

const TONE_BY_PROBLEM: Record<BillingProblem, Tone> = {
  unavailable: "warning",
  refused: "danger",
  cancelled: "neutral",
  pending: "primary",
  nothingToRestore: "neutral",
  restoreFailed: "danger",
};

export function ProblemNotice({ problem }: { problem: BillingProblem }): ReactElement {
  const { t } = useTranslation();
  return <Notice tone={TONE_BY_PROBLEM[problem]} message={t(`billing.problems.${problem}`)} />;
}

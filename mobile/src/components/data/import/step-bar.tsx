import { SPACING } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProgressBar } from "@/components/ui/progress-bar";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { BAR_FONT_SCALE_LIMIT } from "@/theme/typography";

const STEPS = ["file", "columns", "preview"] as const;

export function StepBar({ step }: { step: (typeof STEPS)[number] }): ReactElement {
  const { t } = useTranslation();
  const stepIndex = STEPS.indexOf(step);
  const label = t("data.import.stepOf", {
    number: stepIndex + 1,
    total: STEPS.length,
    name: t(`data.import.step.${step}`),
  });
  return (
    <Row accessible role="group" aria-label={label} style={{ marginBottom: SPACING.xs }}>
      {STEPS.map((name, index) => (
        <Stack key={name} gap="xs" fill>
          <ProgressBar fraction={index <= stepIndex ? 1 : 0} />
          <Text
            variant="label"
            tone={index === stepIndex ? "primary" : "neutral"}
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          >
            {t(`data.import.step.${name}`)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

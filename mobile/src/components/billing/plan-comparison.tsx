import { FREE_LIMITS, type PaywallReason } from "@layerworth/core/entitlements/limits";
import { MAX_JOB_COUNT } from "@layerworth/core/orders/order";
import { applyOpacity, SPACING } from "@layerworth/core/theme/tokens";
import Check from "lucide-react-native/icons/check";
import InfinityIcon from "lucide-react-native/icons/infinity";
import Minus from "lucide-react-native/icons/minus";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCardStyle } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/theme/theme";
import { BAR_FONT_SCALE_LIMIT } from "@/theme/typography";

const ICONS = { unlimited: InfinityIcon, included: Check, excluded: Minus };

type Allowance = number | keyof typeof ICONS;

const ROWS: { feature: PaywallReason; free: Allowance; pro: Allowance }[] = [
  { feature: "printers", free: FREE_LIMITS.printers, pro: "unlimited" },
  { feature: "materials", free: FREE_LIMITS.materials, pro: "unlimited" },
  { feature: "orders", free: FREE_LIMITS.orders, pro: "unlimited" },
  { feature: "jobs", free: 1, pro: MAX_JOB_COUNT },
  { feature: "materialLines", free: "excluded", pro: "included" },
  { feature: "purge", free: "excluded", pro: "included" },
  { feature: "cleanPdf", free: "excluded", pro: "included" },
];

function Cell({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.cell}>{children}</View>;
}

function AllowanceCell(props: { allowance: Allowance; tone: "neutral" | "primary" }): ReactElement {
  const { allowance, tone } = props;
  return (
    <Cell>
      {typeof allowance === "number" ? (
        <Text isMono tone={tone}>
          {allowance}
        </Text>
      ) : (
        <Icon icon={ICONS[allowance]} tone={tone} size={18} />
      )}
    </Cell>
  );
}

/** Free against Pro. The row of `reason` is highlighted. */
export function PlanComparison({ reason }: { reason?: PaywallReason }): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const highlight = { backgroundColor: applyOpacity(colours.primary, 0.12) };
  const describeAllowance = (allowance: Allowance): string =>
    typeof allowance === "number" ? String(allowance) : t(`billing.comparison.${allowance}`);

  return (
    <View style={useCardStyle()}>
      <Row aria-hidden gap="none" justify="flex-end" style={styles.row}>
        <Text variant="label" tone="neutral" fill>
          {t("billing.comparison.title")}
        </Text>
        <Cell>
          <Text variant="label" tone="neutral" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
            {t("billing.free")}
          </Text>
        </Cell>
        <Cell>
          <Text variant="label" tone="primary" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
            {t("common.pro")}
          </Text>
        </Cell>
      </Row>
      {ROWS.map(({ feature, free, pro }) => (
        <Row
          key={feature}
          accessible
          role="group"
          aria-label={t("billing.comparison.row", {
            feature: t(`billing.features.${feature}`),
            free: describeAllowance(free),
            pro: describeAllowance(pro),
          })}
          gap="none"
          style={[
            styles.row,
            { borderTopWidth: 1, borderColor: colours.border },
            feature === reason && highlight,
          ]}
        >
          <Text fill variant={feature === reason ? "bodyStrong" : "body"}>
            {t(`billing.features.${feature}`)}
          </Text>
          <AllowanceCell allowance={free} tone="neutral" />
          <AllowanceCell allowance={pro} tone="primary" />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.md, paddingVertical: 6 },
  cell: { width: 60, alignItems: "center" },
});

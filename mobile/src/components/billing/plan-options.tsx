import type { Product } from "@layerworth/core/entitlements/entitlement";
import {
  calculateYearlySavingPct,
  MONTHS_PER_YEAR,
} from "@layerworth/core/entitlements/yearly-saving";
import { applyOpacity, SPACING } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Badge } from "@/components/ui/badge";
import { useCardStyle } from "@/components/ui/card";
import { CheckRow } from "@/components/ui/check-row";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";
import type { StoreProduct } from "@/services/billing";
import { useTheme } from "@/theme/theme";

/** The price moves to its own line only when it would leave the name less than this. */
const NAME_WIDTH = 96;

interface PlanOptionsProps {
  products: StoreProduct[];
  selectedProduct: Product;
  currentProduct: Product | null;
  onSelect: (product: Product) => void;
}

export function PlanOptions(props: PlanOptionsProps): ReactElement {
  const { products, selectedProduct, currentProduct, onSelect } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colours } = useTheme();
  const { fontScale } = useWindowDimensions();
  const cardStyle = useCardStyle();
  const selectedStyle = {
    borderColor: colours.primary,
    backgroundColor: applyOpacity(colours.primary, 0.08),
  };
  const monthly = products.find(({ product }) => product === "monthly");

  function renderBadge({ product, price }: StoreProduct): ReactElement | null {
    if (product === currentProduct) return <Badge tone="primary" label={t("billing.current")} />;
    if (product !== "yearly" || !monthly) return null;
    const savingPct = calculateYearlySavingPct(monthly.price, price);
    const percentage = formatter.formatPercentage(savingPct);
    return savingPct > 0 ? (
      <Badge tone="success" label={t("billing.saving", { percentage })} />
    ) : null;
  }

  function getDescription({ product, price, currencyCode }: StoreProduct): string {
    if (product !== "yearly") return t(`billing.products.${product}.description`);
    const monthlyPrice = formatter.formatMoney(price / MONTHS_PER_YEAR, currencyCode);
    return t("billing.products.yearly.description", { monthlyPrice });
  }

  return (
    <Stack gap="sm" role="radiogroup" aria-label={t("billing.choosePlan")}>
      {products.map((storeProduct) => {
        const { product, displayPrice } = storeProduct;
        const isSelected = product === selectedProduct;
        return (
          <CheckRow
            key={product}
            role="radio"
            isChecked={isSelected}
            onPress={() => onSelect(product)}
            style={[cardStyle, styles.option, isSelected && selectedStyle]}
          >
            <Stack gap="none" fill>
              <Row wrap align="flex-start" style={styles.line}>
                <Row wrap style={[styles.line, { flexGrow: 1, flexBasis: NAME_WIDTH * fontScale }]}>
                  <Text variant="title">{t(`billing.products.${product}.name`)}</Text>
                  {renderBadge(storeProduct)}
                </Row>
                <Text variant="title" isMono>
                  {displayPrice}
                </Text>
              </Row>
              <Text variant="caption" tone="neutral">
                {getDescription(storeProduct)}
              </Text>
            </Stack>
          </CheckRow>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
  line: { rowGap: 2 },
});

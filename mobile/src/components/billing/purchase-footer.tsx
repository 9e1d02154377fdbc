import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { StoreProduct } from "@/services/billing";
import { BAR_FONT_SCALE_LIMIT } from "@/theme/typography";

import type { BillingActions } from "./use-billing-actions";

interface PurchaseFooterProps {
  selection: StoreProduct;
  /** The selection is the subscription that already renews, so there is nothing to buy. */
  isCurrent: boolean;
  actions: BillingActions;
}

export function PurchaseFooter({
  selection,
  isCurrent,
  actions,
}: PurchaseFooterProps): ReactElement {
  const { t } = useTranslation();
  const { product, displayPrice } = selection;

  function getLabel(): string {
    if (actions.isPurchasing) return t("billing.purchasing");
    if (isCurrent) return t("billing.alreadySubscribed");
    return t("billing.continueWith", { plan: t(`billing.products.${product}.name`) });
  }

  return (
    <>
      <Button
        label={getLabel()}
        isLoading={actions.isPurchasing}
        isDisabled={isCurrent || actions.isRestoring}
        maxFontScale={BAR_FONT_SCALE_LIMIT}
        onPress={() => actions.purchase(product)}
      />
      <Text
        variant="caption"
        tone="neutral"
        align="center"
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        {t(`billing.products.${product}.terms`, { price: displayPrice })}
      </Text>
    </>
  );
}

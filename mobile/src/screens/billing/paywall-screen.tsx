import type { Product } from "@layerworth/core/entitlements/entitlement";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PaywallHeading, type PaywallTopic } from "@/components/billing/paywall-heading";
import { PlanComparison } from "@/components/billing/plan-comparison";
import { PlanOptions } from "@/components/billing/plan-options";
import { ProblemNotice } from "@/components/billing/problem-notice";
import { PurchaseFooter } from "@/components/billing/purchase-footer";
import { PurchaseTerms } from "@/components/billing/purchase-terms";
import { useBillingActions } from "@/components/billing/use-billing-actions";
import { usePaywallCompletion } from "@/components/billing/use-paywall-completion";
import { useStoreProducts } from "@/components/billing/use-store-products";
import { Screen } from "@/components/layout/screen";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Skeleton } from "@/components/ui/skeleton";
import { useIsPro } from "@/hooks/use-plan";
import type { ScreenProps } from "@/navigation/routes";
import { useStoredValue, useStores } from "@/store/stores-context";

const PLAN_OPTION_HEIGHTS = [61, 61, 61];

export function PaywallScreen({ route }: ScreenProps<"Paywall">): ReactElement {
  const { t } = useTranslation();
  const { reason } = route.params;
  const isPro = useIsPro();
  const entitlement = useStoredValue(useStores().entitlement);
  // The offer keeps its state from opening, so that it does not change while the screen closes.
  const [{ wasPro, product: heldProduct, renewalProduct }] = useState({
    ...entitlement,
    wasPro: isPro,
  });
  const currentProduct = wasPro ? (renewalProduct ?? heldProduct) : null;
  const [preferredProduct, setPreferredProduct] = useState<Product>(
    currentProduct === "yearly" ? "lifetime" : "yearly",
  );
  const storeProducts = useStoreProducts();
  const actions = useBillingActions(usePaywallCompletion());

  const products = storeProducts.status === "loaded" ? storeProducts.products : [];
  const selection = products.find(({ product }) => product === preferredProduct) ?? products[0];
  const defaultTopic: PaywallTopic = heldProduct === null ? "upgrade" : "renew";

  function selectProduct(product: Product): void {
    if (actions.isPurchasing) return;
    actions.clearProblem();
    setPreferredProduct(product);
  }

  const footer = (actions.problem || selection || storeProducts.status === "failed") && (
    <>
      {actions.problem && <ProblemNotice problem={actions.problem} />}
      {!actions.problem && selection?.product === "lifetime" && renewalProduct && (
        <Notice tone="warning" message={t("billing.lifetimeKeepsSubscription")} />
      )}
      {selection && (
        <PurchaseFooter
          selection={selection}
          isCurrent={selection.product === currentProduct}
          actions={actions}
        />
      )}
      {storeProducts.status === "failed" && (
        <>
          {!actions.problem && (
            <Notice tone="warning" icon={CloudOff} message={t("billing.pricesUnavailable")} />
          )}
          <Button
            label={t("common.retry")}
            onPress={() => {
              actions.clearProblem();
              storeProducts.retry();
            }}
          />
        </>
      )}
    </>
  );

  return (
    <Screen title={t("billing.title")} exit="close" footer={footer}>
      <PaywallHeading topic={wasPro ? "change" : (reason ?? defaultTopic)} />
      {!wasPro && <PlanComparison reason={reason} />}
      {storeProducts.status === "loading" && <Skeleton heights={PLAN_OPTION_HEIGHTS} />}
      {selection && (
        <PlanOptions
          products={products}
          selectedProduct={selection.product}
          currentProduct={currentProduct}
          onSelect={selectProduct}
        />
      )}
      <Button
        variant="ghost"
        label={t("billing.restore")}
        isLoading={actions.isRestoring}
        isDisabled={actions.isPurchasing}
        onPress={actions.restore}
      />
      <PurchaseTerms />
    </Screen>
  );
}

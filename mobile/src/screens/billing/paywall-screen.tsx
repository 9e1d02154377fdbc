import type { Product } from "@layerworth/core/entitlements/entitlement";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { PurchaseFooter, RetryFooter } from "@/components/billing/paywall-footer";
import { PaywallHeading, type PaywallTopic } from "@/components/billing/paywall-heading";
import { PlanComparison } from "@/components/billing/plan-comparison";
import { PlanOptions } from "@/components/billing/plan-options";
import { ProblemNotice } from "@/components/billing/problem-notice";
import { PurchaseTerms } from "@/components/billing/purchase-terms";
import { useBillingActions } from "@/components/billing/use-billing-actions";
import { usePaywallCompletion } from "@/components/billing/use-paywall-completion";
import { useStoreProducts } from "@/components/billing/use-store-products";
import { Screen } from "@/components/layout/screen";
import { Button } from "@/components/ui/button";
import { Skeleton } from "@/components/ui/skeleton";
import { useIsPro } from "@/hooks/use-plan";
import type { ScreenProps } from "@/navigation/routes";
import { useStores } from "@/store/stores-context";

const PLAN_OPTION_HEIGHTS = [59, 59, 59];

export function PaywallScreen({ route }: ScreenProps<"Paywall">): ReactElement {
  const { t } = useTranslation();
  const { reason } = route.params;
  // These keep their values from opening, so that the offer does not change while the screen closes.
  const [wasPro] = useState(useIsPro());
  const [entitlement] = useState(useStores().entitlement.getValue());
  const currentProduct = wasPro ? (entitlement.renewalProduct ?? entitlement.product) : null;
  const [preferredProduct, setPreferredProduct] = useState<Product>(
    currentProduct === "yearly" ? "lifetime" : "yearly",
  );
  const storeProducts = useStoreProducts();
  const actions = useBillingActions(usePaywallCompletion(wasPro));

  const products = storeProducts.status === "loaded" ? storeProducts.products : [];
  const selection = products.find(({ product }) => product === preferredProduct) ?? products[0];

  function getTopic(): PaywallTopic {
    if (wasPro) return "change";
    return reason ?? (entitlement.product === null ? "upgrade" : "renew");
  }

  function selectProduct(product: Product): void {
    if (actions.isPurchasing) return;
    actions.clearProblem();
    setPreferredProduct(product);
  }

  function renderFooter(): ReactNode {
    if (storeProducts.status === "failed") {
      return <RetryFooter actions={actions} onRetry={storeProducts.retry} />;
    }
    if (!selection) return actions.problem && <ProblemNotice problem={actions.problem} />;
    return (
      <PurchaseFooter
        selection={selection}
        isCurrent={selection.product === currentProduct}
        hasRenewingSubscription={entitlement.renewalProduct !== undefined}
        actions={actions}
      />
    );
  }

  return (
    <Screen title={t("billing.title")} exit="close" footer={renderFooter()}>
      <PaywallHeading topic={getTopic()} />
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

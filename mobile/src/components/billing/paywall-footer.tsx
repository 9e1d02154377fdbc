import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useRootNavigation } from "@/navigation/routes";
import type { StoreProduct } from "@/services/billing";
import { BAR_FONT_SCALE_LIMIT } from "@/theme/typography";

import { ProblemNotice } from "./problem-notice";
import type { BillingActions } from "./use-billing-actions";

function FooterButton(props: ButtonProps): ReactElement {
  return <Button maxFontScale={BAR_FONT_SCALE_LIMIT} {...props} />;
}

interface PurchaseFooterProps {
  selection: StoreProduct;
  /** The owner already has the selected plan, so there is nothing to buy. */
  isCurrent: boolean;
  hasRenewingSubscription: boolean;
  actions: BillingActions;
}

export function PurchaseFooter(props: PurchaseFooterProps): ReactElement {
  const { selection, isCurrent, hasRenewingSubscription, actions } = props;
  const { product, displayPrice } = selection;
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  function getLabel(): string {
    if (actions.isPurchasing) return t("billing.purchasing");
    if (isCurrent) return t("billing.alreadySubscribed");
    return t("billing.continueWith", { plan: t(`billing.products.${product}.name`) });
  }

  if (actions.problem === "pending") {
    return (
      <>
        <ProblemNotice problem="pending" />
        <FooterButton label={t("common.done")} onPress={() => navigation.goBack()} />
      </>
    );
  }
  return (
    <>
      {actions.problem && <ProblemNotice problem={actions.problem} />}
      {!actions.problem && product === "lifetime" && hasRenewingSubscription && (
        <Notice tone="warning" message={t("billing.lifetimeKeepsSubscription")} />
      )}
      <FooterButton
        label={getLabel()}
        isLoading={actions.isPurchasing}
        isDisabled={isCurrent || actions.isRestoring}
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

interface RetryFooterProps {
  actions: BillingActions;
  onRetry: () => void;
}

/** Replaces the purchase button when the prices could not be loaded. Restore can still fail here. */
export function RetryFooter({ actions, onRetry }: RetryFooterProps): ReactElement {
  const { t } = useTranslation();

  function retryLoading(): void {
    actions.clearProblem();
    onRetry();
  }

  return (
    <>
      {actions.problem ? (
        <ProblemNotice problem={actions.problem} />
      ) : (
        <Notice tone="warning" icon={CloudOff} message={t("billing.pricesUnavailable")} />
      )}
      <FooterButton label={t("common.retry")} onPress={retryLoading} />
    </>
  );
}

import { SPACING } from "@layerworth/core/theme/tokens";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import CreditCard from "lucide-react-native/icons/credit-card";
import ExternalLink from "lucide-react-native/icons/external-link";
import Layers from "lucide-react-native/icons/layers";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { toast } from "sonner-native";

import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { LinkRow, RowGroup } from "@/components/ui/link-row";
import { Notice } from "@/components/ui/notice";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useOpenLink } from "@/hooks/use-open-link";
import { useIsPro } from "@/hooks/use-plan";
import { useRootNavigation } from "@/navigation/routes";
import { useServices } from "@/services/services-context";
import { useStoredValue, useStores } from "@/store/stores-context";
import { useTheme } from "@/theme/theme";

import { PlanUsage } from "./plan-usage";
import { ProblemNotice } from "./problem-notice";
import { useBillingActions } from "./use-billing-actions";
import { usePlanDescription } from "./use-plan-description";

export function PlanCard(): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const navigation = useRootNavigation();
  const { billing } = useServices();
  const openLink = useOpenLink();
  const isPro = useIsPro();
  const entitlement = useStoredValue(useStores().entitlement);
  const description = usePlanDescription(entitlement, isPro);
  const actions = useBillingActions(() => toast.success(t("billing.proActivated")));

  const { product, renewalProduct, hasPaymentProblem } = entitlement;
  const isLapsed = !isPro && product !== null;
  const isSubscription = product === "monthly" || product === "yearly";

  function openPaywall(): void {
    actions.clearProblem();
    navigation.navigate("Paywall", {});
  }

  return (
    <Stack gap="sm">
      <RowGroup>
        <Stack style={{ padding: SPACING.md }}>
          <Row gap="md">
            <IconTile icon={isPro ? BadgeCheck : Layers} tone={isPro ? "success" : "primary"} />
            <Stack gap="none" fill>
              <Text role="heading" variant="title">
                {isPro && product
                  ? t("billing.proPlan", { plan: t(`billing.products.${product}.name`) })
                  : t("billing.freePlan")}
              </Text>
              <Text variant="caption" tone={isLapsed ? "warning" : "neutral"}>
                {description}
              </Text>
            </Stack>
          </Row>
          {hasPaymentProblem && <Notice tone="warning" message={t("billing.paymentProblem")} />}
          {product === "lifetime" && renewalProduct && (
            <Notice tone="warning" message={t("billing.subscriptionStillRenews")} />
          )}
          {isLapsed && <Text tone="neutral">{t("billing.lapsedMessage")}</Text>}
          {!isPro && <PlanUsage />}
          {!isPro && (
            <Button
              label={isLapsed ? t("billing.renew") : t("billing.upgrade")}
              onPress={openPaywall}
            />
          )}
        </Stack>
        {isPro && isSubscription && (
          <LinkRow icon={ArrowLeftRight} title={t("billing.changePlan")} onPress={openPaywall} />
        )}
        {(isSubscription || renewalProduct !== undefined) && (
          <LinkRow
            icon={CreditCard}
            title={t("billing.manage")}
            trailingIcon={ExternalLink}
            onPress={() => openLink(billing.manageSubscriptionUrl)}
          />
        )}
        <LinkRow
          icon={RotateCcw}
          title={t("billing.restore")}
          accessory={actions.isRestoring && <ActivityIndicator color={colours.primary} />}
          trailingIcon={null}
          onPress={actions.restore}
        />
      </RowGroup>
      {actions.problem && <ProblemNotice problem={actions.problem} />}
    </Stack>
  );
}

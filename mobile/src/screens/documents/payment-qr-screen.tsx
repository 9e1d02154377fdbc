import { createPaymentRequest } from "@layerworth/core/documents/payment-request";
import { formatOrderNumber } from "@layerworth/core/orders/order-number";
import { SPACING } from "@layerworth/core/theme/tokens";
import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { PaymentQrCode } from "@/components/documents/payment-qr-code";
import { Screen } from "@/components/layout/screen";
import { MissingOrderScreen } from "@/components/orders/missing-order-screen";
import { EmptyState } from "@/components/ui/empty-state";
import { FittedAmount } from "@/components/ui/fitted-amount";
import { Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";
import type { ScreenProps } from "@/navigation/routes";
import { useProfile, useRecord } from "@/store/stores-context";

const MAX_QR_SIZE = 320;

/** The client sees this, so it is a screen and not a dialog: it must cover the order's profit. */
export function PaymentQrScreen({ route }: ScreenProps<"PaymentQr">): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { width } = useWindowDimensions();
  const order = useRecord("orders", route.params.orderId);
  const profile = useProfile();
  if (order === undefined) return <MissingOrderScreen />;
  const request = createPaymentRequest(order, profile.paymentLinkUrl);

  return (
    <Screen title={`#${formatOrderNumber(order.number)}`} subtitle={order.title} exit="close">
      {request === null ? (
        <EmptyState
          icon={QrCode}
          title={t("documentsUi.payment.nothingDue")}
          message={t("documentsUi.payment.nothingDueHint")}
        />
      ) : (
        <Stack gap="xl" justify="center" style={{ flexGrow: 1 }}>
          <Stack gap="xs">
            <Text role="heading" variant="title" align="center">
              {t(request.isDeposit ? "documents.quote.payDeposit" : "documents.quote.payBalance")}
            </Text>
            <FittedAmount maxFontSize={40} align="center">
              {formatter.formatMoney(request.amount, order.pricingSettings.currency)}
            </FittedAmount>
          </Stack>
          <Stack align="center">
            <PaymentQrCode url={request.url} size={Math.min(width - 2 * SPACING.lg, MAX_QR_SIZE)} />
          </Stack>
          <Stack gap="xs">
            {profile.name !== "" && (
              <Text variant="bodyStrong" align="center">
                {profile.name}
              </Text>
            )}
            <Text variant="caption" tone="neutral" align="center" selectable>
              {request.url}
            </Text>
          </Stack>
        </Stack>
      )}
    </Screen>
  );
}

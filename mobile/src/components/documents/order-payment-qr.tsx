import { createPaymentRequest } from "@layerworth/core/documents/payment-request";
import type { Order } from "@layerworth/core/orders/order";
import { SPACING } from "@layerworth/core/theme/tokens";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCardStyle } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useFormatter } from "@/i18n/locale-provider";
import { useRootNavigation } from "@/navigation/routes";
import { useProfile } from "@/store/stores-context";

import { PaymentQrCode } from "./payment-qr-code";

const THUMBNAIL_SIZE = 80;

/** The quote's QR code, for a client at the counter. Empty without a link or an amount due. */
export function OrderPaymentQr({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const cardStyle = useCardStyle();
  const navigation = useRootNavigation();
  const request = createPaymentRequest(order, useProfile().paymentLinkUrl);
  if (request === null) return null;

  const title = t(request.isDeposit ? "documents.quote.payDeposit" : "documents.quote.payBalance");
  const amount = formatter.formatMoney(request.amount, order.pricingSettings.currency);

  return (
    <Touchable
      aria-label={t("documentsUi.payment.show")}
      onPress={() => navigation.navigate("PaymentQr", { orderId: order.id })}
      style={[cardStyle, { padding: SPACING.md }]}
    >
      <Row gap="md">
        <PaymentQrCode url={request.url} size={THUMBNAIL_SIZE} />
        <Stack gap="none" fill>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="title" isMono>
            {amount}
          </Text>
          <Text variant="caption" tone="neutral">
            {t("documentsUi.payment.showHint")}
          </Text>
        </Stack>
        <Icon icon={Maximize2} tone="neutral" size={18} />
      </Row>
    </Touchable>
  );
}

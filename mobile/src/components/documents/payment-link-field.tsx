import { resolvePaymentLink } from "@layerworth/core/documents/payment-request";
import { formatOrderNumber } from "@layerworth/core/orders/order-number";
import {
  type BusinessProfile,
  businessProfileSchema,
} from "@layerworth/core/workshop/business-profile";
import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactElement } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextInput } from "@/components/form/text-input";
import { Button } from "@/components/ui/button";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useOpenLink } from "@/hooks/use-open-link";
import { useFormatter } from "@/i18n/locale-provider";

import { PaymentQrCode } from "./payment-qr-code";

const EXAMPLE_VALUES = { amount: 25, orderNumber: 42 };
const QR_SIZE = 112;

function LinkExample({ url, currency }: { url: string; currency: string }): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const amount = useFormatter().formatMoney(EXAMPLE_VALUES.amount, currency);
  const number = formatOrderNumber(EXAMPLE_VALUES.orderNumber);

  return (
    <>
      <Row gap="md" align="flex-start">
        <PaymentQrCode url={url} size={QR_SIZE} />
        <Stack gap="xs" fill>
          <Text variant="captionStrong">{t("documentsUi.link.example", { amount, number })}</Text>
          <Text variant="caption" tone="neutral" isMono numberOfLines={5}>
            {url}
          </Text>
        </Stack>
      </Row>
      <Button
        variant="secondary"
        icon={ExternalLink}
        label={t("documentsUi.link.test")}
        onPress={() => openLink(url)}
      />
    </>
  );
}

export function PaymentLinkField({ control }: { control: Control<BusinessProfile> }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState, formState } = useController({ control, name: "paymentLinkUrl" });
  const { ref, value, onChange, onBlur } = field;
  const currency = useWatch({ control, name: "currency" });
  // The schema's length limit also keeps the link within the capacity of a QR code.
  const isValid = businessProfileSchema.shape.paymentLinkUrl.safeParse(value).success;
  const exampleUrl = isValid ? resolvePaymentLink(value, { ...EXAMPLE_VALUES, currency }) : null;
  // A link is invalid for most of the time that it is being typed.
  const isErrorShown = fieldState.isTouched || formState.isSubmitted;

  return (
    <Stack>
      <TextInput
        ref={ref}
        label={t("documentsUi.link.label")}
        hint={t("documentsUi.link.hint")}
        error={isErrorShown ? fieldState.error?.message : undefined}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        // A pasted link often ends in a space or a line break.
        onChangeText={(text) => onChange(text.trim())}
        onBlur={onBlur}
      />
      {exampleUrl !== null && <LinkExample url={exampleUrl} currency={currency} />}
    </Stack>
  );
}

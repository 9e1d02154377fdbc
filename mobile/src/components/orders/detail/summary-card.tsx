import { createContactLink } from "@layerworth/core/orders/client-contact";
import type { Order } from "@layerworth/core/orders/order";
import { SPACING } from "@layerworth/core/theme/tokens";
import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";

import { PriceSummary } from "@/components/pricing/price-summary";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Divider } from "@/components/ui/divider";
import { IconButton } from "@/components/ui/icon-button";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useToday } from "@/hooks/use-today";
import { useFormatter } from "@/i18n/locale-provider";

import { useCountdown } from "../deadline-label";
import { StatusTracker } from "./status-tracker";

/** A longer title is set smaller, so that the price stays on the first screen. */
const MAX_HEADING_LENGTH = 40;

function ClientRow({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const link = createContactLink(order.clientContact);
  const openLink = useAction(
    (url: string) => Linking.openURL(url),
    t("orders.detail.contactFailed"),
  );

  return (
    <Row>
      <Stack gap="none" fill>
        <Text variant="bodyStrong">{order.clientName}</Text>
        {order.clientContact !== "" && (
          <Text variant="caption" tone="neutral" selectable>
            {order.clientContact}
          </Text>
        )}
      </Stack>
      {link && (
        <IconButton
          icon={link.kind === "email" ? Mail : Phone}
          tone="primary"
          label={t(`orders.detail.${link.kind}`)}
          onPress={() => openLink.run(link.url)}
        />
      )}
    </Row>
  );
}

export function SummaryCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const countdown = useCountdown(order, useToday());

  return (
    <Card>
      <Stack gap="xs">
        <Text
          role="heading"
          variant={order.title.length > MAX_HEADING_LENGTH ? "title" : "heading"}
        >
          {order.title}
        </Text>
        <ClientRow order={order} />
      </Stack>
      <Row>
        <PriceSummary totals={order.snapshot} currency={order.pricingSettings.currency} />
      </Row>
      <Divider />
      {order.declinedAt === null && <StatusTracker order={order} />}
      <Stack gap="sm">
        <Row wrap justify="flex-end" style={{ rowGap: SPACING.xs }}>
          <View style={{ flexGrow: 1, flexShrink: 1 }}>
            <DetailRow
              label={t("orders.deadline.label")}
              value={formatter.formatDate(order.deadline)}
              isMono={false}
            />
          </View>
          {countdown && <Badge tone={countdown.tone} label={countdown.text} />}
        </Row>
        {order.completedAt !== null && (
          <DetailRow
            label={t("orders.detail.completed")}
            value={formatter.formatDate(order.completedAt)}
            isMono={false}
          />
        )}
      </Stack>
    </Card>
  );
}

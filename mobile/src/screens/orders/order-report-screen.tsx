import { getLocalMonth } from "@layerworth/core/orders/months";
import { SPACING } from "@layerworth/core/theme/tokens";
import Download from "lucide-react-native/icons/download";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { HistoryCard } from "@/components/orders/report/history-card";
import { MonthSection } from "@/components/orders/report/month-section";
import { PrinterQueueCard } from "@/components/orders/report/printer-queue-card";
import { UnpaidCard } from "@/components/orders/report/unpaid-card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useToday } from "@/hooks/use-today";
import type { ScreenProps } from "@/navigation/routes";

export function OrderReportScreen({ navigation }: ScreenProps<"OrderReport">): ReactElement {
  const { t } = useTranslation();
  const currentMonth = getLocalMonth(useToday());
  const [month, setMonth] = useState(currentMonth);
  const selection = { month, currentMonth, onSelectMonth: setMonth };

  return (
    <Screen
      title={t("orders.report.title")}
      actions={
        <IconButton
          icon={Download}
          label={t("orders.report.export")}
          onPress={() => navigation.navigate("Export", { month })}
        />
      }
    >
      <MonthSection {...selection} />
      <HistoryCard {...selection} />
      <Text role="heading" variant="heading" style={{ marginTop: SPACING.md }}>
        {t("orders.report.today")}
      </Text>
      <UnpaidCard />
      <PrinterQueueCard />
    </Screen>
  );
}

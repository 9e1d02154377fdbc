import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useRootNavigation } from "@/navigation/routes";

/** Shown when a sync has deleted the order that a screen was opened for. */
export function MissingOrderScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Screen title={t("orders.detail.title")}>
      <EmptyState icon={FileX} title={t("orders.detail.missing.title")}>
        <Button
          label={t("orders.detail.missing.action")}
          onPress={() => navigation.popTo("Tabs", { screen: "Orders" })}
        />
      </EmptyState>
    </Screen>
  );
}

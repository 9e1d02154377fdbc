import ClipboardList from "lucide-react-native/icons/clipboard-list";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/stack";
import { useRootNavigation } from "@/navigation/routes";

export function DocumentButtons({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Row wrap>
      <Button
        variant="secondary"
        icon={FileText}
        label={t("orders.detail.quote")}
        style={{ flexGrow: 1 }}
        onPress={() => navigation.navigate("QuotePreview", { orderId })}
      />
      <Button
        variant="secondary"
        icon={ClipboardList}
        label={t("orders.detail.jobSheet")}
        style={{ flexGrow: 1 }}
        onPress={() => navigation.navigate("JobSheet", { orderId })}
      />
    </Row>
  );
}

import Printer from "lucide-react-native/icons/printer";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/stack";
import { useAction } from "@/hooks/use-action";
import { useServices } from "@/services/services-context";

export interface RenderedPdf {
  uri: string;
  fileName: string;
}

interface DocumentButtonsProps {
  /** Null disables the buttons. */
  pdf: RenderedPdf | null;
  primaryAction: "print" | "share";
}

export function DocumentButtons({ pdf, primaryAction }: DocumentButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { printService, shareService } = useServices();
  const print = useAction(
    ({ uri }: RenderedPdf) => printService.printPdf(uri),
    t("documentsUi.printFailed"),
  );
  const share = useAction(
    ({ uri, fileName }: RenderedPdf) =>
      shareService.shareFile({ fileName, mimeType: "application/pdf", content: { uri } }),
    t("documentsUi.shareFailed"),
  );
  const buttons = [
    { name: "print", icon: Printer, action: print },
    { name: "share", icon: Share2, action: share },
  ] as const;
  const buttonsWithPrimaryLast = primaryAction === "share" ? buttons : [...buttons].reverse();

  return (
    <Row wrap>
      {buttonsWithPrimaryLast.map(({ name, icon, action }) => (
        <Button
          key={name}
          label={t(`documentsUi.${name}`)}
          icon={icon}
          variant={name === primaryAction ? "primary" : "secondary"}
          isDisabled={pdf === null}
          isLoading={action.isRunning}
          style={{ flexGrow: name === primaryAction ? 3 : 1 }}
          onPress={() => pdf && action.run(pdf)}
        />
      ))}
    </Row>
  );
}

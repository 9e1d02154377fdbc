import { CATALOG_COLLECTIONS } from "@layerworth/core/catalog-import/fields";
import { exportCatalog } from "@layerworth/core/spreadsheet-export/export-catalog";
import type { ExportOptions } from "@layerworth/core/spreadsheet-export/export-table";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ICON_BY_COLLECTION } from "@/components/records/collection-icons";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useRecordLists } from "@/store/stores-context";

import { CollectionCounts } from "../collection-counts";
import { TopicCard } from "../topic-card";
import { useFileShare } from "../use-file-share";

export function CatalogExportCard({ options }: { options: ExportOptions }): ReactElement {
  const { t } = useTranslation();
  const records = useRecordLists();
  const share = useFileShare(() => exportCatalog(records, options));
  const isEmpty = CATALOG_COLLECTIONS.every((name) =>
    records[name].every((record) => record.deleted),
  );

  return (
    <TopicCard
      icon={ICON_BY_COLLECTION.materials}
      title={t("spreadsheets.export.catalog")}
      description={t("data.export.catalogDescription")}
    >
      {isEmpty ? (
        <Text tone="neutral">{t("data.export.noCatalog")}</Text>
      ) : (
        <CollectionCounts collections={CATALOG_COLLECTIONS} />
      )}
      <Button
        variant="secondary"
        icon={Share}
        label={t(isEmpty ? "data.export.exportTemplate" : "data.export.exportCatalog")}
        isLoading={share.isRunning}
        onPress={share.run}
      />
    </TopicCard>
  );
}

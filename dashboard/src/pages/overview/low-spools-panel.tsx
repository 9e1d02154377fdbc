import { listSpoolLevels } from "@layerworth/core/workshop/spool-levels";
import { Disc3 } from "lucide-react";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";

import { EmptyState } from "../../components/ui/empty-state";
import { Panel } from "../../components/ui/panel";
import { SpoolRing } from "../../components/ui/spool-ring";
import { TitleBlock } from "../../components/ui/title-block";
import { StockBadge } from "../../components/workshop/stock-badge";
import { useRecords } from "../../data/workspace";
import { useFormatter } from "../../i18n/locale-provider";
import { MAX_ROW_COUNT, OverflowNote } from "./overflow-note";
import { PanelLink } from "./panel-link";

export function LowSpoolsPanel(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const records = useRecords();
  const levels = useMemo(() => listSpoolLevels(records), [records]);
  const lowLevels = levels
    .filter((level) => level.status !== "ok")
    .sort(
      (first, second) =>
        first.gramsLeft - first.queuedGrams - (second.gramsLeft - second.queuedGrams),
    );

  return (
    <Panel
      title={t("overview.lowSpools")}
      subtitle={t("overview.lowSpoolsSubtitle")}
      action={<PanelLink path="/materials">{t("shared.collection.materials")}</PanelLink>}
    >
      {lowLevels.length === 0 ? (
        <EmptyState
          icon={Disc3}
          title={t(levels.length === 0 ? "materials.emptyTitle" : "overview.lowSpoolsEmptyTitle")}
          description={t(
            levels.length === 0
              ? "materials.emptyDescription"
              : "overview.lowSpoolsEmptyDescription",
          )}
        />
      ) : (
        <ul className="divide-y">
          {lowLevels
            .slice(0, MAX_ROW_COUNT)
            .map(({ material, gramsLeft, fillFraction, status }) => (
              <li key={material.id}>
                <Link
                  to={`/materials?edit=${material.id}`}
                  className="flex h-14 items-center gap-3 px-4 -outline-offset-2! hover:bg-raised/50 active:bg-raised"
                >
                  <TitleBlock
                    leading={<SpoolRing colour={material.colour} fraction={fillFraction} />}
                    title={material.name}
                    caption={
                      <>
                        {material.type} ·{" "}
                        <span className="font-mono">{formatter.formatGrams(gramsLeft)}</span>
                      </>
                    }
                  />
                  <StockBadge status={status} />
                </Link>
              </li>
            ))}
        </ul>
      )}
      <OverflowNote rowCount={lowLevels.length} />
    </Panel>
  );
}

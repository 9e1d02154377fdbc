import {
  countLimitedRecords,
  findExcessIds,
  FREE_LIMITS,
} from "@layerworth/core/entitlements/limits";
import { filterByQuery } from "@layerworth/core/formatting/search";
import type { RecordOf } from "@layerworth/core/records/collections";
import { SPACING } from "@layerworth/core/theme/tokens";
import type { LucideIcon } from "lucide-react-native";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SearchInput } from "@/components/form/search-input";
import { CardList } from "@/components/layout/card-list";
import { Screen } from "@/components/layout/screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { usePlan } from "@/hooks/use-plan";
import { useSortedRecords } from "@/hooks/use-sorted-records";
import { useRootNavigation } from "@/navigation/routes";

import { useRecordAddition } from "./use-record-addition";
import { type CatalogCollection, FORM_BY_COLLECTION } from "./use-record-editor";

export interface RecordCardProps<T> {
  record: T;
  isLocked: boolean;
  onPress: () => void;
}

interface RecordListProps<C extends CatalogCollection> {
  collection: C;
  icon: LucideIcon;
  renderCard: (props: RecordCardProps<RecordOf<C>>) => ReactElement;
}

function getSearchText(record: RecordOf<CatalogCollection>): string {
  return "type" in record ? `${record.name} ${record.type}` : record.name;
}

export function RecordList<C extends CatalogCollection>(props: RecordListProps<C>): ReactElement {
  const collection: CatalogCollection = props.collection;
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const plan = usePlan();
  const records = useSortedRecords(props.collection);
  const addRecord = useRecordAddition(collection);
  const [query, setQuery] = useState("");
  const lockedIds = useMemo(
    () => (collection === "hardware" ? null : findExcessIds(plan, collection)),
    [plan, collection],
  );

  const addLabel = t(`workshop.${collection}.add`);
  const importLabel = t("workshop.importSpreadsheet");
  const openImport = (): void => navigation.navigate("SpreadsheetImport", { target: collection });
  const isEmpty = records.length === 0;

  function describeUsage(): string | undefined {
    if (plan.isPro || collection === "hardware") return undefined;
    const used = countLimitedRecords(plan, collection);
    const limit = FREE_LIMITS[collection];
    return t(used > limit ? "workshop.freeUsageOverLimit" : "workshop.freeUsage", { used, limit });
  }

  return (
    <Screen
      title={t(`shared.collection.${collection}`)}
      subtitle={describeUsage()}
      isScrollable={isEmpty}
      actions={
        !isEmpty && (
          <>
            <IconButton icon={FileSpreadsheet} label={importLabel} onPress={openImport} />
            <IconButton icon={Plus} label={addLabel} onPress={() => void addRecord()} />
          </>
        )
      }
    >
      {isEmpty ? (
        <EmptyState
          icon={props.icon}
          title={t(`workshop.${collection}.emptyTitle`)}
          message={t(`workshop.${collection}.emptyMessage`)}
        >
          <Button icon={Plus} label={addLabel} onPress={() => void addRecord()} />
          <Button variant="ghost" label={importLabel} onPress={openImport} />
        </EmptyState>
      ) : (
        <>
          <View style={{ paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg }}>
            <SearchInput
              label={t(`workshop.${collection}.search`)}
              value={query}
              onChange={setQuery}
            />
          </View>
          <CardList
            data={filterByQuery(records, query, getSearchText)}
            keyExtractor={(record) => record.id}
            renderItem={({ item }) =>
              props.renderCard({
                record: item,
                isLocked: lockedIds?.has(item.id) ?? false,
                onPress: () =>
                  navigation.navigate(FORM_BY_COLLECTION[collection], { recordId: item.id }),
              })
            }
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title={t("common.noMatches.title")}
                message={t("common.noMatches.message")}
              />
            }
          />
        </>
      )}
    </Screen>
  );
}

import type { RecordOf } from "@layerworth/core/records/collections";
import type { HardwareItem } from "@layerworth/core/workshop/hardware-item";
import type { Material, MaterialFields } from "@layerworth/core/workshop/material";
import type { Printer } from "@layerworth/core/workshop/printer";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { FieldLabels } from "@/components/form/field";
import { Select, type SelectOption } from "@/components/form/select";
import { Icon } from "@/components/ui/icon";
import { Swatch } from "@/components/ui/swatch";
import { useSortedRecords } from "@/hooks/use-sorted-records";
import { useFormatter } from "@/i18n/locale-provider";
import { useProfile } from "@/store/stores-context";

import { useRecordAddition } from "./use-record-addition";
import type { CatalogCollection } from "./use-record-editor";

const NO_RECORD = "none";
const NEW_RECORD = "new";
const COPIED_NAME = "copied";

type OptionContent = Omit<SelectOption<string>, "value">;

interface RecordSelectProps<T> extends FieldLabels {
  recordId: string | null;
  /** The job's copy of the name, shown for a deleted record or for a file's material type. */
  copiedName?: string;
  onChange: (record: T | undefined) => void;
}

/** Picks a record of the workshop, or adds one without leaving the form. */
function RecordSelect<C extends CatalogCollection>(
  props: RecordSelectProps<RecordOf<C>> & {
    collection: C;
    describeRecord: (record: RecordOf<C>) => OptionContent;
    emptyOption?: OptionContent;
    initialFields?: Partial<MaterialFields>;
  },
): ReactElement {
  const { collection, describeRecord, emptyOption, initialFields, ...rest } = props;
  const { recordId, copiedName, onChange, ...labels } = rest;
  const { t } = useTranslation();
  const records = useSortedRecords(collection);
  const addRecord = useRecordAddition(collection);
  const isDeleted = recordId !== null && !records.some(({ id }) => id === recordId);
  const copiedNameOption =
    recordId === null && copiedName
      ? { ...emptyOption, value: COPIED_NAME, label: copiedName }
      : null;
  const selectedValue = recordId ?? copiedNameOption?.value ?? NO_RECORD;
  const collectionName: CatalogCollection = collection;

  const options: SelectOption<string>[] = [
    ...(isDeleted ? [{ value: recordId, label: t("workshop.deleted", { name: copiedName }) }] : []),
    ...(copiedNameOption ? [copiedNameOption] : []),
    ...records.map((record) => ({ value: record.id, ...describeRecord(record) })),
    ...(emptyOption ? [{ value: NO_RECORD, ...emptyOption }] : []),
    {
      value: NEW_RECORD,
      label: t(`workshop.${collectionName}.add`),
      leading: <Icon icon={Plus} tone="primary" />,
      isAction: true,
    },
  ];

  async function selectValue(value: string): Promise<void> {
    if (value === selectedValue) return;
    if (value !== NEW_RECORD) return onChange(records.find(({ id }) => id === value));
    const record = await addRecord(initialFields);
    if (record) onChange(record);
  }

  return (
    <Select
      {...labels}
      options={options}
      value={selectedValue}
      onChange={(value) => void selectValue(value)}
    />
  );
}

export function PrinterSelect(props: RecordSelectProps<Printer>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordSelect
      {...props}
      collection="printers"
      describeRecord={({ name }) => ({ label: name })}
      emptyOption={{ label: t("workshop.printers.none") }}
    />
  );
}

interface MaterialSelectProps extends RecordSelectProps<Material> {
  /** The swatch of a line whose price is typed. */
  typedColour: string;
  initialFields?: Partial<MaterialFields>;
}

export function MaterialSelect({ typedColour, ...props }: MaterialSelectProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currency } = useProfile();
  return (
    <RecordSelect
      {...props}
      collection="materials"
      describeRecord={({ name, type, pricePerKg, colour }) => ({
        label: name,
        description: `${type} · ${formatter.formatRate(pricePerKg, currency)}/kg`,
        leading: <Swatch colour={colour} />,
      })}
      emptyOption={{
        label: t("workshop.materials.none"),
        leading: <Swatch colour={typedColour} />,
      }}
    />
  );
}

export function HardwareSelect(props: RecordSelectProps<HardwareItem>): ReactElement {
  const formatter = useFormatter();
  const { currency } = useProfile();
  return (
    <RecordSelect
      {...props}
      collection="hardware"
      describeRecord={({ name, unitCost }) => ({
        label: name,
        description: formatter.formatRate(unitCost, currency),
      })}
    />
  );
}

import type { RecordOf } from "@layerworth/core/records/collections";
import type { MaterialFields } from "@layerworth/core/workshop/material";

import { usePlanGuard } from "@/hooks/use-plan";
import { useResultRequest } from "@/navigation/screen-results";

import {
  type CatalogCollection,
  createAdditionCheck,
  FORM_BY_COLLECTION,
} from "./use-record-editor";

type AddRecord<C extends CatalogCollection> = (
  initialFields?: Partial<MaterialFields>,
) => Promise<RecordOf<C> | null>;

/** Returns a function that opens the form for a new record, or the paywall at the free limit. */
export function useRecordAddition<C extends CatalogCollection>(collection: C): AddRecord<C> {
  const guardPlan = usePlanGuard();
  const requestResult = useResultRequest();

  return async (initialFields) => {
    if (!(await guardPlan(createAdditionCheck(collection)))) return null;
    const formName: (typeof FORM_BY_COLLECTION)[CatalogCollection] = FORM_BY_COLLECTION[collection];
    return (await requestResult(formName, { initialFields })) as RecordOf<C> | null;
  };
}

import { gramsLeftSchema, materialFieldsSchema } from "@layerworth/core/workshop/material";
import {
  calculateSpoolGramsLeft,
  calculateStockedGrams,
  calculateUsedGrams,
} from "@layerworth/core/workshop/stock";
import type { z } from "zod";

import type { RecordFormDefinition } from "../../components/forms/use-record-form";

const editableFieldsSchema = materialFieldsSchema.omit({ stockedGrams: true });
const materialFormSchema = editableFieldsSchema.extend({
  gramsLeft: gramsLeftSchema,
});

export const MATERIAL_FORM: RecordFormDefinition<
  "materials",
  z.infer<typeof materialFormSchema>
> = {
  collection: "materials",
  schema: materialFormSchema,
  getValues: (material, { orders }) => ({
    ...editableFieldsSchema.parse(material),
    gramsLeft: calculateSpoolGramsLeft(material, calculateUsedGrams(orders)),
  }),
  applyChanges: (material, { gramsLeft, ...changes }, { orders }) => ({
    ...material,
    ...changes,
    stockedGrams:
      gramsLeft === undefined
        ? material.stockedGrams
        : calculateStockedGrams(material.id, gramsLeft, calculateUsedGrams(orders)),
  }),
};

import { z } from "zod";

import { amountSchema, nameSchema } from "../records/field-schemas";
import { recordMetadataSchema } from "../records/record-metadata";

export const hardwareItemFieldsSchema = z.object({ name: nameSchema, unitCost: amountSchema });

export const hardwareItemSchema = hardwareItemFieldsSchema.extend(recordMetadataSchema.shape);

export type HardwareItemFields = z.infer<typeof hardwareItemFieldsSchema>;
export type HardwareItem = z.infer<typeof hardwareItemSchema>;

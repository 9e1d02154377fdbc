import type { z } from "zod";

import { type Order, orderSchema } from "../orders/order";
import { type BusinessProfile, businessProfileSchema } from "../workshop/business-profile";
import { type HardwareItem, hardwareItemSchema } from "../workshop/hardware-item";
import { type Material, materialSchema } from "../workshop/material";
import { type Printer, printerSchema } from "../workshop/printer";
import type { RecordMetadata } from "./record-metadata";

export interface RecordByCollection {
  /** Holds at most one record, whose id is `PROFILE_ID`. */
  profile: BusinessProfile;
  printers: Printer;
  materials: Material;
  hardware: HardwareItem;
  orders: Order;
}

export type CollectionName = keyof RecordByCollection;
export type RecordOf<C extends CollectionName> = RecordByCollection[C];
export type FieldsOf<C extends CollectionName> = Omit<RecordOf<C>, keyof RecordMetadata>;

/** Every record of a workshop, tombstones included. */
export type RecordLists = { readonly [C in CollectionName]: readonly RecordOf<C>[] };

export const COLLECTION_NAMES = ["profile", "printers", "materials", "hardware", "orders"] as const;

export const RECORD_SCHEMAS: {
  [C in CollectionName]: z.ZodType<RecordOf<C>> & { shape: z.ZodRawShape };
} = {
  profile: businessProfileSchema,
  printers: printerSchema,
  materials: materialSchema,
  hardware: hardwareItemSchema,
  orders: orderSchema,
};

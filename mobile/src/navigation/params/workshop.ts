import type { HardwareItem } from "@layerworth/core/workshop/hardware-item";
import type { Material, MaterialFields } from "@layerworth/core/workshop/material";
import type { Printer } from "@layerworth/core/workshop/printer";

import type { ResultRequest } from "../screen-result-request";

/** Without `recordId`, the form adds a record. */
export type RecordFormParams = { recordId?: string } & ResultRequest;

export type WorkshopParams = {
  Printers: undefined;
  Materials: undefined;
  Hardware: undefined;
  BusinessRates: undefined;
  PrinterForm: RecordFormParams;
  MaterialForm: RecordFormParams & { initialFields?: Partial<MaterialFields> };
  HardwareForm: RecordFormParams;
};

export interface WorkshopResults {
  PrinterForm: Printer;
  MaterialForm: Material;
  HardwareForm: HardwareItem;
}

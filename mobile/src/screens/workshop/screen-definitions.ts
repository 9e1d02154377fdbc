import type { ScreenDefinition } from "@/navigation/routes";

import { BusinessRatesScreen } from "./business-rates-screen";
import { HardwareFormScreen } from "./hardware-form-screen";
import { HardwareScreen } from "./hardware-screen";
import { MaterialFormScreen } from "./material-form-screen";
import { MaterialsScreen } from "./materials-screen";
import { PrinterFormScreen } from "./printer-form-screen";
import { PrintersScreen } from "./printers-screen";

export const WORKSHOP_SCREENS: ScreenDefinition[] = [
  { name: "Printers", component: PrintersScreen },
  { name: "Materials", component: MaterialsScreen },
  { name: "Hardware", component: HardwareScreen },
  { name: "BusinessRates", component: BusinessRatesScreen, isModal: true },
  { name: "PrinterForm", component: PrinterFormScreen, isModal: true },
  { name: "MaterialForm", component: MaterialFormScreen, isModal: true },
  { name: "HardwareForm", component: HardwareFormScreen, isModal: true },
];

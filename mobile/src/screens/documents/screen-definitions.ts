import type { ScreenDefinition } from "@/navigation/routes";

import { BusinessProfileScreen } from "./business-profile-screen";
import { JobSheetScreen } from "./job-sheet-screen";
import { PaymentQrScreen } from "./payment-qr-screen";
import { QuotePreviewScreen } from "./quote-preview-screen";

export const DOCUMENT_SCREENS: ScreenDefinition[] = [
  { name: "QuotePreview", component: QuotePreviewScreen },
  { name: "JobSheet", component: JobSheetScreen },
  { name: "PaymentQr", component: PaymentQrScreen, isModal: true },
  { name: "BusinessProfile", component: BusinessProfileScreen, isModal: true },
];

import type { Job } from "@layerworth/core/orders/job";
import type { QuoteInput } from "@layerworth/core/pricing/calculate-quote";
import type { PricingSettings } from "@layerworth/core/pricing/pricing-settings";

import type { FileReference } from "@/services/services";

import type { ResultRequest } from "../screen-result-request";

export type CalculatorParams = {
  /** Edits one job of an order at the order's own rates. Without `job`, it adds one. */
  JobForm: { job?: Job; pricingSettings: PricingSettings } & ResultRequest;
  /** Returns `job` with the file's values in it. */
  FileImport: { file: FileReference; job: Job } & ResultRequest;
  QuickResult: { input: QuoteInput };
};

export interface CalculatorResults {
  JobForm: Job;
  FileImport: Job;
}

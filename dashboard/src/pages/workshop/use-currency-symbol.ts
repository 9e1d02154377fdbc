import { getProfile } from "@layerworth/core/workshop/business-profile";

import { useRecords } from "../../data/workspace";
import { useFormatter } from "../../i18n/locale-provider";

export function useCurrencySymbol(): string {
  return useFormatter().getCurrencySymbol(getProfile(useRecords()).currency);
}

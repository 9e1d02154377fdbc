import { useFormatter } from "@/i18n/locale-provider";
import { useProfile } from "@/store/stores-context";

/** Returns the sign of the workshop's currency, for the unit of an amount field. */
export function useCurrencySymbol(): string {
  return useFormatter().getCurrencySymbol(useProfile().currency);
}

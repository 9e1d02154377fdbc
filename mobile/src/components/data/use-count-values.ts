import { useFormatter } from "@/i18n/locale-provider";

/** `count` selects a text's plural form, and `number` is the figure that the text shows. */
export function useCountValues(): (count: number) => { count: number; number: string } {
  const formatter = useFormatter();
  return (count) => ({ count, number: formatter.formatNumber(count) });
}

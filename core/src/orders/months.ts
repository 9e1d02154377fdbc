import dayjs from "dayjs";

const MONTH_FORMAT = "YYYY-MM";

/** Returns the YYYY-MM month of `time` in the device's time zone. */
export function getLocalMonth(time: Date | string): string {
  return dayjs(time).format(MONTH_FORMAT);
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs(month).add(monthCount, "month").format(MONTH_FORMAT);
}

/** Returns the UTC timestamp at which `month` starts in the device's time zone. */
export function getMonthStart(month: string): string {
  return dayjs(month).toISOString();
}

export function countMonthsBetween(startMonth: string, endMonth: string): number {
  const [start, end] = [dayjs(startMonth), dayjs(endMonth)];
  return (end.year() - start.year()) * 12 + end.month() - start.month();
}

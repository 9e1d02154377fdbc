import dayjs from "dayjs";

const DATE_FORMAT = "YYYY-MM-DD";

/** Returns the YYYY-MM-DD day of `time` in the device's time zone. */
export function getLocalDate(time: Date | string): string {
  return dayjs(time).format(DATE_FORMAT);
}

/** Returns local midnight of a YYYY-MM-DD day, or of the first day of a YYYY-MM month. */
export function parseLocalDate(date: string): Date {
  return dayjs(date).toDate();
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, "day").format(DATE_FORMAT);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return Math.round(dayjs(endDate).diff(startDate, "day", true));
}

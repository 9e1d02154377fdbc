import { excludeDeleted } from "../records/record-metadata";
import type { Printer } from "../workshop/printer";
import { calculateTotalMinutes } from "./job-usage";
import type { Order } from "./order";
import { isOrderQueued } from "./order-status";

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

export interface MachineLoad {
  queuedHours: number;
  printerCount: number;
  /** Days of work with every printer running, or null without a printer. */
  days: number | null;
}

export interface PrinterQueue {
  /** Null collects the jobs that have no printer, or whose printer was deleted. */
  printer: Printer | null;
  hours: number;
  jobCount: number;
}

export function calculateMachineLoad(
  orders: readonly Order[],
  printers: readonly Printer[],
): MachineLoad {
  let queuedMinutes = 0;
  for (const order of orders.filter(isOrderQueued)) {
    for (const job of order.jobs) queuedMinutes += calculateTotalMinutes(job);
  }
  const queuedHours = queuedMinutes / MINUTES_PER_HOUR;
  const printerCount = excludeDeleted(printers).length;
  const days = printerCount === 0 ? null : queuedHours / (printerCount * HOURS_PER_DAY);
  return { queuedHours, printerCount, days };
}

/** Returns every live printer, busiest first, and then the unassigned jobs if there are any. */
export function calculatePrinterQueues(
  orders: readonly Order[],
  printers: readonly Printer[],
): PrinterQueue[] {
  const queues = excludeDeleted(printers).map((printer) => ({ printer, minutes: 0, jobCount: 0 }));
  const queueById = new Map(queues.map((queue) => [queue.printer.id, queue]));
  const unassigned = { printer: null, minutes: 0, jobCount: 0 };
  for (const order of orders.filter(isOrderQueued)) {
    for (const job of order.jobs) {
      const queue = (job.printerId !== null && queueById.get(job.printerId)) || unassigned;
      queue.minutes += calculateTotalMinutes(job);
      queue.jobCount += 1;
    }
  }
  queues.sort((first, second) => second.minutes - first.minutes);
  return (unassigned.jobCount > 0 ? [...queues, unassigned] : queues).map(
    ({ printer, minutes, jobCount }) => ({ printer, hours: minutes / MINUTES_PER_HOUR, jobCount }),
  );
}

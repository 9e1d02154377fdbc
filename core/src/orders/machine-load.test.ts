import { buildJob, buildOrder, buildPrinter, NOW } from "../../test/builders";
import { calculateMachineLoad, calculatePrinterQueues } from "./machine-load";

function buildQueuedOrder(hours: number, printerId: string | null = null) {
  return buildOrder({ status: "queue", jobs: [buildJob({ printMinutes: hours * 60, printerId })] });
}

describe("calculateMachineLoad", () => {
  it("divides the queued hours of every plate and job by 24 hours a printer", () => {
    const jobs = [buildJob({ printMinutes: 600, plates: 6 }), buildJob({ printMinutes: 720 })];
    const orders = [buildOrder({ status: "queue", jobs })];

    expect(calculateMachineLoad(orders, [buildPrinter(), buildPrinter()])).toEqual({
      queuedHours: 72,
      printerCount: 2,
      days: 1.5,
    });
  });

  it("leaves out open, done, declined and deleted orders", () => {
    const orders = [
      buildOrder({ status: "open" }),
      buildOrder({ status: "done" }),
      buildOrder({ status: "queue", declinedAt: NOW.toISOString() }),
      buildOrder({ status: "queue", deleted: true }),
    ];

    expect(calculateMachineLoad(orders, [buildPrinter()]).days).toBe(0);
  });

  it("has no days when the only printer is deleted", () => {
    const printers = [buildPrinter({ deleted: true })];

    expect(calculateMachineLoad([buildQueuedOrder(5)], printers).days).toBeNull();
  });
});

describe("calculatePrinterQueues", () => {
  it("lists every printer, busiest first", () => {
    const [idlePrinter, busyPrinter] = [buildPrinter(), buildPrinter()];
    const orders = [buildQueuedOrder(2, busyPrinter.id), buildQueuedOrder(3, busyPrinter.id)];

    expect(calculatePrinterQueues(orders, [idlePrinter, busyPrinter])).toEqual([
      { printer: busyPrinter, hours: 5, jobCount: 2 },
      { printer: idlePrinter, hours: 0, jobCount: 0 },
    ]);
  });

  it("collects the jobs whose printer is missing or deleted", () => {
    const deletedPrinter = buildPrinter({ deleted: true });
    const orders = [buildQueuedOrder(2), buildQueuedOrder(3, deletedPrinter.id)];

    expect(calculatePrinterQueues(orders, [deletedPrinter])).toEqual([
      { printer: null, hours: 5, jobCount: 2 },
    ]);
  });
});

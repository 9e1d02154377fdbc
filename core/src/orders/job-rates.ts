import type { RecordLists } from "../records/collections";
import type { RecordMetadata } from "../records/record-metadata";
import type { Material } from "../workshop/material";
import type { Printer } from "../workshop/printer";
import type { Job, JobPrinter, MaterialLine } from "./job";

export type Catalog = Pick<RecordLists, "printers" | "materials" | "hardware">;

function findLiveRecord<T extends RecordMetadata>(
  records: readonly T[],
  id: string | null,
): T | undefined {
  return records.find((record) => record.id === id && !record.deleted);
}

export function copyPrinterRates(printer: Printer): JobPrinter {
  return {
    name: printer.name,
    purchasePrice: printer.purchasePrice,
    lifeHours: printer.lifeHours,
    powerW: printer.powerW,
    nozzleCost: printer.nozzleCost,
    nozzleLifeHours: printer.nozzleLifeHours,
    maintPerHour: printer.maintPerHour,
    purgeGramsPerChange: printer.purgeGramsPerChange,
  };
}

export function copyMaterialRates(
  material: Material,
): Pick<MaterialLine, "materialId" | "name" | "colour" | "pricePerKg"> {
  const { id, name, colour, pricePerKg } = material;
  return { materialId: id, name, colour, pricePerKg };
}

/** Replaces the job's copies with today's rates. The copy of a deleted record stays as it is. */
export function applyCurrentRates(job: Job, catalog: Catalog): Job {
  const printer = findLiveRecord(catalog.printers, job.printerId);
  return {
    ...job,
    printer: printer ? copyPrinterRates(printer) : job.printer,
    materialLines: job.materialLines.map((line) => {
      const material = findLiveRecord(catalog.materials, line.materialId);
      return material ? { ...line, ...copyMaterialRates(material) } : line;
    }),
    hardwareLines: job.hardwareLines.map((line) => {
      const item = findLiveRecord(catalog.hardware, line.itemId);
      return item ? { ...line, name: item.name, unitCost: item.unitCost } : line;
    }),
  };
}

import { listSpoolLevels, type SpoolLevel } from "@layerworth/core/workshop/spool-levels";
import { useMemo } from "react";

import { useAllRecords } from "@/store/stores-context";

export function useSpoolLevels(): SpoolLevel[] {
  const materials = useAllRecords("materials");
  const orders = useAllRecords("orders");
  return useMemo(() => listSpoolLevels({ materials, orders }), [materials, orders]);
}

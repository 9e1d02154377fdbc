import { getLocalDate } from "@layerworth/core/formatting/dates";
import { useSyncExternalStore } from "react";

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, CHECK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns the local YYYY-MM-DD date, and follows it on a page that stays open overnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(new Date()));
}

import { getLocalDate } from "@layerworth/core/formatting/dates";
import { useState } from "react";

import { useServices } from "@/services/services-context";

import { useForegroundEffect } from "./use-foreground-effect";

/** Returns today as YYYY-MM-DD. It moves on when the app returns to the foreground. */
export function useToday(): string {
  const { getCurrentTime } = useServices();
  const [today, setToday] = useState(() => getLocalDate(getCurrentTime()));
  useForegroundEffect(() => setToday(getLocalDate(getCurrentTime())));
  return today;
}

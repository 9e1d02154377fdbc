import { useEffect, useState } from "react";

import { useServices } from "@/services/services-context";

const MS_PER_SECOND = 1000;

/** Reads the clock on each tick, because timers pause while the owner is in their mail app. */
export function useCountdown(durationSeconds: number): {
  remainingSeconds: number;
  restart: () => void;
} {
  const { getCurrentTime } = useServices();
  const [startTime, setStartTime] = useState(getCurrentTime);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const interval = setInterval(() => {
      const elapsedMs = getCurrentTime().getTime() - startTime.getTime();
      setRemainingSeconds(Math.max(0, durationSeconds - Math.round(elapsedMs / MS_PER_SECOND)));
    }, MS_PER_SECOND);
    return () => clearInterval(interval);
  }, [durationSeconds, getCurrentTime, startTime]);

  function restart(): void {
    setStartTime(getCurrentTime());
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restart };
}

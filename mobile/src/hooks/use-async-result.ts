import { useCallback, useEffect, useState } from "react";

type Load<T> = () => Promise<T>;
type SettledResult<T> = { status: "ready"; value: T } | { status: "failed" };

export type AsyncResult<T> = SettledResult<T> | { status: "loading" };

/**
 * Runs `load` whenever its identity changes, and waits while it is null. The result of an earlier
 * `load` is never returned, so an outdated document cannot be shown or shared.
 */
export function useAsyncResult<T>(load: Load<T> | null): [AsyncResult<T>, reload: () => void] {
  const [attempt, setAttempt] = useState(0);
  const [settled, setSettled] = useState<{
    load: Load<T>;
    attempt: number;
    result: SettledResult<T>;
  }>();

  useEffect(() => {
    if (load === null) return;
    let isCurrent = true;
    const settle = (result: SettledResult<T>): void => {
      if (isCurrent) setSettled({ load, attempt, result });
    };
    load().then(
      (value) => settle({ status: "ready", value }),
      (error: unknown) => {
        console.warn(error);
        settle({ status: "failed" });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attempt]);

  const reload = useCallback(() => setAttempt((count) => count + 1), []);
  const isSettled = settled?.load === load && settled.attempt === attempt;
  return [isSettled ? settled.result : { status: "loading" }, reload];
}

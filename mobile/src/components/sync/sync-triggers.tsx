export function SyncTriggers(): null {
  return null;
}

export function SyncAccountActions(): null {
  return null;
}

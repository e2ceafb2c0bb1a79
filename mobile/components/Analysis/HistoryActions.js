export function HistoryActions() {
  return null;
}

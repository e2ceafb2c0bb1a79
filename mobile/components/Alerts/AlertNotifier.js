export function AlertNotifier() {
  return null;
}

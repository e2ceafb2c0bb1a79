export function VerdictChip() {
  return null;
}

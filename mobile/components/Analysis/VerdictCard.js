export function VerdictCard() {
  return null;
}

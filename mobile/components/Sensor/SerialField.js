export function SerialField() {
  return null;
}

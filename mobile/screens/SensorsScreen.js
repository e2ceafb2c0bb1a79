export function SensorsScreen() {
  return null;
}

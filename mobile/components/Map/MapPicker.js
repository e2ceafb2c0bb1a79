export function MapPicker() {
  return null;
}

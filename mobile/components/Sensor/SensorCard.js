export function SensorCard() {
  return null;
}

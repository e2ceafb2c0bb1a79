export function GaugeAlerts() {
  return null;
}

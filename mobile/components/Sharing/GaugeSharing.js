export function GaugeSharing() {
  return null;
}

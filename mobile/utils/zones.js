const deviceZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

const OFFSETS = Array.from({ length: 27 }, (unused, index) => index - 12)
  .filter(Boolean)
  .map((hours) => `UTC${hours > 0 ? '+' : ''}${hours}`);

/** The options of a time zone field, with the `likely` ones first. `fixed` adds offsets that have no summer time. */
export function zoneOptions(likely, { fixed = false } = {}) {
  const note = (zone) => (zone === deviceZone() ? 'This device' : OFFSETS.includes(zone) ? 'No summer time' : null);
  const zones = [
    ...likely,
    deviceZone(),
    'UTC',
    ...(fixed ? OFFSETS : []),
    ...(Intl.supportedValuesOf?.('timeZone') ?? []),
  ];
  return [...new Set(zones)].filter(Boolean).map((zone) => ({ value: zone, label: zone, note: note(zone) }));
}

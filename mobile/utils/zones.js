import { siteZone } from '../../domain/sites.js';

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

// In degrees. The look-up is coarse near a border, and a phone has no list of all zones to correct it from.
const STEPS = [0, -1, 1];

/** The zone at a position and then those around it, or none if it is no position. */
export function zonesAround({ lat, lng }) {
  if (typeof lat !== 'number' || typeof lng !== 'number') return [];
  return STEPS.flatMap((north) => STEPS.map((east) => ({ lat: lat + north, lng: lng + east })))
    .filter((near) => Math.abs(near.lat) <= 90 && Math.abs(near.lng) <= 180)
    .map(siteZone);
}

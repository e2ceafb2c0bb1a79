import { ENTITIES } from './entities.js';

/** Raise it in any release that lets a client write something new, and add the one before to the list below. */
export const PROTOCOL = 2;

// All that a server of each earlier protocol stores. It answers "applied" to any other field, and drops it.
const STORED_BY = {
  1: {
    site: 'name lat lng address',
    zone: 'siteId name',
    gauge: `siteId type kind model label unit zoneId baseLengthMm alphaPerC refTempC indoor lat lng status
      baseline.value baseline.takenAt
      replacements.at replacements.closingId replacements.openingId replacements.closing replacements.opening`,
    reading: 'gaugeId value takenAt tempC tempOrigin humidityPct humidityOrigin comment source confidence approval',
    threshold: 'gaugeId series op value recipients enabled resetMargin',
    reply: 'readingId text',
    photo: 'readingId takenAt',
    alert: 'acknowledgedBy',
  },
};

/** Where a field holds something: `pin.x` and `pin.y` for `{x, y}`, and nowhere for null or an empty list. */
function filledPaths(path, value) {
  if (value == null) return [];
  if (Array.isArray(value)) return value.flatMap((item) => filledPaths(path, item));
  if (typeof value !== 'object') return [path];
  return Object.entries(value).flatMap(([key, inner]) => filledPaths(`${path}.${key}`, inner));
}

/** Whether a server at this protocol would lose part of a change. A default that it drops comes back with its upgrade. */
export function needsNewerServer({ entity, fields }, protocol) {
  if (protocol >= PROTOCOL) return false;
  const stored = STORED_BY[protocol][entity]?.split(/\s+/);
  if (!stored) return true;
  const { schema, redundant } = ENTITIES[entity];
  return Object.entries(fields)
    .filter(([name, value]) => value !== schema.defaults[name] && !redundant?.[name]?.(fields))
    .some(([name, value]) => filledPaths(name, value).some((path) => !stored.includes(path)));
}

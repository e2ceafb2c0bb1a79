import { badInput } from '../../errors.js';

// A cursor holds the server's epoch and, per site, the caller's role and a place in each of the feed's two lanes.

const PLACE = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.([a-z]+)\.(\d{1,15})\.(\d{1,15})$/;

/** Maps each site to `{role, lanes}`. A cursor from before a restore means nothing now, and gives an empty map. */
export function readCursor(cursor, epoch) {
  if (!cursor) return new Map();
  const [cursorEpoch, ...entries] = cursor.split('~');
  const matches = entries.map((entry) => PLACE.exec(entry));
  if (!/^[0-9a-f-]{36}$/.test(cursorEpoch) || matches.includes(null)) {
    throw badInput('The cursor is not one that this server gave. Send null to start again.');
  }
  if (cursorEpoch !== epoch) return new Map();
  return new Map(matches.map(([, siteId, role, first, second]) => [siteId, { role, lanes: [+first, +second] }]));
}

export const writeCursor = (sites, epoch) =>
  [epoch, ...sites.map(({ siteId, role, lanes }) => `${siteId}.${role}.${lanes[0]}.${lanes[1]}`)].join('~');

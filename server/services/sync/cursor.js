import { randomBytes } from 'node:crypto';
import { distinct } from '../../../domain/collections.js';
import { baseOfUser, basesOfUser, cursorBases } from '../../data/cursorBases.js';
import { feedHeadsOf } from '../../data/members.js';
import { badInput } from '../../errors.js';
import { holdUser } from '../access.js';
import { hashSecret } from '../secrets.js';
import { transact } from '../transaction.js';

// A cursor holds the server's epoch and a position for each site, `{siteId, role, lanes}`: the caller's role there, and
// how far it has read each lane of the feed.
//
//   protocol 1   <epoch>~<site>.owner.40.38~<site>.member.7.7
//   later        <epoch>~2:<base>~17.owner.41.41
//
// With 200 sites the first is 10 kB. So the second may name a base, a list of positions that the server keeps, and holds
// only the positions that differ from it, each by its index in that list.
//
// A sync that finds nothing new adds `#<seal>`, a digest of the heads of all the user's sites. While the seal holds,
// there is still nothing new, and the sites need not be gone through.

const POSITION = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}|\d{1,9})\.([a-z]+)\.(\d{1,15})\.(\d{1,15})$/;
const CURSOR = /^([0-9a-f-]{36})(?:~(\d{1,4}):([\w-]*))?(?:~(.+))?$/;

const SEAL_LENGTH = 11;
const LONGEST_DIFFERENCE = 160;
// A reply can be lost, so a device may still be at one of its earlier bases.
const BASES_PER_DEVICE = 3;
const BASES_PER_USER = 100;

const NO_BASE = { id: '', positions: [] };

export const unsealed = (cursor) => cursor.split('#')[0];

/** The cursor with the seal that it would have if it were up to date now. Ask before reading the feed. */
export async function sealed(db, { userId, protocol, epoch }, cursor) {
  const state = [unsealed(cursor), userId, protocol, epoch, await feedHeadsOf(db, userId)];
  return `${unsealed(cursor)}#${hashSecret(state.join()).slice(0, SEAL_LENGTH)}`;
}

export function saveBase(app, base, idInUse) {
  return transact(app, async (transaction) => {
    const { db, now } = transaction;
    await holdUser(transaction, base.userId);
    const older = (await basesOfUser(db, base.userId)).filter(({ id }) => id !== idInUse);
    const ofDevice = older.filter(({ deviceId }) => deviceId === base.deviceId);
    const unwanted = [...ofDevice.slice(BASES_PER_DEVICE - 1), ...older.slice(BASES_PER_USER - 1)];
    await cursorBases.deleteWhere(db, 'id', distinct(unwanted, 'id'));
    await cursorBases.insert(db, [{ ...base, createdAt: now }]);
  });
}

/**
 * Gives `positions`, by site, and their `base`. A cursor from before a restore has none. Nor has one whose base is no
 * longer kept, which is `forgotten`. A client that has changed protocol starts each site again, since it may have
 * passed over what it did not understand.
 */
export async function readCursor(db, { userId, protocol, epoch }, cursor) {
  const none = { positions: new Map(), base: NO_BASE };
  if (!cursor) return none;
  const [, itsEpoch, itsProtocol = 1, baseId, rest] = CURSOR.exec(unsealed(cursor)) ?? [];
  const entries = rest?.split('~').map((entry) => POSITION.exec(entry)) ?? [];
  if (!itsEpoch || entries.includes(null)) {
    throw badInput('The cursor is not one that this server gave. Send null to start again.');
  }
  if (itsEpoch !== epoch) return none;
  const base = baseId ? await baseOfUser(db, userId, baseId) : NO_BASE;
  if (!base) return { ...none, forgotten: true };

  const positions = new Map(base.positions.map((position) => [position.siteId, position]));
  for (const [, site, role, first, second] of entries) {
    const siteId = base.positions[site]?.siteId ?? site;
    positions.set(siteId, { siteId, role, lanes: [+first, +second] });
  }
  if (+itsProtocol !== protocol) {
    for (const [siteId, position] of positions) positions.set(siteId, { ...position, lanes: [0, 0] });
  }
  return { positions, base };
}

const isSame = (a, b) => a.role === b.role && a.lanes[0] === b.lanes[0] && a.lanes[1] === b.lanes[1];

/** The end of a cursor, or null if a site of the base is missing, which no cursor can say. */
function differenceFrom(base, positions) {
  const indexes = new Map(base.positions.map(({ siteId }, index) => [siteId, index]));
  let text = '';
  for (const position of positions) {
    const { siteId, role, lanes } = position;
    const index = indexes.get(siteId);
    if (indexes.delete(siteId) && isSame(base.positions[index], position)) continue;
    text += `~${index ?? siteId}.${role}.${lanes[0]}.${lanes[1]}`;
  }
  return indexes.size > 0 ? null : text;
}

/** `base` is that of the request's cursor. */
export async function writeCursor(app, { userId, deviceId, protocol, epoch }, base, positions) {
  if (protocol === 1) return epoch + differenceFrom(NO_BASE, positions);
  for (const known of [base, NO_BASE]) {
    const difference = differenceFrom(known, positions);
    if (difference?.length <= LONGEST_DIFFERENCE) return `${epoch}~${protocol}:${known.id}${difference}`;
  }
  const id = randomBytes(12).toString('base64url');
  await saveBase(app, { id, userId, deviceId, positions }, base.id);
  return `${epoch}~${protocol}:${id}`;
}

import { distinct, indexById } from '../../../domain/collections.js';
import { compensate } from '../../../domain/compensation.js';
import { movementOf } from '../../../domain/movement.js';
import { toIso } from '../../../domain/time.js';
import { UNDER_A_GAUGE } from '../../data/feedTables.js';
import { gauges } from '../../data/gauges.js';
import { undeliverableAmong } from '../../data/undeliverable.js';
import { users } from '../../data/users.js';
import { presentLink } from '../linkAddress.js';

const storedReading = (gauge, reading) => ({
  entity: 'reading',
  id: reading.id,
  siteId: gauge.siteId,
  gaugeId: gauge.id,
  value: reading.source === 'erased' ? null : reading.value,
  asRead: reading.asRead ?? null,
  takenAt: toIso(reading.takenAt),
  tempC: reading.tempC ?? null,
  tempOrigin: reading.tempOrigin ?? null,
  humidityPct: reading.humidityPct ?? null,
  humidityOrigin: reading.humidityOrigin ?? null,
  source: reading.source,
  approval: reading.approval,
  confidence: reading.confidence ?? null,
  comment: reading.comment ?? null,
  visitId: reading.visitId ?? null,
  authorId: reading.authorId ?? null,
  guestName: reading.guestName ?? null,
  edited: Boolean(reading.edited),
  commentShared: reading.source === 'guest' ? Boolean(reading.commentShared) : null,
});

export function presentReading(gauge, reading) {
  const record = storedReading(gauge, reading);
  record.compensatedValue = compensate(gauge, reading);
  record.movement = movementOf(gauge, reading);
  return record;
}

const tombstone = ({ entity }, { id, siteId, gaugeId, readingId }) => ({
  entity,
  id,
  deleted: true,
  siteId,
  gaugeId,
  readingId,
});

async function presentRules({ db }, rows, table) {
  const refused = await undeliverableAmong(
    db,
    rows.flatMap(({ recipients }) => recipients),
  );
  return (rule) => ({ ...table.toWire(rule), undeliverable: rule.recipients.filter((email) => refused.has(email)) });
}

// For entities whose record is more than their row: `(app, rows)` gives the function that presents one.
const PRESENTERS = {
  gauge: () => (gauge) =>
    Object.assign(gauges.toWire(gauge), { latest: gauge.latest && presentReading(gauge, gauge.latest) }),
  threshold: presentRules,
  trigger: presentRules,
  link: (app) => (link) => presentLink(app, link),
  async member({ db }, rows, table) {
    const people = indexById(await users.byIds(db, distinct(rows, 'userId')));
    const refused = await undeliverableAmong(db, distinct([...people.values()], 'email'));
    return (member) => {
      const { displayName = null, email = null } = people.get(member.userId) ?? {};
      return { ...table.toWire(member), displayName, email, undeliverable: refused.has(email) };
    };
  },
};

/** Rows of one feed table as the records that clients get. What is under a deleted gauge is left out. */
export async function presentRows(app, table, rows, { gaugesAtHand, derived }) {
  let shown = rows;
  let present = (await PRESENTERS[table.entity]?.(app, rows, table)) ?? table.toWire;
  if (UNDER_A_GAUGE.has(table.entity)) {
    const missing = distinct(rows, 'gaugeId').filter((id) => !gaugesAtHand.has(id));
    const parents = indexById([...gaugesAtHand.values(), ...(await gauges.byIds(app.db, missing))]);
    shown = rows.filter(({ gaugeId }) => parents.get(gaugeId)?.deletedAt === null);
    const presentOne = derived ? presentReading : storedReading;
    if (table.entity === 'reading') present = (reading) => presentOne(parents.get(reading.gaugeId), reading);
  }
  return shown.map((row) => (row.deletedAt === null ? present(row) : tombstone(table, row)));
}

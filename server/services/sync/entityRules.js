import { randomUUID } from 'node:crypto';
import { members } from '../../data/members.js';
import { conflict, invalidFields } from '../../errors.js';
import { readingRules } from './readingRules.js';

const liveGaugesOf = (draft, siteId) =>
  draft.all('gauge').filter((gauge) => gauge.siteId === siteId && gauge.deletedAt === null);

/** A gauge put in a zone that a colleague has since deleted is kept, with no zone. */
function settledZoneId(draft, siteId, zoneId) {
  if (!zoneId) return null;
  const zone = draft.get('zone', zoneId);
  if (zone?.siteId !== siteId) throw invalidFields({ zoneId: 'Not a zone of this site' });
  return zone.deletedAt === null ? zoneId : null;
}

/**
 * What is particular to each entity in a sync.
 * - `parent`: the entity that a new one is created under.
 * - `create(draft, row, change, parent)` completes a new row. Without it, a client cannot create one.
 * - `edit(draft, current, fields, actor)` may give the `values` to merge, and `derive(row, won)` to run afterwards.
 * - `remove(draft, current, change)` runs before a deletion.
 */
export const ENTITY_RULES = {
  site: {
    create(draft, site) {
      site.ownerId = draft.userId;
      draft.roles.set(site.id, 'owner');
      const owner = { id: randomUUID(), siteId: site.id, userId: draft.userId, role: 'owner', createdAt: draft.now };
      draft.put('member', members.build(owner));
    },
    remove(draft, site) {
      if (liveGaugesOf(draft, site.id).length > 0) throw conflict('This site still has gauges. Delete them first.');
    },
  },
  zone: {
    parent: 'site',
    create() {},
    remove(draft, zone) {
      for (const gauge of liveGaugesOf(draft, zone.siteId)) {
        if (gauge.zoneId === zone.id) draft.put('gauge', { ...gauge, zoneId: null });
      }
    },
  },
  gauge: {
    parent: 'site',
    create(draft, gauge) {
      gauge.zoneId = settledZoneId(draft, gauge.siteId, gauge.zoneId);
      Object.assign(gauge, { readingCount: 0, pendingCount: 0, denseCount: 0 });
    },
    edit: (draft, current, fields) => ({
      values: 'zoneId' in fields ? { ...fields, zoneId: settledZoneId(draft, current.siteId, fields.zoneId) } : fields,
      derive(gauge, won) {
        // A baseline that the owner chose no longer follows the first reading.
        if ('baseline' in won) gauge.baselineReadingId = null;
      },
    }),
  },
  reading: readingRules,
  reply: {
    parent: 'reading',
    forbidden: 'You can change only your own replies',
    create(draft, reply, change, reading) {
      Object.assign(reply, { gaugeId: reading.gaugeId, authorId: draft.userId, createdAt: change.at });
      // A sensor's or imported reading joins the feed with its first reply.
      if (reading.seq === null) draft.put('reading', { ...reading });
    },
  },
  photo: { forbidden: 'You can delete only your own photos' },
  threshold: { parent: 'gauge', create() {} },
  alert: {
    forbidden: 'An alert can be acknowledged, but not deleted',
    edit(draft, current, { acknowledgedBy }) {
      if (acknowledgedBy && acknowledgedBy !== draft.userId)
        throw invalidFields({ acknowledgedBy: 'Must be your own id' });
      // The first to acknowledge stays on the record.
      return { values: acknowledgedBy && !current.acknowledgedBy ? { acknowledgedBy } : {} };
    },
  },
};

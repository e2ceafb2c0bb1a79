import { randomUUID } from 'node:crypto';
import { toIso } from '../../../domain/time.js';
import { members } from '../../data/members.js';
import { conflict, invalidFields } from '../../errors.js';
import { gaugeRules } from './gaugeRules.js';
import { readingRules } from './readingRules.js';

/**
 * What a sync does for an entity beyond what its entry declares. A plain one needs nothing here.
 * - `create(batch, row, change, parent)` completes a new row.
 * - `edit(batch, current, fields, actor, change)` may give the `values` to merge, and `derive(row, won)` to run afterwards.
 * - `remove(batch, current, change)` runs before a deletion.
 */
export const ENTITY_RULES = {
  site: {
    create(batch, site) {
      site.ownerId = batch.userId;
      batch.roles.set(site.id, 'owner');
      const owner = { id: randomUUID(), siteId: site.id, userId: batch.userId, role: 'owner', createdAt: batch.now };
      batch.put('member', members.build(owner));
    },
    edit: (batch, current, { organisationId, ...values }) => ({ values }),
    remove(batch, site) {
      const hasGauges = batch.all('gauge').some((gauge) => gauge.siteId === site.id && gauge.deletedAt === null);
      if (hasGauges) throw conflict('This site still has gauges. Delete them first.');
    },
  },
  gauge: gaugeRules,
  reading: readingRules,
  reply: {
    create(batch, reply, change, reading) {
      reply.createdAt = change.at;
      // A sensor's or imported reading joins the feed with its first reply.
      if (reading.seq === null) batch.put('reading', { ...reading });
    },
  },
  alert: {
    edit(batch, current, { acknowledgedBy, note }, actor, change) {
      if (acknowledgedBy && acknowledgedBy !== batch.userId)
        throw invalidFields({ acknowledgedBy: 'Must be your own id' });
      // The first to acknowledge stays on the record, and the note is theirs.
      const first = current.acknowledgedBy ?? acknowledgedBy;
      if (first !== batch.userId) {
        if (!note) return { values: {} };
        throw conflict(
          first
            ? 'A colleague acknowledged this alert first, so your note was not added'
            : 'A note needs an acknowledgement',
        );
      }
      const acknowledgement = current.acknowledgedBy ? {} : { acknowledgedBy, acknowledgedAt: toIso(change.at) };
      return { values: { ...acknowledgement, ...(note !== undefined && { note }) } };
    },
  },
};

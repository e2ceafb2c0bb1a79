import { randomUUID } from 'node:crypto';
import { toMs } from '../../../domain/time.js';
import { gauges } from '../../data/gauges.js';
import { links } from '../../data/links.js';
import { invalidFields, notFound } from '../../errors.js';
import { newSecret } from '../secrets.js';
import { writeAs } from '../access.js';
import { presentLink } from '../linkAddress.js';

export function createLink(app, userId, site, { kind, gaugeId = null, note, expiresAt = null }) {
  return writeAs(app, { userId, siteId: site.id, needed: 'owner' }, async (transaction) => {
    if (expiresAt && toMs(expiresAt) <= transaction.now) throw invalidFields({ expiresAt: 'Must be in the future' });
    const gauge = gaugeId && (await gauges.byId(transaction.db, gaugeId));
    if (gaugeId && (gauge?.siteId !== site.id || gauge.deletedAt !== null)) throw notFound('gauge');
    if (gauge?.status === 'archived') throw invalidFields({ gaugeId: 'This gauge is archived' });
    const link = links.build({
      id: randomUUID(),
      siteId: site.id,
      kind,
      gaugeId,
      token: newSecret(),
      note: note || null,
      expiresAt: toMs(expiresAt),
      paused: false,
      createdAt: transaction.now,
    });
    await transaction.insert(links, [link]);
    return presentLink(app, link);
  });
}

function changeLink(app, userId, { id, siteId }, change) {
  return writeAs(app, { userId, siteId, needed: 'owner' }, async (transaction) => {
    const link = await links.byId(transaction.db, id);
    const changed = { ...link, ...change(link, transaction.now) };
    await transaction.save(links, [changed]);
    return presentLink(app, changed);
  });
}

export const revokeLink = (app, userId, link) =>
  changeLink(app, userId, link, ({ revokedAt }, now) => ({ revokedAt: revokedAt ?? now }));

/** Puts back to work a link that a restore of the server paused. */
export const confirmLink = (app, userId, link) => changeLink(app, userId, link, () => ({ paused: false }));

/** Gives a link a new address, for when the wrong person knows the old one. */
export const replaceLink = (app, userId, link) => changeLink(app, userId, link, () => ({ token: newSecret() }));

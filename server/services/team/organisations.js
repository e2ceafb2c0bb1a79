import { randomUUID } from 'node:crypto';
import { distinct } from '../../../domain/collections.js';
import { updateMatching } from '../../data/anyTable.js';
import { invites } from '../../data/invites.js';
import { organisations, postsOf, staff, staffOf } from '../../data/organisations.js';
import { undeliverableAmong } from '../../data/undeliverable.js';
import { holdUser, requireOrganisation } from '../access.js';
import { decodePhoto } from '../photos/normalise.js';
import { noteEvents } from '../siteEvents.js';
import { transact } from '../transaction.js';
import { lockSitesOf, passSites } from './organisationSites.js';
import { addToStaff, writeOrganisation } from './staff.js';

// Sharp at 50 mm wide on paper.
const LOGO_SIZE = { width: 600, height: 200 };

export function createOrganisation(app, userId, { id = randomUUID(), name }) {
  return transact(app, async (transaction) => {
    const { db, now } = transaction;
    await holdUser(transaction, userId);
    // A repeat after a lost reply finds it made.
    if (!(await organisations.byId(db, id))) {
      await organisations.insert(db, [organisations.build({ id, name, createdAt: now })]);
      await addToStaff(transaction, { organisationId: id, userId, role: 'admin' });
    }
    return organisations.toWire((await requireOrganisation(db, userId, id, 'owner')).record);
  });
}

export async function listOrganisations({ db }, userId) {
  const posts = (await postsOf(db, userId)).filter(({ paused }) => !paused);
  return { organisations: posts.map(({ organisationId: id, name, role }) => ({ id, name, role })) };
}

export async function describeOrganisation({ db }, organisation) {
  const people = await staffOf(db, organisation.id);
  const refused = await undeliverableAmong(db, distinct(people, 'email'));
  return {
    ...organisations.toWire(organisation),
    members: people.map(({ userId, displayName, email, role, paused }) => ({
      userId,
      displayName,
      email,
      role,
      paused,
      undeliverable: refused.has(email),
    })),
  };
}

/** `fields` may hold `name` and `logo`. */
export function changeOrganisation(app, userId, { id: organisationId }, fields) {
  return writeOrganisation(app, { userId, organisationId }, async (transaction, organisation) => {
    const changed = { ...organisation, ...fields };
    await organisations.upsert(transaction.db, [changed]);
    return organisations.toWire(changed);
  });
}

export async function setLogo(app, userId, organisation, { file }) {
  // On white, as it is on paper, so that dark lettering stays legible on a dark page.
  const png = await decodePhoto(app, file, (source) =>
    source
      .flatten({ background: 'white' })
      .resize({ ...LOGO_SIZE, fit: 'inside', withoutEnlargement: true })
      .png({ palette: true })
      .toBuffer(),
  );
  return changeOrganisation(app, userId, organisation, { logo: `data:image/png;base64,${png.toString('base64')}` });
}

/** No record is lost: the sites and integrations become the closing admin's own, and the rest of the staff leave. */
export function closeOrganisation(app, userId, { id: organisationId }) {
  return writeOrganisation(app, { userId, organisationId }, async (transaction) => {
    const rows = await lockSitesOf(transaction, organisationId);
    await passSites(transaction, rows, null, userId);
    await noteEvents(
      transaction,
      rows.map(({ id }) => ({ siteId: id, action: 'moved-out', doneBy: userId })),
    );
    for (const table of [staff, invites]) await table.deleteWhere(transaction.db, 'organisationId', [organisationId]);
    await updateMatching(transaction.db, 'integrations', { organisationId }, { organisationId: null, ownerId: userId });
    await organisations.deleteWhere(transaction.db, 'id', [organisationId]);
    return {};
  });
}

import { randomUUID } from 'node:crypto';
import { distinct } from '../../../domain/collections.js';
import { INVITE_DAYS } from '../../../domain/links.js';
import { atLeast, mayOwn, siteRoleOf } from '../../../domain/roles.js';
import { DAY, HOUR, toIso } from '../../../domain/time.js';
import { deleteOlderThan } from '../../data/anyTable.js';
import { inviteByHash, invites, openInvites } from '../../data/invites.js';
import { membership } from '../../data/members.js';
import { lockOrganisations, organisations, staffMember } from '../../data/organisations.js';
import { sites } from '../../data/sites.js';
import { undeliverableAmong } from '../../data/undeliverable.js';
import { users } from '../../data/users.js';
import { gone, notFound } from '../../errors.js';
import { holdUser, organisationRole, rolesBySite, writeAs } from '../access.js';
import { spendMail } from '../mail/allowance.js';
import { oneLine } from '../oneLine.js';
import { hashSecret, newSecret } from '../secrets.js';
import { spend } from '../throttle.js';
import { transact } from '../transaction.js';
import { grantRoles } from './memberships.js';
import { addToStaff, writeOrganisation } from './staff.js';

// An invitation has one `target`: `{siteId}` or `{organisationId}`.

// Counted apart from sign-in mail, so that invitations cannot use up someone's magic links.
const MAILS_TO_ONE_ADDRESS = { what: 'invitations to this address', max: 20, windowMs: HOUR };

/** Past the limits the invitation is still made, and its link has to be passed on by hand. */
async function mayMail(app, userId, email) {
  if ((await spend(app, MAILS_TO_ONE_ADDRESS, email)).refusedUntil) return false;
  return !(await spendMail(app, await users.byId(app.db, userId), email)).refusedUntil;
}

const invitationMail = ({ to, url, noun, name, sender }) => ({
  to,
  subject: `You are invited to ${noun === 'site' ? 'a site' : 'an organisation'} on Hairline`,
  text: [
    `${oneLine(sender.displayName)} (${sender.email})\ninvites you to this ${noun} on Hairline:`,
    oneLine(name),
    'Open this link and press the button to join.\nYou can make a free account there.',
    url,
    `It works once, for ${INVITE_DAYS} days.\nIf you do not know the sender, ignore this mail.`,
  ].join('\n\n'),
});

/** `write(task)` runs the task in a transaction, if the user may still invite to the target. */
async function invite(app, userId, { target, noun, name, write }, { email = null, role = 'member' }) {
  const token = newSecret();
  const url = `${app.config.publicUrl}/app/invite#token=${token}`;
  const mailed = Boolean(email) && (await mayMail(app, userId, email));
  return write(async (transaction) => {
    const { db, now } = transaction;
    const row = invites.build({
      ...target,
      id: randomUUID(),
      role,
      tokenHash: hashSecret(token),
      email,
      createdBy: userId,
      createdAt: now,
      expiresAt: now + INVITE_DAYS * DAY,
    });
    await invites.insert(db, [row]);
    const sender = await users.byId(db, userId);
    if (mailed) transaction.schedule('mail', invitationMail({ to: email, url, noun, name, sender }));
    return { ...invites.toWire(row), token, url, mailed };
  });
}

export function createInvite(app, userId, { id: siteId, name }, given) {
  const write = (task) => writeAs(app, { userId, siteId, needed: 'owner' }, task);
  return invite(app, userId, { target: { siteId }, noun: 'site', name, write }, given);
}

export function inviteToStaff(app, userId, { id: organisationId, name }, given) {
  const write = (task) => writeOrganisation(app, { userId, organisationId }, task);
  return invite(app, userId, { target: { organisationId }, noun: 'organisation', name, write }, given);
}

export async function listInvites({ db, now }, target) {
  const rows = await openInvites(db, target, now());
  const refused = await undeliverableAmong(db, distinct(rows, 'email'));
  return { invites: rows.map((invite) => ({ ...invites.toWire(invite), undeliverable: refused.has(invite.email) })) };
}

export function withdrawInvite(app, target, id) {
  return transact(app, async ({ db }) => {
    if ((await openInvites(db, { ...target, id }, 0)).length === 0) throw notFound('invitation');
    await invites.deleteWhere(db, 'id', [id]);
    return {};
  });
}

/** Gives `{invitation}`, with its `site` or its `organisation`. */
export async function requireInvite(db, token, now) {
  const invitation = await inviteByHash(db, hashSecret(token));
  const { siteId, organisationId } = invitation?.expiresAt > now ? invitation : {};
  if (organisationId) return { invitation, organisation: await organisations.byId(db, organisationId) };
  const site = siteId && (await sites.byId(db, siteId));
  if (site?.deletedAt !== null) throw gone('This invitation was used, withdrawn or is out of date. Ask for a new one.');
  return { invitation, site };
}

/** What the holder of an invitation may know before accepting. Consumes nothing. */
export async function describeInvite({ db, now }, token) {
  const { invitation, site, organisation } = await requireInvite(db, token, now());
  const target = site
    ? { siteId: site.id, siteName: site.name }
    : { organisationId: organisation.id, organisationName: organisation.name };
  const sender = await users.byId(db, invitation.createdBy);
  return { ...target, role: invitation.role, ownerName: sender.displayName, expiresAt: toIso(invitation.expiresAt) };
}

// For each kind of target: how to lock it, the user's present role on it, and how to admit them.
const WAYS_IN = {
  site: {
    lock: (transaction, { siteId }) => transaction.lockSites([siteId]),
    roleOf: async (db, userId, { siteId }) => (await rolesBySite(db, userId, [siteId])).get(siteId),
    async admit(transaction, userId, { siteId, role, createdBy }) {
      const former = await membership(transaction.db, siteId, userId);
      // The staff list alone gives staff their role.
      if (former?.staff && former.deletedAt === null) return;
      await grantRoles(transaction, [{ siteId, userId, role, former }], createdBy);
    },
  },
  organisation: {
    lock: (transaction, { organisationId }) => lockOrganisations(transaction.db, [organisationId]),
    roleOf: (db, userId, { organisationId }) => organisationRole(db, userId, organisationId),
    async admit(transaction, userId, { organisationId, role, createdBy }) {
      const former = await staffMember(transaction.db, organisationId, userId);
      await addToStaff(transaction, { organisationId, userId, role, former }, createdBy);
    },
  },
};

/** Gives the target. An invitation never lowers a role that the user already has. */
export function acceptInvite(app, userId, token) {
  return transact(app, async (transaction) => {
    const { db, now } = transaction;
    await holdUser(transaction, userId);
    const { invitation, site, organisation } = await requireInvite(db, token, now);
    const { lock, roleOf, admit } = site ? WAYS_IN.site : WAYS_IN.organisation;
    await lock(transaction, invitation);
    // Someone else may have used it while this waited for the lock.
    await requireInvite(db, token, now);

    const held = await roleOf(db, userId, invitation);
    // An owner or admin who tries their own link does not use it up.
    if (!mayOwn(held)) await invites.deleteWhere(db, 'id', [invitation.id]);
    if (!atLeast(held, siteRoleOf(invitation.role))) await admit(transaction, userId, invitation);
    return site ? { siteId: site.id } : { organisationId: organisation.id };
  });
}

export const forgetExpiredInvites = ({ db, now }) => deleteOlderThan(db, invites.name, 'expiresAt', now());

import { randomUUID } from 'node:crypto';
import { INVITE_DAYS } from '../../../domain/links.js';
import { DAY, HOUR } from '../../../domain/time.js';
import { deleteOlderThan } from '../../data/anyTable.js';
import { inviteByHash, invites, openInvites } from '../../data/invites.js';
import { members, membership } from '../../data/members.js';
import { sites } from '../../data/sites.js';
import { users } from '../../data/users.js';
import { gone, notFound, Refusal } from '../../errors.js';
import { holdUser, writeAs } from '../access.js';
import { oneLine } from '../oneLine.js';
import { noteEvent } from '../siteEvents.js';
import { hashSecret, newSecret } from '../secrets.js';
import { throttle } from '../throttle.js';
import { transact } from '../transaction.js';

// Counted apart from sign-in mail, so that invitations cannot use up someone's magic links.
const MAILS_FROM_ONE_USER = { what: 'invitations mailed', max: 200, windowMs: HOUR };
const MAILS_TO_ONE_ADDRESS = { what: 'invitations to this address', max: 20, windowMs: HOUR };

/** Past the limits the invitation is still made, and its link has to be passed on by hand. */
async function mayMail(app, userId, email) {
  try {
    await throttle(app, MAILS_FROM_ONE_USER, userId);
    await throttle(app, MAILS_TO_ONE_ADDRESS, email);
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

const invitationMail = ({ to, url, site, sender }) => ({
  to,
  subject: 'You are invited to a site on Hairline',
  text: [
    `${oneLine(sender.displayName)} (${sender.email})\ninvites you to this site on Hairline:`,
    oneLine(site.name),
    'Open this link and press the button to join.\nYou can make a free account there.',
    url,
    `It works once, for ${INVITE_DAYS} days.\nIf you do not know the sender, ignore this mail.`,
  ].join('\n\n'),
});

export async function createInvite(app, userId, site, { email, role = 'member' }) {
  const token = newSecret();
  const url = `${app.config.publicUrl}/app/invite#token=${token}`;
  const mailed = Boolean(email) && (await mayMail(app, userId, email));
  return writeAs(app, { userId, siteId: site.id, needed: 'owner' }, async (transaction) => {
    const invite = invites.build({
      id: randomUUID(),
      siteId: site.id,
      role,
      tokenHash: hashSecret(token),
      email: email ?? null,
      createdBy: userId,
      createdAt: transaction.now,
      expiresAt: transaction.now + INVITE_DAYS * DAY,
    });
    await invites.insert(transaction.db, [invite]);
    if (mailed)
      transaction.schedule(
        'mail',
        invitationMail({ to: email, url, site, sender: await users.byId(transaction.db, userId) }),
      );
    return { ...invites.toWire(invite), token, url, mailed };
  });
}

export const listInvites = async (app, site) => ({
  invites: (await openInvites(app.db, site.id, app.now())).map(invites.toWire),
});

export function withdrawInvite(app, userId, site, inviteId) {
  return writeAs(app, { userId, siteId: site.id, needed: 'owner' }, async (transaction) => {
    if ((await invites.byId(transaction.db, inviteId))?.siteId !== site.id) throw notFound('invitation');
    await invites.deleteWhere(transaction.db, 'id', [inviteId]);
    return {};
  });
}

/** Ends the invitations that would let a user back in: those sent to them, and those that they made as owner. */
export async function withdrawInvitesOf(transaction, siteId, user) {
  const open = await openInvites(transaction.db, siteId, transaction.now);
  const ids = open.filter(({ email, createdBy }) => email === user.email || createdBy === user.id).map(({ id }) => id);
  await invites.deleteWhere(transaction.db, 'id', ids);
}

async function requireInvite(db, token, now) {
  const invite = await inviteByHash(db, hashSecret(token));
  const site = invite?.expiresAt > now && (await sites.byId(db, invite.siteId));
  if (site?.deletedAt !== null) throw gone('This invitation was used, withdrawn or is out of date. Ask for a new one.');
  return { invite, site };
}

/** What the holder of an invitation may know before accepting. Consumes nothing. */
export async function describeInvite({ db, now }, token) {
  const { invite, site } = await requireInvite(db, token, now());
  const owner = await users.byId(db, invite.createdBy);
  const { siteId, expiresAt } = invites.toWire(invite);
  return { siteId, siteName: site.name, ownerName: owner.displayName, expiresAt };
}

export function acceptInvite(app, userId, token) {
  return transact(app, async (transaction) => {
    const user = await holdUser(transaction, userId);
    const { site } = await requireInvite(transaction.db, token, transaction.now);
    await transaction.lockSites([site.id]);
    // Someone else may have used it while this waited for the lock.
    const { invite } = await requireInvite(transaction.db, token, transaction.now);
    const known = await membership(transaction.db, site.id, userId);
    // An owner who tries their own link does not use it up.
    if (known?.role === 'owner') return { siteId: site.id };

    await invites.deleteWhere(transaction.db, 'id', [invite.id]);
    if (known?.deletedAt !== null || known.paused) {
      const row = {
        id: known?.id ?? randomUUID(),
        siteId: site.id,
        userId,
        role: invite.role,
        createdAt: transaction.now,
      };
      await transaction.save(members, [members.build(row)]);
      await noteEvent(transaction, { siteId: site.id, action: 'joined', doneBy: user.id });
    }
    return { siteId: site.id };
  });
}

export const forgetExpiredInvites = ({ db, now }) => deleteOlderThan(db, invites.name, 'expiresAt', now());

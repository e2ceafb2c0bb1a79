import { acceptInvite, createInvite } from '../../../server/services/team/invites.js';
import { removeMember } from '../../../server/services/team/members.js';

// The server's own services, called directly because they must work while every session has ended.

export async function join({ app }, site, user) {
  const { token } = await createInvite(app, site.ownerId, site, {});
  await acceptInvite(app, user.id, token);
}

export const leave = ({ app }, site, user) => removeMember(app, site.ownerId, site, user.id);

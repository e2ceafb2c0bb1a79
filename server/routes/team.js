import { z } from 'zod';
import { secretToken } from '../../domain/schemas/accounts.js';
import { id } from '../../domain/schemas/fields.js';
import { inviteSchema, memberRoleSchema } from '../../domain/schemas/sharing.js';
import { anyone, memberOf, ownerOf, signedIn } from '../http/access.js';
import { acceptInvite, createInvite, describeInvite, listInvites, withdrawInvite } from '../services/team/invites.js';
import { confirmMember, handOver, listPeople, removeMember, setMemberRole } from '../services/team/members.js';

const byToken = z.object({ token: secretToken });
const byInvite = z.object({ id, inviteId: id });
const byUser = z.object({ id, userId: id });

export function register(http, app) {
  const forOwner = (summary, schema) => ({ config: ownerOf('site'), schema: { summary, ...schema } });
  const forMember = (summary, schema) => ({ config: memberOf('site'), schema: { summary, ...schema } });

  http.post('/sites/:id/invites', forOwner('Invite someone, by mail or by a link', { body: inviteSchema }), (request) =>
    createInvite(app, request.userId, request.record, request.body),
  );
  http.get('/sites/:id/invites', forOwner('The open invitations'), ({ record }) =>
    listInvites(app, { siteId: record.id }),
  );
  http.delete('/sites/:id/invites/:inviteId', forOwner('Withdraw an invitation', { params: byInvite }), (request) =>
    withdrawInvite(app, { siteId: request.record.id }, request.params.inviteId),
  );
  http.get(
    '/invites/:token',
    { config: anyone, schema: { summary: 'What an invitation is for; consumes nothing', params: byToken } },
    ({ params }) => describeInvite(app, params.token),
  );
  http.post(
    '/invites/:token/accept',
    { config: signedIn, schema: { summary: 'Join a site or an organisation; works once', params: byToken } },
    ({ userId, params }) => acceptInvite(app, userId, params.token),
  );

  http.get('/sites/:id/people', forMember('The names of present and former members'), ({ record }) =>
    listPeople(app, record),
  );
  http.patch(
    '/sites/:id/members/:userId',
    forOwner("Change a member's role", { params: byUser, body: memberRoleSchema }),
    ({ userId, record, params, body }) => setMemberRole(app, userId, record, params.userId, body),
  );
  http.delete(
    '/sites/:id/members/:userId',
    forMember('Leave a site or, as its owner, remove a member', { params: byUser }),
    ({ userId, record, params }) => removeMember(app, userId, record, params.userId),
  );
  http.post(
    '/sites/:id/members/:userId/confirm',
    forOwner('Confirm a member whom a restore paused', { params: byUser }),
    ({ userId, record, params }) => confirmMember(app, userId, record, params.userId),
  );
  http.put(
    '/sites/:id/owner',
    forOwner('Hand the site over to a member', { body: z.object({ userId: id }) }),
    ({ userId, record, body }) => handOver(app, userId, record, body.userId),
  );
}

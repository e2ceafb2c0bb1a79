import { z } from 'zod';
import { MAX_PHOTO_BYTES } from '../../domain/limits.js';
import { id } from '../../domain/schemas/fields.js';
import * as schemas from '../../domain/schemas/organisations.js';
import { engineerOf, memberOf, ownerOf, signedIn } from '../http/access.js';
import { readUpload } from '../http/upload.js';
import { inviteToStaff, listInvites, withdrawInvite } from '../services/team/invites.js';
import {
  changeOrganisation,
  closeOrganisation,
  createOrganisation,
  describeOrganisation,
  listOrganisations,
  setLogo,
} from '../services/team/organisations.js';
import { moveSites } from '../services/team/organisationSites.js';
import { confirmStaffMember, removeStaffMember, setStaffRole } from '../services/team/staff.js';

const byUser = z.object({ id, userId: id });
const byInvite = z.object({ id, inviteId: id });
const successor = z.object({ assignTo: id.optional().describe('Who takes over their sites; an admin by default') });
const destination = z.object({ organisationId: id.nullable().describe("Null makes it the caller's own site") });

const guarded = (config) => (summary, schema) => ({ config, schema: { summary, ...schema } });
const forAnyUser = guarded(signedIn);
const forStaff = guarded(memberOf('organisation'));
const forEngineers = guarded(engineerOf('organisation'));
const forAdmins = guarded(ownerOf('organisation'));
const forSiteOwners = guarded(ownerOf('site'));

export function register(http, app) {
  const one = '/organisations/:id';

  http.get('/organisations', forAnyUser("The caller's organisations, with their role in each"), ({ userId }) =>
    listOrganisations(app, userId),
  );
  http.post(
    '/organisations',
    forAnyUser('Make an organisation, with the caller as its admin', { body: schemas.newOrganisationSchema }),
    ({ userId, body }) => createOrganisation(app, userId, body),
  );
  http.get(one, forStaff('Its name, logo and staff'), ({ record }) => describeOrganisation(app, record));
  http.patch(one, forAdmins('Rename it', { body: schemas.organisationSchema }), ({ userId, record, body }) =>
    changeOrganisation(app, userId, record, body),
  );
  http.delete(one, forAdmins("Close it; its sites become the caller's own"), ({ userId, record }) =>
    closeOrganisation(app, userId, record),
  );

  http.post(
    `${one}/logo`,
    forAdmins('Set the logo of its links and reports', { upload: { fields: z.object({}), file: 'file' } }),
    async (request) =>
      setLogo(app, request.userId, request.record, await readUpload(request, { maxBytes: MAX_PHOTO_BYTES })),
  );
  http.delete(`${one}/logo`, forAdmins('Remove the logo'), ({ userId, record }) =>
    changeOrganisation(app, userId, record, { logo: null }),
  );

  http.post(
    `${one}/sites`,
    forEngineers('Move sites that the caller owns into it', { body: schemas.siteMoveSchema }),
    ({ userId, record, body }) => moveSites(app, userId, body.siteIds, record.id),
  );
  http.put(
    '/sites/:id/organisation',
    forSiteOwners('Move a site into an organisation, or out of one', { body: destination }),
    ({ userId, record, body }) => moveSites(app, userId, [record.id], body.organisationId),
  );

  http.post(
    `${one}/invites`,
    forAdmins('Invite a colleague to all its sites', { body: schemas.staffInviteSchema }),
    ({ userId, record, body }) => inviteToStaff(app, userId, record, body),
  );
  http.get(`${one}/invites`, forAdmins('The open invitations'), ({ record }) =>
    listInvites(app, { organisationId: record.id }),
  );
  http.delete(`${one}/invites/:inviteId`, forAdmins('Withdraw an invitation', { params: byInvite }), (request) =>
    withdrawInvite(app, { organisationId: request.record.id }, request.params.inviteId),
  );

  http.patch(
    `${one}/members/:userId`,
    forAdmins("Change a colleague's role", { params: byUser, body: schemas.staffRoleSchema }),
    ({ userId, record, params, body }) => setStaffRole(app, userId, record, params.userId, body),
  );
  http.delete(
    `${one}/members/:userId`,
    forStaff('Leave it or, as an admin, remove a colleague', { params: byUser, querystring: successor }),
    ({ userId, record, params, query }) => removeStaffMember(app, userId, record, params.userId, query),
  );
  http.post(
    `${one}/members/:userId/confirm`,
    forAdmins('Confirm a colleague whom a restore paused', { params: byUser }),
    ({ userId, record, params }) => confirmStaffMember(app, userId, record, params.userId),
  );
}

import { z } from 'zod';
import { STAFF_ROLES } from '../roles.js';
import { email, id, oneOf, requiredText } from './fields.js';

export const MAX_SITES_PER_MOVE = 1000;

export const organisationSchema = z.object({ name: requiredText(120) });

export const newOrganisationSchema = organisationSchema.extend({
  id: id.optional().describe('Makes the call safe to repeat'),
});

export const staffRoleSchema = z.object({ role: oneOf(STAFF_ROLES) });

/** Without an address, the invitation is only a link to copy. */
export const staffInviteSchema = z.object({ email: email.nullish(), role: oneOf(STAFF_ROLES).default('member') });

export const siteMoveSchema = z.object({ siteIds: z.array(id).min(1, 'Choose a site').max(MAX_SITES_PER_MOVE) });

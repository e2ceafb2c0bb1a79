import { z } from 'zod';
import { OUTSIDER_ROLES } from '../roles.js';
import { email, id, oneOf, text, time } from './fields.js';

/** Without an address, the invitation is only a link to copy. */
export const inviteSchema = z.object({ email: email.nullish(), role: oneOf(OUTSIDER_ROLES).default('member') });

export const memberRoleSchema = z.object({ role: oneOf(OUTSIDER_ROLES) });

export const linkSchema = z
  .object({
    kind: oneOf(['view', 'contribute']),
    gaugeId: id.nullish(),
    note: text(80).trim().nullish(),
    expiresAt: time.nullish(),
  })
  .refine(({ kind, gaugeId }) => kind !== 'contribute' || gaugeId, { path: ['gaugeId'], error: 'Choose a gauge' })
  .refine(({ kind, gaugeId }) => kind !== 'view' || !gaugeId, {
    path: ['gaugeId'],
    error: 'A view link shows the whole site',
  });

export const MAX_GUEST_NAME_LENGTH = 80;
export const guestName = text(MAX_GUEST_NAME_LENGTH).trim();

export const MAX_SEARCH_LENGTH = 100;
export const searchText = text(MAX_SEARCH_LENGTH).trim();

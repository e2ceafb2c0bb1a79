import { z } from 'zod';
import { flag, id, oneOf, requiredText, time } from '../schemas/fields.js';
import { WRITABLE_ENTITIES } from './entities.js';

export const MAX_PAGE_SIZE = 5000;

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

export const changeSchema = z.object({
  id,
  entity: oneOf(WRITABLE_ENTITIES),
  recordId: id,
  at: time,
  fields: z.custom(isObject, 'Must be an object').optional(),
  deleted: flag.optional(),
  group: id.optional().describe('Neighbouring changes with one group are all applied, or all refused'),
});

export const REFUSED_WITH_GROUP = 'refused_with_group';

/** Changes in their order, in lists that stand or fall together. One with no `group` is alone in its list. */
export function inGroups(changes) {
  const groups = [];
  for (const change of changes) {
    if (change.group && change.group === groups.at(-1)?.[0].group) groups.at(-1).push(change);
    else groups.push([change]);
  }
  return groups;
}

/** Changes are checked one by one later, so that a bad one does not refuse the others. */
export const syncRequestSchema = z.object({
  protocol: z
    .int('Must be a whole number')
    .min(1, 'Must be 1 or more')
    .default(1)
    .describe('From 2, a reading does not come again when only its compensated value or movement changes'),
  limit: z
    .int('Must be a whole number')
    .min(0, 'Cannot be negative')
    .default(MAX_PAGE_SIZE)
    .describe(`The most records wanted, up to ${MAX_PAGE_SIZE}`),
  compact: flag.default(false).describe('Gives `tables` in place of `records`, and readings without derived values'),
  deviceId: requiredText(100),
  sentAt: time.optional(),
  cursor: z.string('Must be a cursor from an earlier reply').nullish(),
  epoch: z.string('Must be the epoch from an earlier reply').nullish(),
  changes: z
    .array(
      z.custom((change) => typeof change?.id === 'string', 'Each change needs an id'),
      'Must be a list',
    )
    .default([]),
});

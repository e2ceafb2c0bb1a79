import { z } from 'zod';
import { flag, id, oneOf, requiredText, time } from '../schemas/fields.js';
import { WRITABLE_ENTITIES } from './entities.js';

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

export const changeSchema = z.object({
  id,
  entity: oneOf(WRITABLE_ENTITIES),
  recordId: id,
  at: time,
  fields: z.custom(isObject, 'Must be an object').optional(),
  deleted: flag.optional(),
});

/** Changes are checked one by one later, so that a bad one does not refuse the others. */
export const syncRequestSchema = z.object({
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

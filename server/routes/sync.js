import { MAX_CHANGES_PER_SYNC } from '../../domain/limits.js';
import { changeSchema, syncRequestSchema } from '../../domain/sync/protocol.js';
import { tooLarge } from '../errors.js';
import { signedIn } from '../http/access.js';
import { createSynchroniser } from '../services/sync/synchronise.js';

// Room for a full sync in which every change carries the longest comment.
const BODY_LIMIT = 16 * 1024 * 1024;

async function refuseTooMany({ body }) {
  if (body?.changes?.length > MAX_CHANGES_PER_SYNC) throw tooLarge(`At most ${MAX_CHANGES_PER_SYNC} changes a sync`);
}

export function register(http, app) {
  const synchronise = createSynchroniser(app);
  const schema = {
    summary: 'Send changes, and receive the records changed since a cursor',
    body: syncRequestSchema,
    describes: syncRequestSchema.extend({ changes: changeSchema.array() }),
  };
  const options = { config: signedIn, schema, bodyLimit: BODY_LIMIT, preValidation: refuseTooMany };
  http.post('/sync', options, (request, reply) => {
    reply.type('application/json');
    return synchronise(request.userId, request.body);
  });
}

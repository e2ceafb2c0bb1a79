import { id } from '../../domain/schemas/fields.js';
import { notFound } from '../errors.js';
import { requireRecord } from '../services/access.js';
import { authenticate } from '../services/accounts/sessions.js';

// Every route names one of these as its `config`. It is checked before the body is read.

/** Open to all, or guarded by a secret of its own: a link's token, a sensor's key. */
export const anyone = { access: { signedIn: false } };
/** Sets `request.session` and `request.userId`. */
export const signedIn = { access: { signedIn: true } };
/** For a route whose `:id` names a record. Also sets `request.record` and `request.role`. */
export const memberOf = (entity) => ({ access: { signedIn: true, entity, role: 'member' } });
export const engineerOf = (entity) => ({ access: { signedIn: true, entity, role: 'engineer' } });
export const ownerOf = (entity) => ({ access: { signedIn: true, entity, role: 'owner' } });

export const bearerToken = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

export function enforceAccess(http, app) {
  for (const name of ['session', 'userId', 'record', 'role']) http.decorateRequest(name, null);

  http.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${method} ${url} does not say who may call it`);
    if (method !== 'HEAD') http.routeTable.push({ method, url, access: config.access });
  });

  http.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { access } = request.routeOptions.config;
    if (!access.signedIn) return;
    request.session = await authenticate(app, bearerToken(request));
    request.userId = request.session.userId;
    if (!access.entity) return;
    const { data: recordId } = id.safeParse(request.params.id);
    if (!recordId) throw notFound(access.entity);
    Object.assign(request, await requireRecord(app.db, request.userId, access.entity, recordId, access.role));
  });
}

import { linkSchema } from '../../domain/schemas/sharing.js';
import { ownerOf } from '../http/access.js';
import { confirmLink, createLink, replaceLink, revokeLink } from '../services/links/manage.js';

export function register(http, app) {
  http.post(
    '/sites/:id/links',
    { config: ownerOf('site'), schema: { summary: 'Make a view or contribution link', body: linkSchema } },
    ({ userId, record, body }) => createLink(app, userId, record, body),
  );
  http.delete('/links/:id', { config: ownerOf('link'), schema: { summary: 'Revoke a link' } }, ({ userId, record }) =>
    revokeLink(app, userId, record),
  );
  http.post(
    '/links/:id/replace',
    { config: ownerOf('link'), schema: { summary: 'Give a link a new address; the old one stops working' } },
    ({ userId, record }) => replaceLink(app, userId, record),
  );
  http.post(
    '/links/:id/confirm',
    { config: ownerOf('link'), schema: { summary: 'Confirm a link that a restore paused' } },
    ({ userId, record }) => confirmLink(app, userId, record),
  );
}

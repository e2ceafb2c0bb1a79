import { randomUUID } from 'node:crypto';
import { SAMPLE_SITE } from '../../domain/fixtures/samples.js';
import { succeeds } from './sharing.js';

/** Signs someone up and lets them in by an invitation to `path`, which is a site's or an organisation's. */
export async function invited(server, host, path, { role, ...account } = {}) {
  const person = await server.signUp(account);
  const { token } = await succeeds(host.post(`${path}/invites`, { role }));
  await succeeds(person.post(`/invites/${token}/accept`));
  return person;
}

/** A new organisation with its `admin` and `siteIds`. `hire(role, account)` adds a colleague. */
export async function foundPractice(server, { sites = 1, name = 'Lintel & Sill', account } = {}) {
  const admin = await server.signUp(account);
  const { id } = await succeeds(admin.post('/organisations', { name }));
  const path = `/organisations/${id}`;
  const siteIds = Array.from({ length: sites }, () => randomUUID());
  const siteAt = (siteId, index) =>
    admin.change('site', siteId, { ...SAMPLE_SITE, name: `Site ${index + 1}`, organisationId: id });
  await admin.sync(siteIds.map(siteAt));
  return { id, path, admin, siteIds, hire: (role, fields) => invited(server, admin, path, { role, ...fields }) };
}

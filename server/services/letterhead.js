import { organisations } from '../data/organisations.js';

/** The `{name, logo}` that heads a site's links and reports, or null for a person's site. `logo` is a PNG's `data:` address, or null. */
export async function letterheadOf(db, { organisationId }) {
  const organisation = organisationId && (await organisations.byId(db, organisationId));
  return organisation ? { name: organisation.name, logo: organisation.logo } : null;
}

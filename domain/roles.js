// A person's role on a site comes from their membership of it, and from nothing else. Each role can do all that the
// ones before it can. A site may have several owners.

export const ROLES = ['member', 'engineer', 'owner'];

/** False for someone with no role. */
export const atLeast = (role, needed) => ROLES.includes(needed) && ROLES.indexOf(role) >= ROLES.indexOf(needed);

/** Gauges, sensors, rules, plans, the diary, imports, approvals and reports. */
export const mayManage = (role) => atLeast(role, 'engineer');

/** People, links, and deleting the site. */
export const mayOwn = (role) => atLeast(role, 'owner');

/** What to tell someone whose role is below the one needed. */
export const ONLY_FOR = {
  engineer: "Only the site's owner or an engineer can do this",
  owner: "Only the site's owner can do this",
};

/** The roles in an organisation. Its staff are members of every one of its sites. */
export const STAFF_ROLES = ['member', 'engineer', 'admin'];

/** The roles that can be given on one site alone. */
export const OUTSIDER_ROLES = ['member', 'engineer'];

export const siteRoleOf = (staffRole) => (staffRole === 'admin' ? 'owner' : staffRole);

export const higherRole = (a, b) => (atLeast(a, b) ? a : (b ?? a));

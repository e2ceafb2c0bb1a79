import { useMemo } from 'react';
import { ROLES } from '../../../domain/roles.js';
import { useRecords } from '../Sync/useRecords.js';
import { useServer } from '../Sync/useServer.js';
import { useServerQuery } from '../Sync/useServerQuery.js';
import { useInvites } from './useInvites.js';

const highestFirst = (a, b) =>
  ROLES.indexOf(b.role) - ROLES.indexOf(a.role) || (a.displayName ?? '').localeCompare(b.displayName ?? '');

/** A site's members and, for its owners, the open invitations. Changing either needs a connection. */
export function useTeam(site) {
  const { call } = useServer();
  const path = `/sites/${site.id}`;
  const records = useRecords('member', { siteId: site.id });
  const members = useMemo(() => [...records].sort(highestFirst), [records]);
  // A site that the server has not seen yet has no member records.
  const onServer = members.length > 0;
  const { organisationId } = site;
  const { data } = useServerQuery(onServer && organisationId ? `${path}/people` : null, { refreshKey: organisationId });

  return {
    members,
    organisationName: data?.organisationName,
    invites: useInvites(onServer && site.mayOwn ? path : null, members.length),
    setRole: (userId, role) => call('PATCH', `${path}/members/${userId}`, { role }),
    remove: (userId) => call('DELETE', `${path}/members/${userId}`),
    confirm: (userId) => call('POST', `${path}/members/${userId}/confirm`),
    handOver: (userId) => call('PUT', `${path}/owner`, { userId }),
    takeOut: () => call('PUT', `${path}/organisation`, { organisationId: null }),
  };
}

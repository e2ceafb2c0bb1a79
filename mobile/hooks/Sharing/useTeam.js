import { useMemo } from 'react';
import { useRecords } from '../Sync/useRecords.js';
import { useServer } from '../Sync/useServer.js';
import { useServerQuery } from '../Sync/useServerQuery.js';

const ownerFirst = (a, b) =>
  (b.role === 'owner') - (a.role === 'owner') || (a.displayName ?? '').localeCompare(b.displayName ?? '');

/** A site's members and, for its owner, the open invitations. Changing either needs a connection. */
export function useTeam(site) {
  const { call } = useServer();
  const path = `/sites/${site.id}`;
  const records = useRecords('member', { siteId: site.id });
  const members = useMemo(() => [...records].sort(ownerFirst), [records]);
  // A site that the server has not seen yet has no member records.
  const listsInvites = site.mayOwn && members.length > 0;
  const { data, refresh } = useServerQuery(listsInvites ? `${path}/invites` : null, { refreshKey: members.length });

  return {
    members,
    invites: data?.invites ?? [],
    invite: (fields) => call('POST', `${path}/invites`, fields).finally(refresh),
    withdraw: (invite) => call('DELETE', `${path}/invites/${invite.id}`).finally(refresh),
    remove: (userId) => call('DELETE', `${path}/members/${userId}`),
    confirm: (userId) => call('POST', `${path}/members/${userId}/confirm`),
    handOver: (userId) => call('PUT', `${path}/owner`, { userId }),
  };
}

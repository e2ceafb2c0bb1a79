import { useServer } from '../Sync/useServer.js';
import { useServerQuery } from '../Sync/useServerQuery.js';

/** The open invitations of the site or organisation at `path`, which is null for someone who may not see them. */
export function useInvites(path, refreshKey) {
  const { call } = useServer();
  const { data, refresh } = useServerQuery(path && `${path}/invites`, { refreshKey });
  return {
    open: data?.invites ?? [],
    invite: (fields) => call('POST', `${path}/invites`, fields).finally(refresh),
    withdraw: ({ id }) => call('DELETE', `${path}/invites/${id}`).finally(refresh),
  };
}

import { useServer } from '../Sync/useServer.js';
import { useServerQuery } from '../Sync/useServerQuery.js';
import { useSession } from './useSession.js';

// None of these waits for the queue: a change that cannot be sent must not stand between users and their account.
const DIRECT = { sync: false };

export function useAccount() {
  const { call } = useServer();
  const { refreshUser, forgetAccount } = useSession();
  return {
    async setPassword(fields) {
      await call('PUT', '/account/password', fields, DIRECT);
      await refreshUser();
    },
    async deleteAccount({ withReadings }) {
      await call('DELETE', '/account', undefined, { ...DIRECT, params: withReadings ? { readings: 'delete' } : {} });
      await forgetAccount();
    },
  };
}

/** Where the account is signed in, with this device first. */
export function useSessions() {
  const { call } = useServer();
  const { data, error, loading, refresh } = useServerQuery('/account/sessions', { cache: false });
  return {
    sessions: [...(data?.sessions ?? [])].sort((a, b) => b.current - a.current),
    error,
    loading,
    refresh,
    end: ({ id }) => call('DELETE', `/account/sessions/${id}`, undefined, DIRECT).finally(refresh),
  };
}

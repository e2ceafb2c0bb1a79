import { useSession } from '../Account/useSession.js';
import { useServer } from '../Sync/useServer.js';

export function useWeeklyMail() {
  const { user, refreshUser } = useSession();
  const { call } = useServer();
  return {
    /** An older server has none. */
    supported: user?.weeklyMail !== undefined,
    enabled: Boolean(user?.weeklyMail),
    async setEnabled(enabled) {
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      await call('PUT', '/account/weekly-mail', { enabled, timeZone }, { sync: false });
      await refreshUser();
    },
  };
}

import { useSelector } from 'react-redux';
import { selectSchedule } from '../../context/store/selectors/schedule.js';
import { byText } from '../../context/store/selectors/sites.js';
import { useSession } from '../Account/useSession.js';
import { useRecords } from '../Sync/useRecords.js';
import { useServer } from '../Sync/useServer.js';
import { useNow } from '../ui/useNow.js';

/** A site's `{lastVisit, nextVisit, isMine}`. */
export function useSchedule(siteId) {
  const now = useNow();
  return useSelector((state) => selectSchedule(state, siteId, now)) ?? {};
}

/** The members to whom a site can be assigned, by name. */
export const useAssignees = (siteId) =>
  useRecords('member', { siteId })
    .filter(({ displayName }) => displayName)
    .sort(byText('displayName'));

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

import { useSelector } from 'react-redux';
import { selectSchedule } from '../../context/store/selectors/schedule.js';
import { useNow } from '../ui/useNow.js';

/** A site's `{lastVisit, nextVisit, isMine}`. */
export function useSchedule(siteId) {
  const now = useNow();
  return useSelector((state) => selectSchedule(state, siteId, now)) ?? {};
}

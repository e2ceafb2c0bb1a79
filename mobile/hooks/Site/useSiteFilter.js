import { useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { isLate, isThisWeek } from '../../../domain/schedule.js';
import { selectSchedule } from '../../context/store/selectors/schedule.js';
import { useNow } from '../ui/useNow.js';
import { useSites } from './useSites.js';

const FILTERS = [
  { value: 'all', name: 'All', keeps: (site) => !site.closed },
  { value: 'mine', name: 'Mine this week', keeps: (site, due) => due?.isMine && isThisWeek(due.nextVisit) },
  { value: 'overdue', name: 'Overdue', keeps: (site, due) => isLate(due?.nextVisit) },
  { value: 'closed', name: 'Closed', keeps: (site) => site.closed },
];

/**
 * The `sites` that the chosen filter keeps, and the props of its `choice`. That is null for someone who has no visit
 * interval and no closed site.
 */
export function useSiteFilter() {
  const all = useSites();
  const now = useNow();
  const [wanted, onChange] = useState('all');
  const schedules = useSelector(
    (state) => all.map((site) => (site.visitEveryDays && !site.closed ? selectSchedule(state, site.id, now) : null)),
    shallowEqual,
  );
  return useMemo(() => {
    const isUseful = { all: true, closed: all.some(({ closed }) => closed) };
    const options = FILTERS.filter(({ value }) => isUseful[value] ?? schedules.some(Boolean)).map((filter) => {
      const sites = all.filter((site, index) => filter.keeps(site, schedules[index]));
      return { value: filter.value, label: filter.value === 'all' ? 'All' : `${filter.name} (${sites.length})`, sites };
    });
    const { value, sites } = options.find((option) => option.value === wanted) ?? options[0];
    return { sites, choice: options.length > 1 ? { label: 'Show', options, value, onChange } : null };
  }, [all, schedules, wanted]);
}

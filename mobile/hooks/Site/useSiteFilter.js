import { useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { isLate, isThisWeek } from '../../../domain/schedule.js';
import { selectSchedule } from '../../context/store/selectors/schedule.js';
import { useNow } from '../ui/useNow.js';
import { useSites } from './useSites.js';

const FILTERS = [
  { value: 'all', name: 'All', keeps: (site) => !site.closed },
  {
    value: 'mine',
    name: 'Mine this week',
    byDue: true,
    keeps: (site, due) => due?.isMine && isThisWeek(due.nextVisit),
  },
  { value: 'overdue', name: 'Overdue', byDue: true, keeps: (site, due) => isLate(due?.nextVisit) },
  { value: 'closed', name: 'Closed', keeps: (site) => site.closed },
];

function optionOf({ value, name, byDue, keeps }, all, scheduleOf) {
  const sites = all.filter((site) => keeps(site, scheduleOf.get(site)));
  const daysLeft = (site) => scheduleOf.get(site).nextVisit.inDays;
  if (byDue) sites.sort((a, b) => daysLeft(a) - daysLeft(b));
  return { value, label: byDue && sites.length > 0 ? `${name} (${sites.length})` : name, sites };
}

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
    const scheduleOf = new Map(all.map((site, index) => [site, schedules[index]]));
    const offered = FILTERS.filter(({ value }) => isUseful[value] ?? schedules.some(Boolean));
    const options = offered.map((filter) => optionOf(filter, all, scheduleOf));
    const { value, sites } = options.find((option) => option.value === wanted) ?? options[0];
    return { sites, choice: options.length > 1 ? { label: 'Show', options, value, onChange } : null };
  }, [all, schedules, wanted]);
}

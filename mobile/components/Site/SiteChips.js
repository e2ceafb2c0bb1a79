import { describeDue, isLate, isThisWeek } from '../../../domain/schedule.js';
import { plural } from '../../utils/format.js';
import { CurrentLevel } from '../Alerts/LevelChip.js';
import { Chip } from '../ui/index.js';

/** The level of a site or a gauge, and what waits for someone on it. */
export function AttentionChips({ record }) {
  const { openAlerts, pendingCount } = record;
  return (
    <>
      <CurrentLevel of={record} />
      {openAlerts > 0 && <Chip tone="danger" icon="notifications" label={plural(openAlerts, 'open alert')} />}
      {pendingCount > 0 && <Chip tone="warning" icon="hourglass-outline" label={`${pendingCount} to approve`} />}
    </>
  );
}

export function DueChip({ nextVisit }) {
  if (!nextVisit) return null;
  const tone = isLate(nextVisit) ? 'warning' : isThisWeek(nextVisit) ? 'accent' : 'neutral';
  return <Chip tone={tone} icon="calendar-outline" label={describeDue(nextVisit)} />;
}

import { describeDue, isLate, isThisWeek } from '../../../domain/schedule.js';
import { Chip } from '../ui/index.js';

export function DueChip({ nextVisit }) {
  if (!nextVisit) return null;
  const tone = isLate(nextVisit) ? 'warning' : isThisWeek(nextVisit) ? 'accent' : 'neutral';
  return <Chip tone={tone} icon="calendar-outline" label={describeDue(nextVisit)} />;
}

import { gaugeFigures } from '../../../domain/figures.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { Chip, ListItem } from '../ui/index.js';

/** How a stop's state is shown, in a list and on a pin. One that is due has no mark. */
export const STOP_MARKS = {
  read: { name: 'read', icon: 'checkmark', tone: 'success' },
  skipped: { name: 'skipped', icon: 'play-skip-forward', tone: 'warning' },
};

/** A stop of a visit, with what was read there or why it was not. */
export function StopItem({ stop, onPress }) {
  const { choices } = useUnits();
  const mark = STOP_MARKS[stop.state];
  const figures = stop.entries.map(({ gauge, reading }) => gaugeFigures(gauge, choices).formatMain(reading));
  return (
    <ListItem
      title={stop.label}
      subtitle={[stop.zone, ...figures, stop.state === 'skipped' && stop.reason].filter(Boolean).join(' · ')}
      right={mark && <Chip label={mark.name} icon={mark.icon} tone={mark.tone} />}
      onPress={onPress}
    />
  );
}

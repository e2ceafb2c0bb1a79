import { LEVELS } from '../../../domain/levels.js';
import { useWithLevels } from '../../hooks/Alerts/useRules.js';
import { Chip } from '../ui/index.js';

/** A key of `LEVELS`, in its word, icon and colour. With no level, nothing. */
export function LevelChip({ level }) {
  if (!level) return null;
  const { name, tone, icon } = LEVELS[level];
  return <Chip label={name} tone={tone} icon={icon} />;
}

/** The level that a gauge, a point or a site is at now. */
export function CurrentLevel({ of }) {
  const [{ level }] = useWithLevels([of]);
  return <LevelChip level={level} />;
}

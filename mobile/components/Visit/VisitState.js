import { useIsUnderWay } from '../../hooks/Visit/useVisits.js';
import { Chip } from '../ui/index.js';

export function VisitState({ visit: { parts, endedAt } }) {
  const isUnderWay = useIsUnderWay();
  if (endedAt) return <Chip label="finished" tone="success" icon="checkmark" />;
  return parts.some(isUnderWay) ? <Chip label="under way" tone="accent" icon="walk" /> : <Chip label="not finished" />;
}

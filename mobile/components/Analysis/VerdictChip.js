import { isOnTheMove } from '../../../domain/analysis/limits.js';
import { VERDICT_NAMES } from '../../../domain/analysis/wording.js';
import { Chip } from '../ui/index.js';

// None is green: a calm gauge does not make a safe structure.
const LOOKS = {
  'too-early': { icon: 'hourglass-outline' },
  inconclusive: { icon: 'help-circle-outline' },
  stable: { icon: 'remove-outline', tone: 'accent' },
  seasonal: { icon: 'partly-sunny-outline', tone: 'accent' },
  settled: { icon: 'pause-outline', tone: 'accent' },
  moving: { icon: 'pulse', tone: 'warning' },
  progressive: { icon: 'trending-up', tone: 'warning' },
};

export const VerdictLabel = ({ verdict }) => <Chip label={VERDICT_NAMES[verdict]} {...LOOKS[verdict]} />;

/** Marks, in a list, a gauge that is on the move. */
export const VerdictChip = ({ gauge }) =>
  isOnTheMove(gauge.verdict) ? <VerdictLabel verdict={gauge.verdict} /> : null;

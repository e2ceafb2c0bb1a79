import { rangeMissed } from '../../../domain/analysis/expected.js';
import { FULL_YEAR, hasVerdict } from '../../../domain/analysis/limits.js';
import { figuresOf } from '../../../domain/calibration.js';
import { gaugeFigures } from '../../../domain/figures.js';
import { toMs } from '../../../domain/time.js';
import { analysisAtHand } from '../../engine/verdicts.js';
import { useDialog } from '../Modal/useFeedback.js';
import { useUnits } from '../Settings/useUnits.js';
import { useOpenAccount } from '../Sync/useEngine.js';

/**
 * Gives `fitsPattern(gauge, entry, last)`, which asks about a new reading outside the band that the gauge's history leads
 * one to expect, and resolves with whether to go on. It needs no connection.
 */
export function useSecondLook() {
  const account = useOpenAccount();
  const { confirm } = useDialog();
  const { choices } = useUnits();
  return async function fitsPattern(gauge, entry, last) {
    const hasBand = hasVerdict(gauge) && last && toMs(last.takenAt) - toMs(gauge.firstTakenAt) >= FULL_YEAR;
    // A reading is never held up by a fault in what only advises.
    const analysis = hasBand && (await analysisAtHand(account, gauge).catch(account.report));
    const range = analysis && rangeMissed(gauge, analysis, entry, last);
    if (!range) return true;
    const { formatRead } = gaugeFigures(gauge, choices);
    const [low, high] = range.map((value) =>
      formatRead({ ...entry, ...figuresOf(gauge, { takenAt: entry.takenAt, value }) }),
    );
    return confirm({
      title: `Is ${formatRead(entry)} right?`,
      message: `At this time of year, ${gauge.label} is expected to read ${low} to ${high}. Look again: if it is right, the gauge has left its pattern.`,
      confirmTitle: 'Save anyway',
      cancelTitle: 'Check again',
    });
  };
}

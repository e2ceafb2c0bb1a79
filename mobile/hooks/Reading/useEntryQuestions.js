import { gaugeFigures } from '../../../domain/figures.js';
import { GAUGE_TYPES } from '../../../domain/gauges.js';
import { isSurprising } from '../../../domain/plausibility.js';
import { formatDate } from '../../utils/format.js';
import { STUD_WARNINGS } from '../../utils/readingEntry.js';
import { useSecondLook } from '../Analysis/useSecondLook.js';
import { useDialog } from '../Modal/useFeedback.js';
import { useUnits } from '../Settings/useUnits.js';

const SAVE_ANYWAY = { confirmTitle: 'Save anyway', cancelTitle: 'Check again' };

/** What a form may ask before it saves a figure. Each resolves with whether to go on. */
export function useEntryQuestions() {
  const { confirm } = useDialog();
  const { choices } = useUnits();
  const fitsPattern = useSecondLook();
  return {
    /** Asks about what may be a slipped decimal point, or a reading of the wrong gauge. */
    async looksRight(gauge, entry, neighbour) {
      if (!isSurprising(gauge, entry, neighbour)) return fitsPattern(gauge, entry, neighbour);
      const { formatRead } = gaugeFigures(gauge, choices);
      return confirm({
        title: `Is ${formatRead(entry)} right?`,
        message: `${gauge.label} read ${formatRead(neighbour)} on ${formatDate(neighbour.takenAt)}. Check the decimal point, and that this is the right gauge.`,
        ...SAVE_ANYWAY,
      });
    },

    /** `warning` is that of a three-stud point's movement, if any. */
    acceptsStuds: async (warning) => !warning || confirm({ ...STUD_WARNINGS[warning], ...SAVE_ANYWAY }),

    /** Offers to measure from a first figure that is out of range. */
    acceptsZero(gauge, asRead) {
      const { formatRead, format } = gaugeFigures(gauge, choices);
      const { name, max } = GAUGE_TYPES[gauge.type];
      return confirm({
        title: `Use ${formatRead({ asRead })} as the zero?`,
        message: `${name}s hold up to ${format(max)} either side of their zero. You go on typing what the instrument shows.`,
        confirmTitle: 'Use as zero',
        cancelTitle: 'Check again',
      });
    },
  };
}

import { figureError, mayBecomeZero } from '../../../domain/figures.js';
import { invalidError } from '../../api/errors.js';
import { nearestReading, typedFigures } from '../../utils/readingEntry.js';
import { useActor } from '../Sharing/useActor.js';
import { useEntryQuestions } from './useEntryQuestions.js';
import { useReadingsLookup } from './useReadings.js';

/** What a typed figure must pass to become a new reading on this site. */
export function useEntryChecks(siteId) {
  const { mayManage } = useActor(siteId);
  const questions = useEntryQuestions();
  const readingsOf = useReadingsLookup();
  return {
    errorOf(gauge, asRead, takenAt) {
      if (!mayBecomeZero(gauge, asRead)) return figureError(gauge, { asRead, takenAt });
      return !mayManage && 'Out of range. If it is right, an engineer must first give this gauge a zero';
    },

    /**
     * `{zeroEdit, reading}` once any question about the figure is answered, or null to stop. An error is thrown for the
     * field `name`. With `zeroesItself`, a first figure out of range becomes the zero with no question.
     */
    async agreedEntry(gauge, { id, asRead, takenAt }, { name, zeroesItself }) {
      const zero = mayBecomeZero(gauge, asRead) && { zero: asRead };
      if (zero && !zeroesItself && !(await questions.acceptsZero(gauge, asRead))) {
        throw invalidError({ [name]: figureError(gauge, { asRead }) });
      }
      const reading = { id, takenAt, ...typedFigures({ ...gauge, ...zero }, { asRead, takenAt }) };
      const neighbour = nearestReading([gauge.latest, ...(await readingsOf(gauge.id))], reading);
      if (!(await questions.looksRight(gauge, reading, neighbour))) return null;
      return { reading, zeroEdit: zero && { entity: 'gauge', id: gauge.id, fields: zero } };
    },
  };
}

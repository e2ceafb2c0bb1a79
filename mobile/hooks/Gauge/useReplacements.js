import { replacementWrites } from '../../../domain/replacement.js';
import { useSave } from '../Sync/useSave.js';

/** Replacing a gauge is two readings and an edit, so it is queued like any other and needs no connection. */
export function useReplacements(gauge) {
  const { save, saveMany, remove, newId } = useSave();
  return {
    replace: (fields) => saveMany(replacementWrites(gauge, fields, [newId(), newId()])),
    async undo({ openingId, closingId }) {
      for (const id of [openingId, closingId]) await remove('reading', { id, gaugeId: gauge.id });
      await save(
        'gauge',
        { replacements: gauge.replacements.filter((step) => step.openingId !== openingId) },
        gauge.id,
      );
    },
  };
}

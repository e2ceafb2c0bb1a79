import { mayDelete } from '../../../domain/permissions.js';
import { checkFields } from '../../../domain/schemas/records.js';
import { useActor } from './useActor.js';
import { useDraftForm } from '../Form/useDraftForm.js';
import { useSave } from '../Sync/useSave.js';

const BLANK = { text: '' };

/** The form for a new reply, which survives a kill and works offline, and the removal of one. */
export function useReplies(gauge, reading) {
  const { save, remove } = useSave();
  const actor = useActor(gauge.siteId);
  const form = useDraftForm(`reply:${reading.id}`, {
    initial: BLANK,
    check: ({ text }) => checkFields('reply', { readingId: reading.id, text }),
    async onSubmit(fields, { draft }) {
      await save('reply', { ...fields, gaugeId: gauge.id }, draft.id);
      await draft.clear();
    },
  });
  return { form, mayRemove: (reply) => mayDelete(actor, 'reply', reply), remove: (reply) => remove('reply', reply) };
}

import { useMemo, useState } from 'react';
import { checkFields } from '../../../domain/schemas/records.js';
import { toIso, toMs } from '../../../domain/time.js';
import { changedFields, startingValues } from '../../utils/records.js';
import { useDraftForm } from '../Form/useDraftForm.js';
import { useRecords } from '../Sync/useRecords.js';
import { useSave } from '../Sync/useSave.js';

/** A day is stored as its noon, so that it is the same date to a reader some zones away. */
const noonOf = (day) => day && toIso(new Date(day).setHours(12, 0, 0, 0));

/** A site's diary entries, newest first. */
export function useDiary(siteId) {
  const entries = useRecords('diaryEntry', { siteId });
  return useMemo(() => [...entries].sort((a, b) => toMs(b.at) - toMs(a.at)), [entries]);
}

/** The form of `entry`, or of a new one. It also has `remove()`. */
export function useDiaryForm({ siteId, entry, onDone }) {
  const { save, remove } = useSave();
  const [today] = useState(() => noonOf(Date.now()));
  const form = useDraftForm(`diaryEntry:${siteId}:${entry?.id ?? 'new'}`, {
    initial: startingValues({ text: '', at: today, until: null, shared: false }, entry),
    editing: Boolean(entry),
    check: (values) => checkFields('diaryEntry', { ...values, siteId }, { current: entry }),
    async onSubmit(fields, { changes, draft }) {
      await save('diaryEntry', entry ? changedFields(fields, changes) : fields, entry?.id ?? draft.id);
      await draft.clear();
      onDone();
    },
  });
  return {
    ...form,
    dayField: (name) => ({ ...form.field(name), onChange: (day) => form.set({ [name]: noonOf(day) }) }),
    async remove() {
      await form.draft.clear();
      await remove('diaryEntry', entry);
      onDone();
    },
  };
}

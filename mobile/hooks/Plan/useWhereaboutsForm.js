import { checkFields } from '../../../domain/schemas/records.js';
import { blankToNull } from '../../utils/records.js';
import { useForm } from '../Form/useForm.js';
import { useDialog } from '../Modal/useFeedback.js';
import { usePhotoPicker } from '../Photo/usePhotoPicker.js';
import { useSave } from '../Sync/useSave.js';

const DISCARD = {
  title: 'Discard your changes?',
  confirmTitle: 'Discard',
  cancelTitle: 'Keep editing',
  destructive: true,
};

/** Edits the location photo and directions that `useWhereabouts` gave. A point's gauges all take its directions. */
export function useWhereaboutsForm({ gauges, photos, photo, directions }, onClose) {
  const { saveMany, remove } = useSave();
  const { confirm } = useDialog();
  const picker = usePhotoPicker();
  const [first] = gauges;

  const form = useForm({
    initial: { photo, directions },
    check: (values) => checkFields('gauge', { directions: blankToNull(values.directions) }, { current: first }),
    async onSubmit(fields, { changes }) {
      await saveMany([
        ...('directions' in changes ? gauges.map(({ id }) => ({ entity: 'gauge', id, fields })) : []),
        ...(changes.photo ? [{ entity: 'locationPhoto', fields: { gaugeId: first.id }, file: changes.photo }] : []),
      ]);
      if (changes.photo === null) for (const old of photos) await remove('locationPhoto', old);
      onClose();
    },
  });

  async function setPhoto(pick) {
    const [picked] = await pick(1);
    if (picked) form.set({ photo: picked });
  }
  return {
    ...form,
    take: () => form.waitFor(setPhoto(picker.take)),
    choose: () => form.waitFor(setPhoto(picker.choose)),
    async cancel() {
      if (!form.dirty || (await confirm(DISCARD))) onClose();
    },
  };
}

import { z } from 'zod';
import { ownWords } from '../../../domain/schemas/reports.js';
import { toIso } from '../../../domain/time.js';
import { useDraftForm } from '../../hooks/Form/useDraftForm.js';
import { checkWith } from '../../hooks/Form/useForm.js';
import { useClock } from '../../hooks/Sync/useClock.js';
import { useSave } from '../../hooks/Sync/useSave.js';
import { ChoiceField, FormFooter, TextField } from '../Form/index.js';
import { Sheet } from '../Modal/Sheet.js';

const KINDS = [
  { value: 'computed', label: 'The verdict' },
  { value: 'words', label: 'My words' },
  { value: 'leftOut', label: 'Nothing' },
];

const checkWords = checkWith(z.looseObject({ words: ownWords }));

/** Chooses what links and reports say in place of a gauge's verdict. */
export function VerdictChoiceSheet({ gauge, onClose }) {
  const { save } = useSave();
  const clock = useClock();
  const { words = null, leftOut } = gauge.verdictChoice ?? {};
  const form = useDraftForm(`verdict:${gauge.id}`, {
    editing: true,
    initial: { kind: words ? 'words' : leftOut ? 'leftOut' : 'computed', words },
    check: (values) => (values.kind === 'words' ? checkWords(values) : { fields: values }),
    async onSubmit(fields, { draft }) {
      const choices = {
        computed: null,
        leftOut: { leftOut: true },
        words: { words: fields.words, at: toIso(clock.now()) },
      };
      await save('gauge', { verdictChoice: choices[fields.kind] }, gauge.id);
      await draft.clear();
      onClose();
    },
  });
  const cancel = () => form.draft.clear().then(onClose);
  return (
    <Sheet title={gauge.label} onClose={onClose} footer={<FormFooter form={form} onCancel={cancel} />}>
      <ChoiceField label="The client reads" options={KINDS} {...form.field('kind')} />
      {form.values.kind === 'words' && (
        <TextField
          label="Your words"
          multiline
          hint="Links and reports show them as the engineer’s opinion, with today’s date, until you change them."
          {...form.field('words')}
        />
      )}
    </Sheet>
  );
}

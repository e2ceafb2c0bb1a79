import { z } from 'zod';
import { skipReason } from '../../../domain/schemas/visits.js';
import { checkWith, useForm } from '../../hooks/Form/useForm.js';
import { FormFooter, TextField } from '../Form/index.js';
import { Sheet } from '../Modal/Sheet.js';
import { Banner, ListItem } from '../ui/index.js';

const REASONS = {
  'No access': 'lock-closed-outline',
  Damaged: 'hammer-outline',
  'Covered over': 'eye-off-outline',
  'Not found': 'help-circle-outline',
};

const check = checkWith(z.object({ reason: skipReason }));

/** Asks why a stop is skipped. A usual reason takes one tap. `drops` says that its form holds something. */
export function SkipSheet({ stop, drops, onSkip, onClose }) {
  const form = useForm({ initial: { reason: '' }, check, onSubmit: ({ reason }) => onSkip(reason) });
  const footer = form.dirty && <FormFooter form={form} saveTitle="Skip" onCancel={onClose} />;
  return (
    <Sheet title={`Why skip ${stop.label}?`} onClose={onClose} footer={footer}>
      {drops && (
        <Banner tone="warning" message="The figures, photos and comment that you entered here will be dropped." />
      )}
      {Object.entries(REASONS).map(([reason, icon]) => (
        <ListItem key={reason} icon={icon} title={reason} onPress={() => onSkip(reason)} />
      ))}
      <TextField
        label="Another reason"
        hint="The reason is printed in reports."
        onSubmitEditing={() => form.submit()}
        {...form.field('reason')}
      />
    </Sheet>
  );
}

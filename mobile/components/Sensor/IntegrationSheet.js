import { useState } from 'react';
import { integrationSchema } from '../../../domain/schemas/sensors.js';
import { SENSOR_PROTOCOLS } from '../../../domain/sensors.js';
import { checkWith, useForm } from '../../hooks/Form/useForm.js';
import { useOrganisations } from '../../hooks/Organisation/useOrganisations.js';
import { useSave } from '../../hooks/Sync/useSave.js';
import { ChoiceField, FormFooter, TextField } from '../Form/index.js';
import { Sheet } from '../Modal/Sheet.js';
import { BelongsToField } from '../Organisation/BelongsToField.js';

const NETWORKS = Object.entries(SENSOR_PROTOCOLS).flatMap(([value, { name, webhook }]) =>
  webhook ? { value, label: name } : [],
);

/** Adds an integration, or edits one. */
export function IntegrationSheet({ integration, onSave, onClose }) {
  const { open: organisations } = useOrganisations();
  const [id] = useState(useSave().newId);
  const form = useForm({
    initial: integration ?? { id, protocol: 'chirpstack', name: '', organisationId: organisations[0]?.id ?? null },
    check: checkWith(integrationSchema),
    onSubmit: (fields) => onSave(fields).then(onClose),
  });
  const footer = <FormFooter form={form} saveTitle={integration ? 'Save' : 'Get the key'} onCancel={onClose} />;
  return (
    <Sheet title={integration ? 'Edit integration' : 'New integration'} onClose={onClose} footer={footer}>
      {!integration && <ChoiceField label="Network server" options={NETWORKS} {...form.field('protocol')} />}
      <TextField label="Name" hint="Such as the name of its application there." {...form.field('name')} />
      {integration?.role !== 'engineer' && (
        <BelongsToField
          organisations={organisations}
          hint={
            form.values.organisationId
              ? 'Its admins and engineers can link the devices.'
              : 'Only you can link the devices.'
          }
          {...form.field('organisationId')}
        />
      )}
    </Sheet>
  );
}

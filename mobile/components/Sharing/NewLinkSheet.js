import { useState } from 'react';
import { linkSchema } from '../../../domain/schemas/sharing.js';
import { DAY, toIso } from '../../../domain/time.js';
import { checkWith, useForm } from '../../hooks/Form/useForm.js';
import { useGauges } from '../../hooks/Gauge/useGauges.js';
import { useLinks } from '../../hooks/Sharing/useLinks.js';
import { ChoiceField, FormFooter, SelectField, TextField } from '../Form/index.js';
import { Sheet } from '../Modal/Sheet.js';
import { LINK_KINDS, LinkDetails, linkTitle } from './LinkDetails.js';

const KINDS = Object.entries(LINK_KINDS).map(([value, { name }]) => ({ value, label: name }));
const LIFETIMES = [
  { value: null, label: 'Never' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 365, label: '1 year' },
];

const check = ({ kind, gaugeId, note, days }) =>
  checkWith(linkSchema)({
    kind,
    gaugeId: kind === 'contribute' ? gaugeId : null,
    note,
    expiresAt: days && toIso(Date.now() + days * DAY),
  });

export function NewLinkSheet({ siteId, onClose }) {
  const { create } = useLinks(siteId);
  const gauges = useGauges(siteId).filter(({ status }) => status === 'active');
  const [made, setMade] = useState(null);
  const form = useForm({
    initial: { kind: 'view', gaugeId: gauges.length === 1 ? gauges[0].id : null, note: '', days: null },
    check,
    onSubmit: async (fields) => setMade(await create(fields)),
  });
  if (made) {
    return (
      <Sheet title={linkTitle(made)} onClose={onClose}>
        <LinkDetails link={made} onClose={onClose} />
      </Sheet>
    );
  }

  const { kind } = form.values;
  return (
    <Sheet
      title="Create share link"
      onClose={onClose}
      footer={<FormFooter form={form} saveTitle="Create" onCancel={onClose} />}
    >
      <ChoiceField label="Kind" columns={2} options={KINDS} hint={LINK_KINDS[kind].grants} {...form.field('kind')} />
      {kind === 'contribute' && (
        <SelectField
          label="Gauge"
          options={gauges.map(({ id, label }) => ({ value: id, label }))}
          {...form.field('gaugeId')}
        />
      )}
      <TextField label="Who it is for" hint="Optional. Only the site’s owners see this." {...form.field('note')} />
      <ChoiceField label="Expires" options={LIFETIMES} {...form.field('days')} />
    </Sheet>
  );
}

import { useState } from 'react';
import { checkFields } from '../../../domain/schemas/records.js';
import { useForm } from '../../hooks/Form/useForm.js';
import { useGauges } from '../../hooks/Gauge/useGauges.js';
import { useSave } from '../../hooks/Sync/useSave.js';
import { useZones } from '../../hooks/Site/useSites.js';
import { plural } from '../../utils/format.js';
import { FormFooter, TextField } from '../Form/index.js';
import { Sheet } from '../Modal/Sheet.js';
import { Button, Card, ListItem } from '../ui/index.js';

/** Renames or deletes a site's zones. They are made in the gauge form. */
export function ZonesCard({ site }) {
  const zones = useZones(site.id);
  const gauges = useGauges(site.id);
  const [editing, setEditing] = useState(null);
  const countIn = (zone) => gauges.filter(({ zoneId }) => zoneId === zone.id).length;
  if (zones.length === 0) return null;
  return (
    <Card title="Zones">
      {zones.map((zone) => (
        <ListItem
          key={zone.id}
          title={zone.name}
          subtitle={plural(countIn(zone), 'gauge')}
          onPress={() => setEditing(zone)}
        />
      ))}
      {editing && <ZoneSheet zone={editing} empty={countIn(editing) === 0} onClose={() => setEditing(null)} />}
    </Card>
  );
}

function ZoneSheet({ zone, empty, onClose }) {
  const { save, remove } = useSave();
  const form = useForm({
    initial: { name: zone.name },
    check: (values) => checkFields('zone', values, { current: zone }),
    onSubmit: (fields) => save('zone', fields, zone.id).then(onClose),
  });
  return (
    <Sheet title="Edit zone" onClose={onClose} footer={<FormFooter form={form} onCancel={onClose} />}>
      <TextField label="Zone name" hint="Shown on share links and in reports." autoFocus {...form.field('name')} />
      {empty && (
        <Button
          variant="dangerText"
          icon="trash-outline"
          title="Delete zone"
          onPress={() => remove('zone', zone).then(onClose)}
        />
      )}
    </Sheet>
  );
}

import { useState } from 'react';
import { useSite, useZones } from '../../hooks/Site/useSites.js';
import { NEW_ZONE } from '../../utils/gaugeEntry.js';
import { SelectField, SwitchField, TextField } from '../Form/index.js';
import { DIRECTIONS } from '../Plan/WhereaboutsCard.js';
import { PositionFields } from '../Site/PositionFields.js';
import { Card } from '../ui/index.js';

export const INDOORS = { label: 'Indoors', hint: 'An indoor gauge never takes the outdoor weather.' };

export const zoneOptions = (zones) => [
  { value: null, label: 'No zone' },
  ...zones.map(({ id, name }) => ({ value: id, label: name })),
];

/** Sets a form's `zoneId`, and the `zoneName` of a new zone. */
export function ZoneFields({ form, siteId, hint }) {
  const zones = useZones(siteId);
  return (
    <>
      {zones.length > 0 && (
        <SelectField
          label="Zone"
          options={[...zoneOptions(zones), { value: NEW_ZONE, label: 'New zone…' }]}
          {...form.field('zoneId')}
        />
      )}
      {form.values.zoneId === NEW_ZONE && (
        <TextField
          label={zones.length > 0 ? 'Name of the new zone' : 'Zone'}
          placeholder="e.g. North façade"
          hint={hint}
          {...form.field('zoneName')}
          onChange={(zoneName) => form.set({ zoneName, zoneId: NEW_ZONE })}
        />
      )}
    </>
  );
}

export function PlacementFields({ form, siteId }) {
  const site = useSite(siteId);
  const [placing, setPlacing] = useState(false);
  const ownPosition = placing || form.values.lat !== null || form.values.lng !== null;

  function setOwnPosition(wanted) {
    setPlacing(wanted);
    if (!wanted) form.set({ lat: null, lng: null });
  }

  return (
    <Card title="Where it is">
      <ZoneFields form={form} siteId={siteId} hint="Optional. Gauges are listed and read zone by zone." />
      <TextField {...DIRECTIONS} {...form.field('directions')} />
      <SwitchField {...INDOORS} {...form.field('indoor')} />
      <SwitchField
        label="Own position"
        hint="Otherwise it has the site’s."
        value={ownPosition}
        onChange={setOwnPosition}
      />
      {ownPosition && <PositionFields form={form} near={site} />}
    </Card>
  );
}

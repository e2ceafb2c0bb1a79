import { DEFAULT_ALPHA_PER_C, DEFAULT_REF_TEMP_C, GAUGE_TYPES } from '../../../domain/gauges.js';
import { checkFields } from '../../../domain/schemas/records.js';
import { toIso } from '../../../domain/time.js';
import { changedFields, startingValues } from '../../utils/records.js';
import { useDraftForm } from '../Form/useDraftForm.js';
import { useDialog } from '../Modal/useFeedback.js';
import { useSave } from '../Sync/useSave.js';
import { useSensorLink } from '../Sensor/useSensorLink.js';
import { useZones } from '../Site/useZones.js';

export const NEW_ZONE = 'new';

const NO_COMPENSATION = { baseLengthMm: null, alphaPerC: DEFAULT_ALPHA_PER_C, refTempC: DEFAULT_REF_TEMP_C };

const BLANK = {
  label: '',
  type: 'crack',
  kind: 'mechanical',
  model: '',
  serial: '',
  zoneId: null,
  zoneName: '',
  indoor: false,
  ...NO_COMPENSATION,
  firstValue: null,
  firstTempC: null,
  baselineValue: null,
  lat: null,
  lng: null,
};

/** The form fills in up to three records at once: the gauge, a new zone for it, and its initial reading. */
function checkGaugeForm(values, siteId, current) {
  const { zoneId, zoneName, type, firstValue, firstTempC, baselineValue, lat, lng } = values;
  const gauge = checkFields(
    'gauge',
    {
      ...values,
      ...(!GAUGE_TYPES[type].compensated && NO_COMPENSATION),
      siteId,
      unit: GAUGE_TYPES[type].unit,
      zoneId: zoneId === NEW_ZONE ? null : zoneId,
    },
    { current },
  );
  const namesZone = zoneId === NEW_ZONE && zoneName.trim() !== '';
  const zone = namesZone ? checkFields('zone', { siteId, name: zoneName }) : {};
  const checkReading = (fields) => checkFields('reading', fields, { current: {}, gauge: { type }, now: Date.now() });
  const reading =
    firstValue !== null || firstTempC !== null ? checkReading({ value: firstValue, tempC: firstTempC }) : {};

  const errors = Object.entries({
    lat: lat === null && lng !== null && 'Required',
    lng: lng === null && lat !== null && 'Required',
    ...gauge.errors,
    zoneName: zone.errors?.name,
    firstValue: reading.errors?.value,
    firstTempC: reading.errors?.tempC,
    baselineValue: current?.baseline && checkReading({ value: baselineValue }).errors?.value,
  }).filter(([, message]) => message);
  if (errors.length > 0) return { errors: Object.fromEntries(errors) };
  const serial = values.kind === 'connected' ? values.serial.trim() : '';
  return { fields: { gauge: gauge.fields, zone: zone.fields, reading: reading.fields, serial } };
}

function editOf(current, fields, changes) {
  const edit = changedFields(fields, changes);
  if ('type' in changes) edit.unit = fields.unit;
  if ('baselineValue' in changes)
    edit.baseline = { value: changes.baselineValue, takenAt: toIso(Date.parse(current.baseline.takenAt)) };
  return edit;
}

export function useGaugeForm({ siteId, gauge: current, onSaved }) {
  const { saveMany, newId } = useSave();
  const { notify } = useDialog();
  const sensor = useSensorLink();
  const zones = useZones(siteId);

  function recordsOf({ gauge, zone, reading }, changes, id) {
    const fields = current ? editOf(current, gauge, changes) : { ...gauge };
    const records = [{ entity: 'gauge', id, fields }];
    if (zone) {
      const namesake = zones.find(({ name }) => name.toLowerCase() === zone.name.toLowerCase());
      fields.zoneId = namesake?.id ?? newId();
      if (!namesake) records.unshift({ entity: 'zone', id: fields.zoneId, fields: zone });
    }
    if (reading) records.push({ entity: 'reading', fields: { ...reading, gaugeId: id } });
    return records;
  }

  return useDraftForm(`gauge:${siteId}:${current?.id ?? 'new'}`, {
    initial: {
      ...startingValues(BLANK, current),
      ...(zones.length === 0 && { zoneId: NEW_ZONE }),
      baselineValue: current?.baseline?.value ?? null,
    },
    check: (values) => checkGaugeForm(values, siteId, current),
    async onSubmit(checked, { changes, draft }) {
      const id = current?.id ?? draft.id;
      if (checked.serial) await sensor.check(checked.serial);
      await saveMany(recordsOf(checked, changes, id));
      onSaved(id);
      await draft.clear();
      if (checked.serial) {
        await sensor
          .link(id, checked.serial)
          .catch(({ message }) => notify({ title: 'The gauge was saved without its sensor', message }));
      }
    },
  });
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormScreen, SelectField, TextField } from '../../components/Form/index.js';
import { MoveTimes } from '../../components/Sensor/MoveTimes.js';
import { SensorGate } from '../../components/Sync/Gates.js';
import { Banner } from '../../components/ui/index.js';
import { useRules } from '../../hooks/Alerts/useRules.js';
import { useGauges } from '../../hooks/Gauge/useGauges.js';
import { useToast } from '../../hooks/Modal/useFeedback.js';
import { NEW_GAUGE, STAYS, useReassignForm } from '../../hooks/Sensor/useSensorMove.js';
import { useOpenSites } from '../../hooks/Site/useSites.js';
import { keyFor } from '../../utils/sensorEntry.js';

const asOption = ({ id, label, model, status }) => ({
  value: id,
  label,
  note: status === 'archived' ? `${model} · archived, and would be active again` : model,
});

export function SensorReassignScreen({ route }) {
  return <SensorGate sensorId={route.params.sensorId}>{(found) => <ReassignForm {...found} />}</SensorGate>;
}

function ReassignForm(found) {
  const navigation = useNavigation();
  const toast = useToast();
  // As they were on opening, since they move one by one.
  const [{ sensor, channels }] = useState(found);
  function onMoved() {
    toast('Sensor reassigned');
    navigation.goBack();
  }
  const form = useReassignForm({ sensor, channels, onMoved });
  const sites = useOpenSites().filter(({ mayManage }) => mayManage);
  const noTargets = Object.fromEntries(channels.map((channel) => [keyFor('gaugeId', channel.sensor), null]));
  const leaving = channels.length > 1 ? 'Each gauge that it leaves' : channels[0].gauge?.label;

  return (
    <FormScreen form={form} saveTitle="Reassign">
      {leaving && <Banner message={`${leaving} keeps its history and will be archived.`} />}
      <SelectField
        label="New site"
        options={sites.map(({ id, name }) => ({ value: id, label: name }))}
        value={form.values.siteId}
        onChange={(siteId) => form.set({ siteId, ...noTargets })}
      />
      {channels.map((channel) => (
        <Target
          key={channel.sensor.id}
          form={form}
          {...channel}
          named={channels.length > 1}
          mayStay={channel.sensor.id !== sensor.id}
        />
      ))}
      <MoveTimes form={form} emptyText="Now" />
    </FormScreen>
  );
}

function Target({ form, sensor, gauge: present, named, mayStay }) {
  const target = form.field(keyFor('gaugeId', sensor));
  const free = useGauges(form.values.siteId).filter(
    ({ sensorId, unit }) => !sensorId && (!present || unit === present.unit),
  );
  const options = [
    ...(present ? [{ value: NEW_GAUGE, label: 'Create a gauge' }] : []),
    ...free.map(asOption),
    ...(mayStay ? [{ value: STAYS, label: 'It stays where it is' }] : []),
  ];
  const suffix = named ? ` for ${present?.label ?? sensor.valueField}` : '';
  // A new gauge has the present one's thresholds, and the trigger levels of its own site.
  const successor = target.value === NEW_GAUGE && { ...present, siteId: form.values.siteId, zoneId: null };
  const chosen = successor || free.find(({ id }) => id === target.value);
  return (
    <>
      <SelectField
        label={`New gauge${suffix}`}
        options={options}
        disabled={options.length === 0}
        placeholder={options.length === 0 ? 'Add a gauge to this site first' : undefined}
        {...target}
      />
      {target.value === NEW_GAUGE && (
        <TextField
          label={`Label${suffix}`}
          hint="It gets the present gauge’s model, calibration, compensation and thresholds."
          {...form.field(keyFor('label', sensor))}
        />
      )}
      {chosen && <Unwatched gauge={chosen} />}
    </>
  );
}

function Unwatched({ gauge }) {
  if (useRules(gauge).length > 0) return null;
  return (
    <Banner
      tone="warning"
      message="No threshold or trigger level covers that gauge, so its movement will raise no alert."
    />
  );
}

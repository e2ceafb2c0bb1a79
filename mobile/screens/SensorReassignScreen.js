import { useNavigation } from '@react-navigation/native';
import { reassignmentSchema, reassignmentTimes } from '../../domain/schemas/sensors.js';
import { DateField, FormScreen, SelectField } from '../components/Form/index.js';
import { SensorGate } from '../components/Sensor/SensorGate.js';
import { Banner, Button, Card, Text } from '../components/ui/index.js';
import { useToast } from '../hooks/useFeedback.js';
import { checkWith, useForm } from '../hooks/useForm.js';
import { useGauges } from '../hooks/useGauges.js';
import { useSensorActions } from '../hooks/useSensorActions.js';
import { useSites } from '../hooks/useSites.js';

export function SensorReassignScreen({ route }) {
  return <SensorGate sensorId={route.params.sensorId}>{(found) => <ReassignForm {...found} />}</SensorGate>;
}

function checkMove(sensor, values) {
  const { fields, errors } = checkWith(reassignmentSchema)(values);
  if (errors) return { errors };
  const times = reassignmentTimes(sensor, fields, Date.now());
  return times.errors ? times : { fields };
}

function ReassignForm({ sensor, gauge: present }) {
  const navigation = useNavigation();
  const toast = useToast();
  const { reassign } = useSensorActions(sensor);
  const form = useForm({
    initial: { siteId: sensor.siteId, gaugeId: null, removedAt: null, installedAt: null },
    check: (values) => checkMove(sensor, values),
    async onSubmit(move) {
      await reassign(move);
      toast('Sensor reassigned');
      navigation.goBack();
    },
  });
  const { siteId } = form.values;
  const sites = useSites().filter(({ role }) => role === 'owner');
  const free = useGauges(siteId).filter(({ sensorId, unit }) => !sensorId && (!present || unit === present.unit));
  const noteOn = ({ model, status }) =>
    status === 'archived' ? `${model} · archived, and would be active again` : model;

  return (
    <FormScreen form={form} saveTitle="Reassign">
      {present && <Banner message={`${present.label} keeps its history and will be archived.`} />}
      <SelectField
        label="New site"
        options={sites.map(({ id, name }) => ({ value: id, label: name }))}
        value={siteId}
        onChange={(id) => form.set({ siteId: id, gaugeId: null })}
      />
      <SelectField
        label="New gauge"
        options={free.map((gauge) => ({ value: gauge.id, label: gauge.label, note: noteOn(gauge) }))}
        disabled={free.length === 0}
        placeholder={free.length === 0 ? 'No free gauge on this site' : undefined}
        {...form.field('gaugeId')}
      />
      <Button
        variant="secondary"
        icon="add"
        title="Add a gauge there first"
        onPress={() => navigation.navigate('GaugeForm', { siteId })}
      />
      <Card title="When it was moved">
        <DateField label="Removed at" withTime emptyText="Now" {...form.field('removedAt')} />
        <DateField label="Installed at" withTime emptyText="Now" {...form.field('installedAt')} />
        <Text variant="caption">
          Measurements taken between the two are kept, but are not charted and raise no alert.
        </Text>
      </Card>
    </FormScreen>
  );
}

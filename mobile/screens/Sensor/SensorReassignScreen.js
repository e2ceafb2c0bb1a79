import { useNavigation } from '@react-navigation/native';
import { DateField, FormScreen, SelectField, TextField } from '../../components/Form/index.js';
import { SensorGate } from '../../components/Sensor/SensorGate.js';
import { Banner, Card, Text } from '../../components/ui/index.js';
import { useToast } from '../../hooks/Modal/useFeedback.js';
import { useGauges } from '../../hooks/Gauge/useGauges.js';
import { NEW_GAUGE, useSensorReassignForm } from '../../hooks/Sensor/useSensorReassignForm.js';
import { useSites } from '../../hooks/Site/useSites.js';

const CREATE = { value: NEW_GAUGE, label: 'Create a gauge', note: "With the present gauge's model and compensation" };

const asOption = ({ id, label, model, status }) => ({
  value: id,
  label,
  note: status === 'archived' ? `${model} · archived, and would be active again` : model,
});

export function SensorReassignScreen({ route }) {
  return <SensorGate sensorId={route.params.sensorId}>{(found) => <ReassignForm {...found} />}</SensorGate>;
}

function ReassignForm({ sensor, gauge: present }) {
  const navigation = useNavigation();
  const toast = useToast();
  function onMoved() {
    toast('Sensor reassigned');
    navigation.goBack();
  }
  const form = useSensorReassignForm({ sensor, present, onMoved });
  const { siteId, gaugeId } = form.values;
  const sites = useSites().filter(({ mayManage }) => mayManage);
  const free = useGauges(siteId).filter(({ sensorId, unit }) => !sensorId && (!present || unit === present.unit));
  const targets = [...(present ? [CREATE] : []), ...free.map(asOption)];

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
        options={targets}
        disabled={targets.length === 0}
        placeholder={targets.length === 0 ? 'Add a gauge to this site first' : undefined}
        {...form.field('gaugeId')}
      />
      {gaugeId === NEW_GAUGE && <TextField label="Label" {...form.field('label')} />}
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

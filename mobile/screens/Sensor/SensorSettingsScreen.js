import { useNavigation } from '@react-navigation/native';
import { usesWebhook } from '../../../domain/sensors.js';
import { FormScreen } from '../../components/Form/index.js';
import { SensorGate } from '../../components/Sync/Gates.js';
import { ChannelFields, OtherFields } from '../../components/Sensor/SettingsFields.js';
import { Missing } from '../../components/Sync/Missing.js';
import { Loading } from '../../components/ui/index.js';
import { useSensorSettingsForm } from '../../hooks/Sensor/useSensorSettingsForm.js';

export function SensorSettingsScreen({ route }) {
  return (
    <SensorGate sensorId={route.params.sensorId}>
      {({ sensor, gauge }) => (gauge ? <SettingsForm sensor={sensor} gauge={gauge} /> : <Missing noun="gauge" />)}
    </SensorGate>
  );
}

function SettingsForm({ sensor, gauge }) {
  const { form, fields, loading } = useSensorSettingsForm({ sensor, gauge, onSaved: useNavigation().goBack });
  if (loading) return <Loading />;
  return (
    <FormScreen form={form}>
      <ChannelFields form={form} gauge={gauge} fields={fields} />
      {usesWebhook(sensor) && <OtherFields form={form} fields={fields} />}
    </FormScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { settingsSchema } from '../../../domain/schemas/sensors.js';
import { usesWebhook } from '../../../domain/sensors.js';
import { FormScreen } from '../../components/Form/index.js';
import { SensorGate } from '../../components/Sensor/SensorGate.js';
import { CalibrationFields, DecodedFields } from '../../components/Sensor/SettingsFields.js';
import { checkWith, useForm } from '../../hooks/Form/useForm.js';
import { useSensorActions } from '../../hooks/Sensor/useSensorActions.js';

export function SensorSettingsScreen({ route }) {
  return <SensorGate sensorId={route.params.sensorId}>{({ sensor }) => <SettingsForm sensor={sensor} />}</SensorGate>;
}

function SettingsForm({ sensor }) {
  const navigation = useNavigation();
  const { changeSettings } = useSensorActions(sensor);
  const { valueField, tempField, batteryField, offset, scale } = sensor;
  const form = useForm({
    initial: { valueField, tempField, batteryField, offset, scale },
    check: checkWith(settingsSchema),
    async onSubmit(settings) {
      await changeSettings(settings);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form}>
      {usesWebhook(sensor) && <DecodedFields form={form} />}
      <CalibrationFields form={form} />
    </FormScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { settingsSchema } from '../../../domain/schemas/sensors.js';
import { usesWebhook } from '../../../domain/sensors.js';
import { FormScreen } from '../../components/Form/index.js';
import { SensorGate } from '../../components/Sensor/SensorGate.js';
import { CalibrationFields, DecodedFields } from '../../components/Sensor/SettingsFields.js';
import { checkWith, useForm } from '../../hooks/Form/useForm.js';
import { useGaugeQuestions } from '../../hooks/Gauge/useGaugeQuestions.js';
import { useGauge } from '../../hooks/Gauge/useGauges.js';
import { useSensorActions } from '../../hooks/Sensor/useSensorActions.js';

export function SensorSettingsScreen({ route }) {
  return <SensorGate sensorId={route.params.sensorId}>{({ sensor }) => <SettingsForm sensor={sensor} />}</SensorGate>;
}

function SettingsForm({ sensor }) {
  const navigation = useNavigation();
  const { changeSettings } = useSensorActions(sensor);
  const gauge = useGauge(sensor.gaugeId);
  const { askWhyRecalibrated } = useGaugeQuestions(sensor.siteId);
  const { valueField, tempField, batteryField, offset, scale } = sensor;
  const form = useForm({
    initial: { valueField, tempField, batteryField, offset, scale },
    check: checkWith(settingsSchema),
    async onSubmit(settings, { changes }) {
      const reason =
        Boolean(gauge?.latest) &&
        ('offset' in changes || 'scale' in changes) &&
        (await askWhyRecalibrated(gauge, { byHand: false }));
      if (reason === null) return;
      await changeSettings({ ...settings, recompute: reason === 'mistake' });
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

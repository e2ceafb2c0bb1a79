import { useNavigation } from '@react-navigation/native';
import { intervalsSchema } from '../../../domain/schemas/sensors.js';
import { SENSOR_PROTOCOLS, usesWebhook } from '../../../domain/sensors.js';
import { FormScreen } from '../../components/Form/index.js';
import { IntervalFields } from '../../components/Sensor/IntervalFields.js';
import { SensorGate } from '../../components/Sync/Gates.js';
import { Banner } from '../../components/ui/index.js';
import { checkWith, useForm } from '../../hooks/Form/useForm.js';
import { useSensorActions } from '../../hooks/Sensor/useSensorActions.js';
import { intervalsOf } from '../../utils/sensorEntry.js';

export function SensorIntervalsScreen({ route }) {
  return <SensorGate sensorId={route.params.sensorId}>{({ sensor }) => <IntervalsForm sensor={sensor} />}</SensorGate>;
}

function IntervalsForm({ sensor }) {
  const navigation = useNavigation();
  const { setIntervals } = useSensorActions(sensor);
  const { measureIntervalMin, transmitIntervalMin } = sensor.pendingConfig ?? sensor;
  const form = useForm({
    initial: { measureIntervalMin, transmitIntervalMin },
    check: (values) => checkWith(intervalsSchema)(intervalsOf(values)),
    async onSubmit(intervals) {
      await setIntervals(intervals);
      navigation.goBack();
    },
  });
  const message = usesWebhook(sensor)
    ? `This does not change the sensor. Set its intervals on ${SENSOR_PROTOCOLS[sensor.protocol].name}, and declare the same here.`
    : 'The sensor gets the new intervals when it next reports.';
  return (
    <FormScreen form={form}>
      <IntervalFields form={form} />
      <Banner message={message} />
    </FormScreen>
  );
}

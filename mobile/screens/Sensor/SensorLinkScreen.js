import { useNavigation } from '@react-navigation/native';
import { calibrationOf } from '../../../domain/calibration.js';
import { DEFAULT_INTERVAL_MIN, linkSchema } from '../../../domain/schemas/sensors.js';
import { SENSOR_PROTOCOLS, usesWebhook } from '../../../domain/sensors.js';
import { ChoiceField, FormScreen, TextField } from '../../components/Form/index.js';
import { GaugeGate } from '../../components/Gauge/GaugeGate.js';
import { IntervalFields } from '../../components/Sensor/IntervalFields.js';
import { SERIAL_INPUT } from '../../components/Sensor/SerialField.js';
import { CalibrationFields, DecodedFields } from '../../components/Sensor/SettingsFields.js';
import { Card } from '../../components/ui/index.js';
import { checkWith, useForm } from '../../hooks/Form/useForm.js';
import { useSensorLink } from '../../hooks/Sensor/useSensorLink.js';

const PROTOCOLS = Object.entries(SENSOR_PROTOCOLS).map(([value, { name }]) => ({ value, label: name }));
const BLANK = {
  protocol: 'direct',
  serial: '',
  measureIntervalMin: DEFAULT_INTERVAL_MIN,
  transmitIntervalMin: DEFAULT_INTERVAL_MIN,
  valueField: 'value',
};

export function SensorLinkScreen({ route }) {
  return <GaugeGate gaugeId={route.params.gaugeId}>{(gauge) => <LinkForm gauge={gauge} />}</GaugeGate>;
}

function LinkForm({ gauge }) {
  const navigation = useNavigation();
  const { link } = useSensorLink();
  const { zero, factor } = calibrationOf(gauge);
  const form = useForm({
    initial: { ...BLANK, gaugeId: gauge.id, offset: zero, scale: factor },
    check: checkWith(linkSchema),
    async onSubmit({ gaugeId, serial, ...settings }) {
      await link(gaugeId, serial, settings);
      navigation.popTo('Gauge', { gaugeId });
    },
  });
  const webhook = usesWebhook(form.values);
  return (
    <FormScreen form={form} saveTitle="Link sensor">
      <ChoiceField label="It reports through" columns={1} options={PROTOCOLS} {...form.field('protocol')} />
      <TextField
        label={webhook ? 'Device EUI' : 'Sensor serial'}
        hint={webhook ? 'Its 16 characters, with no spaces or dashes.' : undefined}
        {...SERIAL_INPUT}
        {...form.field('serial')}
      />
      <Card title="Its present intervals">
        <IntervalFields form={form} />
      </Card>
      {webhook && <DecodedFields form={form} />}
      <CalibrationFields form={form} />
    </FormScreen>
  );
}

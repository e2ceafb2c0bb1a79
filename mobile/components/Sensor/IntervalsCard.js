import { useNavigation } from '@react-navigation/native';
import { configState, SENSOR_PROTOCOLS, usesWebhook } from '../../../domain/sensors.js';
import { formatAgo } from '../../utils/format.js';
import { formatInterval } from '../../utils/sensorWording.js';
import { Button, Card, Chip, Inline, Row, Text } from '../ui/index.js';

const STATES = {
  applied: { tone: 'success', icon: 'checkmark-circle', label: 'Applied' },
  pending: { tone: 'warning', icon: 'time', label: 'Pending' },
  'not-applied': { tone: 'danger', icon: 'alert-circle', label: 'Not applied' },
};
const INTERVALS = { measureIntervalMin: 'Measures every', transmitIntervalMin: 'Transmits every' };

export function IntervalsCard({ sensor, mayManage, now }) {
  const navigation = useNavigation();
  const { pendingConfig } = sensor;
  const edit = () => navigation.navigate('SensorIntervals', { sensorId: sensor.id });
  const requested = (name) =>
    pendingConfig && pendingConfig[name] !== sensor[name] && `changing to ${formatInterval(pendingConfig[name])}`;
  return (
    <Card
      title="Intervals"
      action={mayManage && <Button variant="text" title="Edit" label="Edit intervals" onPress={edit} />}
    >
      {Object.entries(INTERVALS).map(([name, label]) => (
        <Row key={name} label={label} value={formatInterval(sensor[name])} note={requested(name)} />
      ))}
      {usesWebhook(sensor) ? (
        <Text variant="caption">
          These are set on {SENSOR_PROTOCOLS[sensor.protocol].name}. They are declared here so that silence is noticed.
        </Text>
      ) : (
        <Inline>
          <Chip {...STATES[configState(sensor, now)]} />
          {pendingConfig && (
            <Text variant="caption">Asked {formatAgo(pendingConfig.requestedAt, now)}, not yet acknowledged</Text>
          )}
        </Inline>
      )}
    </Card>
  );
}

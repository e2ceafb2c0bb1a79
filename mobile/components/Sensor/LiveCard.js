import { View } from 'react-native';
import { batteryStage, expectedMeasurements } from '../../../domain/sensors.js';
import { useOnline } from '../../hooks/Sync/useOnline.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { formatCount, formatDate, formatDateTime } from '../../utils/format.js';
import { formatBattery, formatContact, formatSignal } from '../../utils/sensorWording.js';
import { Card, Chip, Row, Text } from '../ui/index.js';

const BATTERY_TONES = [undefined, 'warning', 'danger'];
const LIVE = { tone: 'success', icon: 'pulse', label: 'Live' };
const PAUSED = { tone: 'warning', icon: 'cloud-offline', label: 'No connection' };

export function LiveCard({ sensor, gauge, now }) {
  const online = useOnline();
  const { unit } = useUnits();
  const latest = gauge?.latest;
  // A sensor that measures ahead of its schedule has missed nothing.
  const expected = Math.max(expectedMeasurements(sensor, now), sensor.receivedCount);
  return (
    <Card
      title="Latest value"
      action={online ? sensor.lastSeenAt && !sensor.offline && <Chip {...LIVE} /> : <Chip {...PAUSED} />}
    >
      {latest ? (
        <View>
          <Text variant="figure">{unit(gauge.unit).format(latest.value)}</Text>
          <Text variant="caption">
            {formatDateTime(latest.takenAt)}
            {latest.tempC != null && ` · ${unit('C').format(latest.tempC)}`}
          </Text>
        </View>
      ) : (
        <Text tone="secondary">No measurement yet.</Text>
      )}
      <Row label="Last contact" value={formatContact(sensor, now)} />
      <Row label="Battery" value={formatBattery(sensor)} tone={BATTERY_TONES[batteryStage(sensor)]} />
      <Row label="Signal" value={formatSignal(sensor)} />
      {expected > 0 && (
        <Row
          label="Received"
          value={`${formatCount(sensor.receivedCount)} of ${formatCount(expected)} expected`}
          note={`since ${formatDate(sensor.installedAt)}`}
        />
      )}
    </Card>
  );
}

import { View } from 'react-native';
import { batteryStage, expectedMeasurements } from '../../../domain/sensors.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { useOnline } from '../../hooks/Sync/useServer.js';
import { formatCount, formatDate, formatDateTime } from '../../utils/format.js';
import { formatBattery, formatContact, formatSignal } from '../../utils/sensorWording.js';
import { Card, Chip, Row, Text } from '../ui/index.js';

const BATTERY_TONES = [undefined, 'warning', 'danger'];
const LIVE = { tone: 'success', icon: 'pulse', label: 'Live' };
const PAUSED = { tone: 'warning', icon: 'cloud-offline', label: 'No connection' };
const NOT_LIVE = ['offline', 'refused', 'refusing', 'idle', 'archived'];

export function LiveCard({ sensor, channels, problems, now }) {
  const online = useOnline();
  const isLive = channels.every(({ latest }) => latest) && !problems.some((name) => NOT_LIVE.includes(name));
  // A sensor that measures ahead of its schedule has missed nothing.
  const expected = Math.max(expectedMeasurements(sensor, now), sensor.receivedCount);
  return (
    <Card
      title={channels.length > 1 ? 'Latest values' : 'Latest value'}
      action={online ? isLive && <Chip {...LIVE} /> : <Chip {...PAUSED} />}
    >
      {channels.map((channel) => (
        <LatestValue key={channel.sensor.id} {...channel} named={channels.length > 1} />
      ))}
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

function LatestValue({ gauge, latest, named }) {
  const { unit } = useUnits();
  return (
    <View>
      {named && <Text variant="label">{gauge?.label ?? 'A deleted gauge'}</Text>}
      {latest ? (
        <>
          <Text variant="figure">{unit(gauge.unit).format(latest.value)}</Text>
          <Text variant="caption">
            {formatDateTime(latest.takenAt)}
            {latest.tempC != null && ` · ${unit('C').format(latest.tempC)}`}
          </Text>
        </>
      ) : (
        <Text tone="secondary">No measurement yet.</Text>
      )}
    </View>
  );
}

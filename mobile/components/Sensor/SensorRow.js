import { useNavigation } from '@react-navigation/native';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { formatBattery, formatContact } from '../../utils/sensorWording.js';
import { Chip, SummaryCard, Text } from '../ui/index.js';
import { HealthChips } from './HealthChips.js';

const CHANNELS_NAMED = 3;

/** A device of `useDevices`. */
export function SensorRow({ sensor, site, channels, problems, now }) {
  const navigation = useNavigation();
  const { unit } = useUnits();
  const named = channels.filter(({ gauge }) => gauge).slice(0, CHANNELS_NAMED);
  const figures = named.map(({ gauge, latest }) => (latest ? unit(gauge.unit).format(latest.value) : '–'));
  const count = channels.length > CHANNELS_NAMED ? ` · ${channels.length} gauges` : '';
  return (
    <SummaryCard
      title={named.map(({ gauge }) => gauge.label).join('\n') || sensor.serial}
      caption={`${site.name} · ${sensor.serial}${count}`}
      figures={
        <Text variant="strong" style={{ textAlign: 'right' }}>
          {figures.join('\n')}
        </Text>
      }
      onPress={() => navigation.navigate('Sensor', { sensorId: sensor.id })}
    >
      <HealthChips problems={problems} />
      {sensor.lastSeenAt && <Chip icon="radio-outline" label={formatContact(sensor, now)} />}
      {sensor.batteryPct != null && <Chip icon="battery-half-outline" label={formatBattery(sensor)} />}
    </SummaryCard>
  );
}

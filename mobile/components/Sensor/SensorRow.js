import { useNavigation } from '@react-navigation/native';
import { formatBattery, formatContact } from '../../utils/sensorWording.js';
import { ReadingFigures } from '../Reading/ReadingFigures.js';
import { Chip, SummaryCard } from '../ui/index.js';
import { HealthChips } from './HealthChips.js';

export function SensorRow({ sensor, gauge, site, problems, now }) {
  const navigation = useNavigation();
  return (
    <SummaryCard
      title={gauge?.label ?? sensor.serial}
      caption={`${site.name} · ${sensor.serial}`}
      figures={gauge?.latest && <ReadingFigures gauge={gauge} reading={gauge.latest} />}
      onPress={() => navigation.navigate('Sensor', { sensorId: sensor.id })}
    >
      <HealthChips problems={problems} />
      {sensor.lastSeenAt && <Chip icon="radio-outline" label={formatContact(sensor, now)} />}
      {sensor.batteryPct != null && <Chip icon="battery-half-outline" label={formatBattery(sensor)} />}
    </SummaryCard>
  );
}

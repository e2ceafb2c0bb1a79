import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../hooks/useUnits.js';
import { SPACE } from '../../styles/theme.js';
import { formatBattery, formatContact } from '../../utils/sensorWording.js';
import { Card, Chip, Icon, Inline, Text } from '../ui/index.js';
import { HealthChips } from './HealthChips.js';

export function SensorRow({ sensor, gauge, site, problems, now }) {
  const navigation = useNavigation();
  const { unit } = useUnits();
  return (
    <Card onPress={() => navigation.navigate('Sensor', { sensorId: sensor.id })} style={styles.card}>
      <View style={styles.top}>
        <View style={styles.names}>
          <Text variant="strong" tone="accent">
            {gauge?.label ?? sensor.serial}
          </Text>
          <Text variant="caption">
            {site.name} · {sensor.serial}
          </Text>
        </View>
        {gauge?.latest && <Text variant="heading">{unit(gauge.unit).format(gauge.latest.value)}</Text>}
        <Icon name="chevron-forward" tone="placeholder" size={18} />
      </View>
      <Inline>
        <HealthChips problems={problems} />
        {sensor.lastSeenAt && <Chip icon="radio-outline" label={formatContact(sensor, now)} />}
        {sensor.batteryPct != null && <Chip icon="battery-half-outline" label={formatBattery(sensor)} />}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  names: { flex: 1 },
});

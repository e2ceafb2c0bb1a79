import { useNavigation } from '@react-navigation/native';
import { deviceHealth } from '../../../domain/sensors.js';
import { IntervalsCard } from '../../components/Sensor/IntervalsCard.js';
import { KeySheet } from '../../components/Sensor/KeySheet.js';
import { LiveCard } from '../../components/Sensor/LiveCard.js';
import { ManageCard } from '../../components/Sensor/ManageCard.js';
import { RefusalsCard } from '../../components/Sensor/RefusalsCard.js';
import { SensorGate } from '../../components/Sensor/SensorGate.js';
import { SubscriptionCard } from '../../components/Sensor/SubscriptionCard.js';
import { Banner, Card, ListItem, Screen } from '../../components/ui/index.js';
import { useHeader } from '../../navigation/useHeader.js';
import { useNow } from '../../hooks/ui/useNow.js';
import { SENSOR_PROBLEMS } from '../../utils/sensorWording.js';

export function SensorScreen({ route }) {
  return <SensorGate sensorId={route.params.sensorId}>{(found) => <SensorPanel {...found} />}</SensorGate>;
}

function SensorPanel({ sensor, gauge, site }) {
  const navigation = useNavigation();
  const now = useNow();
  useHeader(`Sensor ${sensor.serial}`);
  const { mayManage } = site;
  const problems = gauge ? deviceHealth([sensor], now).problems : ['noGauge'];
  const openGauge = () => navigation.navigate('Gauge', { gaugeId: gauge.id }, { pop: true });
  return (
    <Screen>
      {problems.map((name) => {
        const { tone, icon, label, advice } = SENSOR_PROBLEMS[name];
        return <Banner key={name} tone={tone} icon={icon} title={label} message={advice} />;
      })}
      <LiveCard sensor={sensor} gauge={gauge} now={now} />
      {gauge && (
        <Card>
          <ListItem icon="analytics-outline" title={gauge.label} subtitle={site.name} onPress={openGauge} />
        </Card>
      )}
      <IntervalsCard sensor={sensor} mayManage={mayManage} now={now} />
      <SubscriptionCard sensor={sensor} mayManage={mayManage} now={now} />
      <RefusalsCard sensor={sensor} />
      {mayManage && <ManageCard sensor={sensor} />}
      <KeySheet gaugeId={sensor.gaugeId} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { IntervalsCard } from '../../components/Sensor/IntervalsCard.js';
import { KeptOffer } from '../../components/Sensor/KeptOffer.js';
import { KeySheet } from '../../components/Sensor/KeySheet.js';
import { LiveCard } from '../../components/Sensor/LiveCard.js';
import { ManageCard } from '../../components/Sensor/ManageCard.js';
import { RefusalsCard } from '../../components/Sensor/RefusalsCard.js';
import { SensorGate } from '../../components/Sync/Gates.js';
import { SubscriptionCard } from '../../components/Sensor/SubscriptionCard.js';
import { Banner, Card, ListItem, Screen } from '../../components/ui/index.js';
import { healthOf } from '../../hooks/Sensor/useSensors.js';
import { useHeader } from '../../navigation/useHeader.js';
import { useRecord } from '../../hooks/Sync/useRecords.js';
import { useNow } from '../../hooks/ui/useNow.js';
import { SENSOR_PROBLEMS } from '../../utils/sensorWording.js';

export function SensorScreen({ route }) {
  return <SensorGate sensorId={route.params.sensorId}>{(found) => <SensorPanel {...found} />}</SensorGate>;
}

function SensorPanel({ sensor, site, channels }) {
  const now = useNow();
  useHeader(`Sensor ${sensor.serial}`);
  const { mayManage } = site;
  const { problems } = healthOf(channels, now);
  const gauges = channels.flatMap(({ gauge }) => gauge ?? []);
  return (
    <Screen>
      {problems.map((name) => {
        const { tone, icon, label, advice } = SENSOR_PROBLEMS[name];
        return <Banner key={name} tone={tone} icon={icon} title={label} message={advice} />;
      })}
      {mayManage && <KeptOffer channels={channels} />}
      <LiveCard sensor={sensor} channels={channels} problems={problems} now={now} />
      {gauges.length > 0 && (
        <Card>
          {gauges.map((gauge) => (
            <FedGauge key={gauge.id} gauge={gauge} />
          ))}
        </Card>
      )}
      <IntervalsCard sensor={sensor} mayManage={mayManage} now={now} />
      <SubscriptionCard sensor={sensor} mayManage={mayManage} now={now} />
      <RefusalsCard channels={channels} />
      {mayManage && <ManageCard sensor={sensor} channels={channels} />}
      <KeySheet gaugeId={sensor.gaugeId} />
    </Screen>
  );
}

function FedGauge({ gauge }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('Gauge', { gaugeId: gauge.id }, { pop: true });
  return (
    <ListItem
      icon="analytics-outline"
      title={gauge.label}
      subtitle={useRecord('site', gauge.siteId)?.name}
      onPress={open}
    />
  );
}

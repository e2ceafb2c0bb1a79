import { useNavigation } from '@react-navigation/native';
import { healthOf, useSensor } from '../../hooks/Sensor/useSensors.js';
import { useActor } from '../../hooks/Sharing/useActor.js';
import { useNow } from '../../hooks/ui/useNow.js';
import { formatBattery, formatContact } from '../../utils/sensorWording.js';
import { Button, Card, Inline, Row, Text } from '../ui/index.js';
import { HealthChips } from './HealthChips.js';
import { KeptOffer } from './KeptOffer.js';
import { KeySheet } from './KeySheet.js';

export function SensorCard({ gauge }) {
  const found = useSensor(gauge.sensorId);
  return (
    <>
      {found && <Summary {...found} />}
      {!found && gauge.kind === 'connected' && gauge.status === 'active' && <NoSensor gauge={gauge} />}
      <KeySheet gaugeId={gauge.id} />
    </>
  );
}

function Summary({ sensor, site, channels }) {
  const navigation = useNavigation();
  const now = useNow();
  const open = () => navigation.navigate('Sensor', { sensorId: sensor.id });
  return (
    <Card
      title={`Sensor ${sensor.serial}`}
      action={<Button variant="text" title="Open" label="Open the sensor panel" onPress={open} />}
    >
      <Inline>
        <HealthChips problems={healthOf(channels, now).problems} />
      </Inline>
      {site?.mayManage && <KeptOffer channels={channels} />}
      <Row label="Last contact" value={formatContact(sensor, now)} />
      <Row label="Battery" value={formatBattery(sensor)} />
    </Card>
  );
}

function NoSensor({ gauge }) {
  const navigation = useNavigation();
  const { mayManage } = useActor(gauge.siteId);
  const link = () => navigation.navigate('SensorLink', { gaugeId: gauge.id });
  return (
    <Card title="Sensor">
      <Text tone="secondary">
        No sensor is linked, so nothing arrives by itself.
        {mayManage ? '' : " The site's owner or an engineer can link one."}
      </Text>
      {mayManage && <Button variant="secondary" icon="radio-outline" title="Link a sensor" onPress={link} />}
    </Card>
  );
}

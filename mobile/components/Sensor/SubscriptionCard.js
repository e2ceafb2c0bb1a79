import { useState } from 'react';
import { subscriptionStage } from '../../../domain/sensors.js';
import { useDialog, useToast } from '../../hooks/Modal/useFeedback.js';
import { useSensorActions } from '../../hooks/Sensor/useSensorActions.js';
import { formatSubscriptionEnd } from '../../utils/sensorWording.js';
import { Banner, Button, Card, Row, Text } from '../ui/index.js';

const TONES = [undefined, 'warning', 'danger'];

export function SubscriptionCard({ sensor, mayManage, now }) {
  const { renew } = useSensorActions(sensor);
  const { confirm } = useDialog();
  const toast = useToast();
  const [failure, setFailure] = useState(null);

  if (!sensor.subscriptionEnd) {
    return (
      <Card title="Subscription">
        <Text tone="secondary">No subscription is kept here: this sensor posts with its own key.</Text>
      </Card>
    );
  }

  async function renewForAYear() {
    const message = `This buys one more year for ${sensor.serial} from the sensor network.`;
    if (!(await confirm({ title: 'Renew for 1 year?', message, confirmTitle: 'Renew' }))) return;
    setFailure(null);
    try {
      toast(`Renewed until ${formatSubscriptionEnd((await renew()).sensor.subscriptionEnd)}`);
    } catch (error) {
      setFailure(error.message);
    }
  }

  const tone = TONES[subscriptionStage(sensor, now)];
  return (
    <Card title="Subscription">
      <Row label="End date" value={formatSubscriptionEnd(sensor.subscriptionEnd)} tone={tone} />
      {failure && <Banner tone="danger" title="The renewal failed" message={failure} />}
      {mayManage && (
        <Button variant={tone ? 'primary' : 'secondary'} title="Renew for 1 year" onPress={renewForAYear} />
      )}
    </Card>
  );
}

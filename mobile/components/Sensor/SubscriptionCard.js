import { subscriptionStage, usesWebhook } from '../../../domain/sensors.js';
import { DAY, toMs } from '../../../domain/time.js';
import { useDialog, useToast } from '../../hooks/Modal/useFeedback.js';
import { useRenewal } from '../../hooks/Sensor/useRenewal.js';
import { formatAgo } from '../../utils/format.js';
import { formatSubscriptionEnd } from '../../utils/sensorWording.js';
import { Banner, Button, Card, Row, Text } from '../ui/index.js';

const TONES = [undefined, 'warning', 'danger'];
// For this long after a renewal, another is more likely a repeat than meant.
const LATELY = 30 * DAY;
const NO_REPLY =
  'No reply came. The date will show it once the connection is back. Sending it again cannot buy a second year.';

export function SubscriptionCard({ sensor, mayManage, now }) {
  if (sensor.subscriptionEnd) return <Subscription sensor={sensor} mayManage={mayManage} now={now} />;
  const reason = usesWebhook(sensor) ? 'reports through your LoRaWAN network' : 'posts with its own key';
  return (
    <Card title="Subscription">
      <Text tone="secondary">No subscription is kept here: this sensor {reason}.</Text>
    </Card>
  );
}

function Subscription({ sensor, mayManage, now }) {
  const { confirm } = useDialog();
  const toast = useToast();
  const tone = TONES[subscriptionStage(sensor, now)];
  const { outcome, message, renew, tryAgain } = useRenewal(sensor, mayManage && Boolean(tone));
  const end = formatSubscriptionEnd(sensor.subscriptionEnd);
  const renewed =
    sensor.renewedAt && now - toMs(sensor.renewedAt) < LATELY && `renewed ${formatAgo(sensor.renewedAt, now)}`;

  const announce = (newEnd) => newEnd && toast(`Renewed until ${formatSubscriptionEnd(newEnd)}`);
  async function buy() {
    const question = renewed
      ? {
          title: 'Buy a further year?',
          message: `It was already ${renewed}, and runs until ${end}.`,
          confirmTitle: 'Buy another year',
        }
      : {
          title: 'Renew for 1 year?',
          message: `This buys one more year for ${sensor.serial} from the sensor network.`,
          confirmTitle: 'Renew',
        };
    if (await confirm(question)) announce(await renew());
  }

  return (
    <Card title="Subscription">
      <Row label="End date" value={end} tone={tone} note={renewed} />
      {outcome === 'failed' && <Banner tone="danger" title="The renewal failed" message={message} />}
      {outcome === 'renewed' && <Banner tone="success" message="The renewal went through." />}
      {outcome === 'unknown' ? (
        <Banner
          tone="warning"
          title="It may have been renewed"
          message={message ?? NO_REPLY}
          action={{ title: 'Send again', onPress: () => tryAgain().then(announce) }}
        />
      ) : (
        mayManage && (
          <Button
            variant={tone ? 'primary' : 'secondary'}
            title={renewed ? 'Buy a further year' : 'Renew for 1 year'}
            onPress={buy}
          />
        )
      )}
    </Card>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { usesWebhook } from '../../../domain/sensors.js';
import { useSession } from '../../hooks/Account/useSession.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { forgetKey, useNewKey } from '../../hooks/Sensor/useNewKey.js';
import { useSensor } from '../../hooks/Sensor/useSensors.js';
import { exampleCall, exampleMessage, messageAddress } from '../../utils/sensorWording.js';
import { Sheet } from '../Modal/Sheet.js';
import { Banner, Button, Text } from '../ui/index.js';
import { CopyBox } from './CopyBox.js';

const WEBHOOK_STEPS = {
  chirpstack:
    'In your ChirpStack application, open Integrations and add HTTP with JSON encoding. Give it this address, and a header named Authorization.',
  'things-stack':
    'In your application on The Things Stack, add a custom webhook in JSON and enable Uplink message. Give it this address as its base URL, and a header named Authorization.',
};
const CLOSE = {
  title: 'Have you copied the key?',
  message: 'It cannot be shown again.',
  confirmTitle: 'Yes, close',
  cancelTitle: 'Not yet',
};

/** Shows, once, a new key of this gauge's sensor or of this integration. */
export function KeySheet({ gaugeId, integrationId }) {
  const id = gaugeId ?? integrationId;
  const fresh = useNewKey(id);
  const focused = useIsFocused();
  const { confirm } = useDialog();
  if (!fresh || !focused) return null;

  const holder = fresh.sensor ?? fresh;
  const done = () => forgetKey(id);
  // A tap beside the sheet, or Back, may be a slip.
  const close = async () => (await confirm(CLOSE)) && done();
  return (
    <Sheet
      title={`Key of ${holder.serial ?? holder.name}`}
      onClose={close}
      footer={<Button title="Done" onPress={done} />}
    >
      <Banner tone="warning" title="Shown only once" message="If you lose it, you can replace it with a new one." />
      {usesWebhook(holder) ? (
        <WebhookKey holder={holder} secret={fresh.key} />
      ) : (
        <OwnKey sensor={holder} secret={fresh.key} />
      )}
    </Sheet>
  );
}

function WebhookKey({ holder, secret }) {
  const { server } = useSession();
  return (
    <>
      <Text>{WEBHOOK_STEPS[holder.protocol]}</Text>
      <CopyBox label="Address" text={messageAddress(server, holder)} />
      <CopyBox label="Authorization header" text={`Bearer ${secret}`} />
      <Text variant="caption">
        {holder.serial
          ? 'If the header lists several keys, put this one in place of the old. An integration needs only one for all.'
          : 'This one key serves all the devices of the application.'}
      </Text>
    </>
  );
}

function OwnKey({ sensor, secret }) {
  const { server } = useSession();
  const channels = useSensor(sensor.id)?.channels ?? [{ sensor }];
  const valueFields = channels.map((channel) => channel.sensor.valueField);
  return (
    <>
      {sensor.subscriptionEnd && (
        <Text>The sensor network delivers its messages. The key is for posting directly.</Text>
      )}
      <CopyBox label="Key" text={secret} />
      <CopyBox label="A call to try it" text={exampleCall(server, sensor, secret)} />
      <CopyBox label="A whole message" text={exampleMessage(sensor, valueFields)} />
      <Text variant="caption">
        Battery, signal, temperature and humidity are optional. When a reply holds a config with new intervals, apply
        them and send its id as ack.
      </Text>
    </>
  );
}

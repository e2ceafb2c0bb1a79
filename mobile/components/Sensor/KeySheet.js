import { useIsFocused } from '@react-navigation/native';
import { usesWebhook } from '../../../domain/sensors.js';
import { forgetSensorKey, useSensorKey } from '../../hooks/Sensor/useSensorKey.js';
import { useSession } from '../../hooks/Account/useSession.js';
import { exampleCall, exampleMeasurement, messageAddress } from '../../utils/sensorWording.js';
import { Sheet } from '../Modal/index.js';
import { Banner, Button, Text } from '../ui/index.js';
import { CopyBox } from './CopyBox.js';

const WEBHOOK_STEPS = {
  chirpstack: "In the device's ChirpStack application, add an HTTP integration with JSON encoding.",
  'things-stack': "In the device's application on The Things Stack, add a custom JSON webhook for uplink messages.",
};

/** Shows a new key of this gauge's sensor, once. */
export function KeySheet({ gaugeId }) {
  const fresh = useSensorKey(gaugeId);
  const focused = useIsFocused();
  const { server } = useSession();
  if (!fresh || !focused) return null;

  const { sensor, key } = fresh;
  const done = () => forgetSensorKey(gaugeId);
  return (
    <Sheet title={`Key of ${sensor.serial}`} onClose={done} footer={<Button title="Done" onPress={done} />}>
      <Banner tone="warning" title="Shown only once" message="If you lose it, replace it on the sensor's panel." />
      {usesWebhook(sensor) ? (
        <>
          <Text>{WEBHOOK_STEPS[sensor.protocol]}</Text>
          <CopyBox label="Address" text={messageAddress(server, sensor)} />
          <CopyBox label="Authorization header" text={`Bearer ${key}`} />
          <Text variant="caption">
            If the application already has this header, add a comma and the new key to its end.
          </Text>
        </>
      ) : (
        <>
          {sensor.subscriptionEnd && (
            <Text>The sensor network delivers its messages. The key is for posting directly.</Text>
          )}
          <CopyBox label="Key" text={key} />
          <CopyBox label="Example call" text={exampleCall(server, sensor, key)} />
          <Text variant="caption">That call only makes contact. Each measurement in its list looks like this:</Text>
          <CopyBox label="Example measurement" text={exampleMeasurement(sensor)} />
        </>
      )}
    </Sheet>
  );
}

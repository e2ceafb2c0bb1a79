import { useServerConfig } from '../../hooks/Sync/useServer.js';
import { useRecord } from '../../hooks/Sync/useRecords.js';
import { TextField } from '../Form/index.js';
import { Row } from '../ui/index.js';

export const SERIAL_INPUT = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' };

/** In the gauge form. A gauge that has a sensor only names it: moving or unlinking one is done on its panel. */
export function SerialField({ gauge, ...field }) {
  const sensor = useRecord('sensor', gauge?.sensorId);
  const { sensorNetwork } = useServerConfig();
  if (sensor) return <Row label="Sensor serial" value={sensor.serial} />;
  const checked = sensorNetwork ? 'Checked with the sensor network.' : 'As printed on the sensor.';
  const others = sensorNetwork ? 'one with its own key, or a second channel, ' : 'or a second channel, ';
  return (
    <TextField
      label="Sensor serial"
      hint={`${checked} For a LoRaWAN sensor, ${others}leave it blank and link it from the gauge's screen.`}
      {...SERIAL_INPUT}
      {...field}
    />
  );
}

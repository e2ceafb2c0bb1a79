import { useSensor } from '../../hooks/Sensor/useSensors.js';
import { Missing } from '../Sync/Missing.js';

/** Renders `children({sensor, gauge, site, channels})` for as long as the sensor is on this device. */
export function SensorGate({ sensorId, children }) {
  const found = useSensor(sensorId);
  return found ? children(found) : <Missing noun="sensor" />;
}

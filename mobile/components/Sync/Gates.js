import { useGauge } from '../../hooks/Gauge/useGauges.js';
import { usePoint } from '../../hooks/Point/usePoints.js';
import { useSensor } from '../../hooks/Sensor/useSensors.js';
import { useSite } from '../../hooks/Site/useSites.js';
import { Missing } from './Missing.js';

/** Renders `children(site)` for as long as the site is on this device. */
export function SiteGate({ siteId, children }) {
  const site = useSite(siteId);
  return site ? children(site) : <Missing noun="site" />;
}

/** Renders `children(gauge)` for as long as the gauge is on this device. */
export function GaugeGate({ gaugeId, children }) {
  const gauge = useGauge(gaugeId);
  return gauge ? children(gauge) : <Missing noun="gauge" />;
}

/** Renders `children(point)` for as long as the point is on this device. */
export function PointGate({ pointId, children }) {
  const point = usePoint(pointId);
  return point ? children(point) : <Missing noun="point" />;
}

/** Renders `children({sensor, gauge, site, channels})` for as long as the sensor is on this device. */
export function SensorGate({ sensorId, children }) {
  const found = useSensor(sensorId);
  return found ? children(found) : <Missing noun="sensor" />;
}

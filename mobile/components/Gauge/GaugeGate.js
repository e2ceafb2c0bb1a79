import { useGauge } from '../../hooks/Gauge/useGauges.js';
import { Missing } from '../Sync/Missing.js';

/** Renders `children(gauge)` for as long as the gauge is on this device. */
export function GaugeGate({ gaugeId, children }) {
  const gauge = useGauge(gaugeId);
  return gauge ? children(gauge) : <Missing noun="gauge" />;
}

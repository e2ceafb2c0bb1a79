import { usePoint } from '../../hooks/Point/usePoints.js';
import { Missing } from '../Sync/Missing.js';

/** Renders `children(point)` for as long as the point is on this device. */
export function PointGate({ pointId, children }) {
  const point = usePoint(pointId);
  return point ? children(point) : <Missing noun="point" />;
}

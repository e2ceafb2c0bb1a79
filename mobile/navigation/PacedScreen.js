import { useCallback } from 'react';
import { PacedUpdates } from '../context/PacedUpdates.js';
import { routeInView } from './useGoBackAtOnce.js';

/**
 * Screens lower in the stack stay mounted, and a save would draw them all again before it showed. So the screen in view
 * updates once a frame, and the others only after that frame.
 */
export function PacedScreen({ navigation, routeKey, children }) {
  const schedule = useCallback(
    (task) => requestAnimationFrame(() => (routeInView(navigation).key === routeKey ? task() : setTimeout(task))),
    [navigation, routeKey],
  );
  return <PacedUpdates schedule={schedule}>{children}</PacedUpdates>;
}

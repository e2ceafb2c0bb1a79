import { useCallback } from 'react';
import { PacedUpdates } from '../context/PacedUpdates.js';
import { afterPaint } from '../utils/afterPaint.js';

/**
 * Screens lower in the stack stay mounted, and a save would draw them all again before it showed. So the top screen and
 * the one that going back reveals update once a frame, and the others only after that frame.
 */
export function PacedScreen({ navigation, routeKey, children }) {
  const schedule = useCallback(
    (task) => {
      const nearTop = navigation
        .getState()
        .routes.slice(-2)
        .some(({ key }) => key === routeKey);
      return nearTop ? requestAnimationFrame(task) : afterPaint(task);
    },
    [navigation, routeKey],
  );
  return <PacedUpdates schedule={schedule}>{children}</PacedUpdates>;
}

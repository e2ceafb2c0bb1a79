import { useCallback } from 'react';
import { PacedUpdates } from '../context/PacedUpdates.js';

/**
 * Screens lower in the stack stay mounted, and a save would draw them all again before it showed. So the screen in view
 * updates once a frame, and the others only after that frame.
 */
export function PacedScreen({ navigation, children }) {
  const schedule = useCallback(
    (task) => requestAnimationFrame(() => (navigation.isFocused() ? task() : setTimeout(task))),
    [navigation],
  );
  return <PacedUpdates schedule={schedule}>{children}</PacedUpdates>;
}

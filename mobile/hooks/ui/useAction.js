import { useRef, useState } from 'react';
import { useDialog } from '../Modal/useFeedback.js';

/** Wraps what a tap does: a second tap waits for the first, and a failure is shown with its cause. */
export function useAction(action) {
  const { notify } = useDialog();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run() {
    if (running.current) return;
    try {
      const result = action();
      if (!(result instanceof Promise)) return;
      running.current = true;
      setBusy(true);
      await result;
    } catch (error) {
      notify({ title: 'That did not work', message: error.message });
    } finally {
      if (running.current) setBusy(false);
      running.current = false;
    }
  }

  return [run, busy];
}

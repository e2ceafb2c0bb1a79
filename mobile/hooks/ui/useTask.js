import { useEffect, useState } from 'react';

const IDLE = { data: undefined, error: null, done: false };

/**
 * Runs `task(show, again)`, a memoised function or null, and again whenever it or `again` changes. `show` gives a provisional
 * result. Data stays on screen while the same task runs again, and is never shown for another task.
 */
export function useTask(task, again) {
  const [result, setResult] = useState({ ...IDLE, task: null, again });

  useEffect(() => {
    if (!task) return;
    let current = true;
    const update = (patch) =>
      current &&
      setResult((last) => ({ ...IDLE, data: last.task === task ? last.data : undefined, task, again, ...patch(last) }));
    const show = (data) => update((last) => (last.task === task && last.data !== undefined ? {} : { data }));
    task(show, again).then(
      (data) => update(() => ({ data, done: true })),
      (error) => update(() => ({ error, done: true })),
    );
    return () => {
      current = false;
    };
  }, [task, again]);

  const { data, error, done } = result.task === task ? result : IDLE;
  return { data, error, running: Boolean(task) && !(done && result.again === again) };
}

// The system reports bytes as sent once it has buffered them, long before a weak link has carried them.
const SLOWEST_BYTES_PER_MS = 3;

/**
 * Aborts its `signal` once a call has shown no life for `limit` milliseconds, however long it takes in all, or when one
 * of the `outer` signals aborts. Tell it of the bytes `sent` so far, and of each part `received`.
 */
export function watchSilence(limit, outer) {
  const controller = new AbortController();
  const signals = outer.filter(Boolean);
  const startedAt = performance.now();
  const abort = () => controller.abort();
  let timer;

  function waitFor(delay) {
    clearTimeout(timer);
    if (watch.ended) return;
    timer = setTimeout(() => {
      watch.fellSilent = true;
      abort();
    }, delay);
  }

  const watch = {
    signal: controller.signal,
    fellSilent: false,
    ended: false,
    sent: (bytes) => waitFor(limit + Math.max(0, startedAt + bytes / SLOWEST_BYTES_PER_MS - performance.now())),
    received: () => waitFor(limit),
    end() {
      watch.ended = true;
      clearTimeout(timer);
      for (const signal of signals) signal.removeEventListener('abort', abort);
    },
  };
  for (const signal of signals) signal.addEventListener('abort', abort);
  if (signals.some(({ aborted }) => aborted)) abort();
  waitFor(limit);
  return watch;
}

import { setImmediate as letSignalsIn } from 'node:timers/promises';
import { OperatorError } from '../errors.js';

const QUIET_MS = 2000;

/**
 * Returns the `onProgress({what, done, total})` of a backup or restore. It prints when a part is finished, and every two
 * seconds until then. After Ctrl-C it throws, so that the work stops between two steps and clears up after itself.
 */
export function followProgress() {
  let printedAt = Date.now();
  let stopped = false;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopped = true));

  return async ({ what, done, total }) => {
    await letSignalsIn();
    if (stopped) throw new OperatorError('Stopped. Nothing was changed.');
    if (done < total && Date.now() - printedAt < QUIET_MS) return;
    printedAt = Date.now();
    console.log(`${what}: ${done.toLocaleString('en')} of ${total.toLocaleString('en')}`);
  };
}

export function reportMissingPhotos({ missingPhotos }, where) {
  if (missingPhotos === 0) return;
  console.error(`Photos whose files are missing or damaged ${where}: ${missingPhotos}. All else was copied.`);
  process.exitCode = 2;
}

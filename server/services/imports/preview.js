import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { toIso } from '../../../domain/time.js';
import { timesTaken } from '../../data/imports.js';
import { runOnFile } from './uploadedFile.js';

const TIMES_PER_QUERY = 5000;

export const inspectImport = (app, gauge, upload) => runOnFile(app, 'inspect', gauge, upload);

/** What importing the file would do, with buckets for a chart. Nothing is written. */
export async function previewImport(app, gauge, upload) {
  const { times, readable, ...report } = await runOnFile(app, 'preview', gauge, upload);
  let imported = 0;
  for (let start = 0; start < times.length; start += TIMES_PER_QUERY) {
    const distinct = [...times.subarray(start, start + TIMES_PER_QUERY)].filter((at, i) => at !== times[start + i - 1]);
    imported += distinct.length - (await timesTaken(app.db, gauge.id, distinct)).size;
    await letRequestsIn();
  }
  return { imported, duplicates: readable - imported, from: toIso(times[0]), to: toIso(times.at(-1)), ...report };
}

import { groupBy } from '../../../domain/collections.js';
import { MINUTE, toIso } from '../../../domain/time.js';
import { imports, importsOf, importsOfSite } from '../../data/imports.js';

// A running import reports after every batch, so one this quiet has lost its server.
const SILENCE = MINUTE;

const statusOf = (app, { status, updatedAt }) =>
  status === 'running' && app.now() - updatedAt > SILENCE ? 'interrupted' : status;

export const presentImport = (app, entry) => ({ ...imports.toWire(entry), status: statusOf(app, entry) });

/** One file's imports into several gauges, as one. */
export function presentUpload(app, entries) {
  const [{ uploadId, fileName, createdAt }] = entries;
  const sum = (name) => entries.reduce((total, entry) => total + entry[name], 0);
  const status = ['running', 'undoing', 'done', 'undone'].find((one) => entries.some((entry) => entry.status === one));
  return {
    id: uploadId,
    fileName,
    createdAt: toIso(createdAt),
    gaugeIds: entries.map(({ gaugeId }) => gaugeId),
    status: statusOf(app, { status, updatedAt: Math.max(...entries.map(({ updatedAt }) => updatedAt)) }),
    ...Object.fromEntries(['total', 'processed', 'imported', 'corrected'].map((name) => [name, sum(name)])),
  };
}

export async function listImports(app, gauge) {
  return { imports: (await importsOf(app.db, gauge.id)).map((entry) => presentImport(app, entry)) };
}

export async function listUploads(app, site) {
  const byUpload = groupBy(await importsOfSite(app.db, site.id), ({ uploadId }) => uploadId);
  return { imports: [...byUpload.values()].map((entries) => presentUpload(app, entries)) };
}

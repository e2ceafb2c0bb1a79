import { MINUTE } from '../../../domain/time.js';
import { imports, importsOf } from '../../data/imports.js';

// A running import reports after every batch, so one this quiet has lost its server.
const SILENCE = MINUTE;

export function presentImport(app, entry) {
  const interrupted = entry.status === 'running' && app.now() - entry.updatedAt > SILENCE;
  return { ...imports.toWire(entry), status: interrupted ? 'interrupted' : entry.status };
}

export async function listImports(app, gauge) {
  return { imports: (await importsOf(app.db, gauge.id)).map((entry) => presentImport(app, entry)) };
}

import { Readable } from 'node:stream';
import { exportFileName } from '../../../domain/exportFiles.js';
import { gaugesOnSites } from '../../data/gauges.js';
import { badInput, notFound } from '../../errors.js';
import { archiveEntries } from './archive.js';
import { csvText } from './csv.js';
import { exportRows } from './rows.js';
import { workbookEntries } from './workbook.js';
import { zipStream } from './zipStream.js';

const WRITERS = {
  csv: (_app, gauges, rows) => Readable.from(csvText(gauges, rows), { objectMode: false }),
  xlsx: (_app, gauges, rows) => zipStream(workbookEntries(gauges, rows)),
  zip: (app, gauges, rows) => zipStream(archiveEntries(app, gauges, rows)),
};

const byLabel = (a, b) => a.label.localeCompare(b.label, 'en', { numeric: true }) || a.id.localeCompare(b.id);

/** Gives the file's `name`, and its `stream`, which reads the database only as fast as it is itself read. */
export async function exportSite(app, site, { format, gaugeId, from, to }) {
  const onSite = await gaugesOnSites(app.db, [site.id]);
  const gauge = onSite.find(({ id }) => id === gaugeId);
  if (gaugeId && !gauge) throw notFound('gauge');
  const gauges = gauge ? [gauge] : onSite.sort(byLabel);
  if (format === 'xlsx' && gauges.length === 0) throw badInput('This site has no gauges, and a workbook needs one');

  const stream = WRITERS[format](app, gauges, exportRows(app.db, { from, to }));
  return { name: exportFileName({ site, gauge, format }), stream };
}

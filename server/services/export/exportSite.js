import { Readable } from 'node:stream';
import { exportFileName } from '../../../domain/exportFiles.js';
import { siteUnits, siteZone } from '../../../domain/sites.js';
import { METRIC_UNITS } from '../../../domain/units.js';
import { gaugesOnSites } from '../../data/gauges.js';
import { pointsPage } from '../../data/readings.js';
import { badInput, invalidFields, notFound, Refusal } from '../../errors.js';
import { archiveEntries } from './archive.js';
import { exportClock } from './clock.js';
import { csvText } from './csv.js';
import { dayTable } from './dayTable.js';
import { exportRows } from './rows.js';
import { COLUMNS_IN_A_SHEET, workbookEntries } from './workbook.js';
import { zipStream } from './zipStream.js';

const byLabel = (a, b) => a.label.localeCompare(b.label, 'en', { numeric: true }) || a.id.localeCompare(b.id);

async function hasReadings(db, gauges, { from, to }) {
  for (const { id } of gauges) if ((await pointsPage(db, id, { from, to, limit: 1 })).length > 0) return true;
  return false;
}

function streamOf(app, gauges, { format, layout, ...options }) {
  const { clock } = options;
  const rows = exportRows(app.db, options);
  const days = layout === 'table' ? dayTable(app.db, gauges, options) : null;
  if (format === 'csv') return Readable.from(csvText(days ?? rows.tableOf(gauges), clock), { objectMode: false });
  if (format === 'zip') {
    const tables = { 'readings.csv': rows.tableOf(gauges), ...(days && { 'table.csv': days }) };
    return zipStream(archiveEntries(app, tables, rows.namedPhotos, clock));
  }
  if (days?.columns.length > COLUMNS_IN_A_SHEET) throw badInput('A sheet cannot hold this many gauges. Choose csv.');
  const sheets = days ? [days] : gauges.map((gauge) => ({ name: gauge.label, ...rows.tableOf([gauge]) }));
  return zipStream(workbookEntries(sheets, clock));
}

/** Gives the file's `name`, and its `stream`, which reads the database only as fast as it is itself read. */
export async function exportSite(app, site, { gaugeId, local, refuseEmpty, ...query }) {
  const { format } = query;
  const clock = exportClock(local ? siteZone(site) : 'UTC');
  const range = clock.range(query);
  if (range.from > range.to) throw invalidFields({ to: 'Must not be before from' });

  const onSite = await gaugesOnSites(app.db, [site.id]);
  const gauge = onSite.find(({ id }) => id === gaugeId);
  if (gaugeId && !gauge) throw notFound('gauge');
  const gauges = gauge ? [gauge] : onSite.sort(byLabel);
  if (format === 'xlsx' && gauges.length === 0) throw badInput('This site has no gauges, and a workbook needs one');
  if (refuseEmpty && !(await hasReadings(app.db, gauges, range))) {
    throw new Refusal(
      409,
      'empty',
      `There is no approved reading ${query.from || query.to ? 'on these days' : 'yet'}.`,
    );
  }

  const choices = local ? siteUnits(site) : METRIC_UNITS;
  const stream = streamOf(app, gauges, { ...query, ...range, clock, choices });
  return { name: exportFileName({ site, gauge, format }), stream };
}

import { gauges } from '../../data/gauges.js';
import { lastMappings } from '../../data/imports.js';
import { isLive } from '../../../domain/readings.js';
import { notFound } from '../../errors.js';
import { runOnFile } from './uploadedFile.js';

const MAPPINGS_REMEMBERED = 50;

export const inspectForGauge = (app, gauge, { file, ...options }) =>
  runOnFile(app, 'inspectGaugeFile', { file, gauge, options });

export async function inspectForSite(app, site, { file, mapping, gaugeId, ...preferred }) {
  const siteGauges = (await gauges.whereAny(app.db, 'siteId', [site.id])).filter(isLive);
  const target = siteGauges.find(({ id }) => id === gaugeId);
  if (gaugeId && !target) throw notFound('gauge');
  return runOnFile(app, 'inspectSiteFile', {
    file,
    mapping,
    target,
    gauges: siteGauges,
    earlier: (await lastMappings(app.db, site.id, MAPPINGS_REMEMBERED)).map((row) => row.mapping),
    preferred: { ...preferred, timeZone: preferred.timeZone ?? site.timeZone },
  });
}

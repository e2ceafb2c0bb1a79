import { indexById } from '../../../domain/collections.js';
import { readFact, writeFact } from '../../data/facts.js';
import { gauges, gaugesAfter, gaugesOnSites } from '../../data/gauges.js';
import { readingsPage } from '../../data/readings.js';
import { recordReadings } from '../readings/record.js';
import { hashSecret } from '../secrets.js';
import { transact, writeSites } from '../work.js';
import { changesOf, weatherCleared } from './origins.js';
import { scheduleWeather } from './scheduleWeather.js';

const READINGS_PER_STEP = 2000;
const GAUGES_PER_STEP = 1000;

/**
 * Drops the weather that a gauge's readings took, unless `keepWeather`, and looks it up again where the gauge takes
 * any. The newest are done now, and the rest as due work.
 */
export async function redoConditions(work, gaugeId, { keepWeather = false, after } = {}) {
  const gauge = await gauges.byId(work.db, gaugeId);
  if (!gauge || gauge.deletedAt !== null) return;
  const page = { after, limit: READINGS_PER_STEP, newestFirst: true, anyApproval: true };
  const rows = await readingsPage(work.db, gaugeId, page);
  // With no source to ask again, an outdoor gauge keeps the weather that it has.
  if (!keepWeather && (gauge.indoor || work.app.weather)) {
    await recordReadings(work, indexById([gauge]), changesOf(rows, weatherCleared), { latestOnly: true });
  }
  scheduleWeather(work, gauge, rows);
  if (rows.length < READINGS_PER_STEP) return;
  const { id, takenAt } = rows.at(-1);
  work.schedule('redoConditions', { gaugeId, siteId: gauge.siteId, keepWeather, after: { id, takenAt } });
}

export const continueRedoing = (app, { gaugeId, siteId, ...options }) =>
  writeSites(app, [siteId], (work) => redoConditions(work, gaugeId, options));

function scheduleRedo(work, rows, keepWeather) {
  for (const { id, siteId, indoor } of rows) {
    if (!indoor) work.schedule('redoConditions', { gaugeId: id, siteId, keepWeather }, { key: `${id}:${keepWeather}` });
  }
}

export async function redoConditionsOfSite(work, siteId) {
  if (!work.app.weather) return;
  const placedBySite = (await gaugesOnSites(work.db, [siteId])).filter(({ lat, lng }) => lat === null || lng === null);
  scheduleRedo(work, placedBySite, false);
}

/** When the server starts with a weather source that it did not have before, every blank is looked up. */
export async function fillBlanksFromNewSource(app) {
  const source = hashSecret(JSON.stringify(app.config.weather ?? null));
  if ((await readFact(app.db, 'weatherSource')) === source) return;
  let page = app.weather ? await gaugesAfter(app.db, null, GAUGES_PER_STEP) : [];
  while (page.length > 0) {
    await transact(app, (work) => scheduleRedo(work, page, true));
    page = await gaugesAfter(app.db, page.at(-1).id, GAUGES_PER_STEP);
  }
  await writeFact(app.db, 'weatherSource', source);
}

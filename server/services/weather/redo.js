import { indexById } from '../../../domain/collections.js';
import { tookWeather, weatherCleared } from '../../../domain/conditions.js';
import { readFact, writeFact } from '../../data/facts.js';
import { gauges, gaugesAfter, gaugesOnSites } from '../../data/gauges.js';
import { readingsPage } from '../../data/readings.js';
import { sites } from '../../data/sites.js';
import { hasOwnPosition, isSameWeather, positionOf, scheduleWeather } from '../conditions/weather.js';
import { differ } from '../differ.js';
import { recordReadings } from '../readings/record.js';
import { hashSecret } from '../secrets.js';
import { transact, writeSites } from '../transaction.js';

const READINGS_PER_STEP = 2000;
const GAUGES_PER_STEP = 1000;

/**
 * Looks up the weather for a gauge's blanks and, unless `keepWeather`, for the readings that already took some. An
 * indoor gauge's is dropped. The newest are done now, and the rest as due work.
 */
export async function redoConditions(transaction, gaugeId, { keepWeather = false, after } = {}) {
  const gauge = await gauges.byId(transaction.db, gaugeId);
  if (!gauge || gauge.deletedAt !== null) return;
  const page = { after, limit: READINGS_PER_STEP, newestFirst: true, anyApproval: true };
  const rows = await readingsPage(transaction.db, gaugeId, page);
  if (gauge.indoor && !keepWeather) {
    const changes = rows
      .filter(tookWeather)
      .map((before) => ({ before, after: { ...before, ...weatherCleared(before) } }));
    await recordReadings(transaction, indexById([gauge]), changes, { latestOnly: true });
  }
  scheduleWeather(transaction, gauge, rows, { replace: !keepWeather });
  if (rows.length < READINGS_PER_STEP) return;
  const { id, takenAt } = rows.at(-1);
  transaction.schedule('redoConditions', { gaugeId, siteId: gauge.siteId, keepWeather, after: { id, takenAt } });
}

export const continueRedoing = (app, { gaugeId, siteId, ...options }) =>
  writeSites(app, [siteId], (transaction) => redoConditions(transaction, gaugeId, options));

function scheduleRedo(transaction, rows, keepWeather) {
  for (const { id, siteId, indoor } of rows) {
    if (!indoor)
      transaction.schedule('redoConditions', { gaugeId: id, siteId, keepWeather }, { key: `${id}:${keepWeather}` });
  }
}

const edited = (changes, fields) => changes.filter(({ before, after }) => before && differ(before, after, fields));

/**
 * Follows edits, as `{before, after}`, that moved gauges or sites, or took a gauge indoors or out. A pin that is only
 * put right keeps the weather.
 */
export async function redoConditionsAfterEdits(transaction, gaugeChanges, siteChanges) {
  for (const { before, after } of edited(gaugeChanges, ['indoor', 'lat', 'lng'])) {
    const site = await sites.byId(transaction.db, after.siteId);
    const siteBefore = siteChanges.find((change) => change.after.id === site.id)?.before ?? site;
    const stayed = isSameWeather(positionOf(before, siteBefore), positionOf(after, site));
    await redoConditions(transaction, after.id, { keepWeather: stayed && before.indoor === after.indoor });
  }
  if (!transaction.app.weather) return;
  for (const { before, after } of edited(siteChanges, ['lat', 'lng'])) {
    const placedBySite = (await gaugesOnSites(transaction.db, [after.id])).filter((gauge) => !hasOwnPosition(gauge));
    scheduleRedo(transaction, placedBySite, isSameWeather(before, after));
  }
}

/** When the server starts with a weather source that it did not have before, every blank is looked up. */
export async function fillBlanksFromNewSource(app) {
  const source = hashSecret(JSON.stringify(app.config.weather ?? null));
  if ((await readFact(app.db, 'weatherSource')) === source) return;
  let page = app.weather ? await gaugesAfter(app.db, null, GAUGES_PER_STEP) : [];
  while (page.length > 0) {
    await transact(app, (transaction) => scheduleRedo(transaction, page, true));
    page = await gaugesAfter(app.db, page.at(-1).id, GAUGES_PER_STEP);
  }
  await writeFact(app.db, 'weatherSource', source);
}

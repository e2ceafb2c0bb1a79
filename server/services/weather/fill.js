import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { distinct, indexById } from '../../../domain/collections.js';
import { blanksFilled, weatherCleared } from '../../../domain/conditions.js';
import { HOUR } from '../../../domain/time.js';
import { gauges } from '../../data/gauges.js';
import { readings, readingsPage } from '../../data/readings.js';
import { sites } from '../../data/sites.js';
import { SourceBusy } from '../../gateways/weather.js';
import { roughPositionOf, spanStart, wantsWeather, weatherAt } from '../conditions/weather.js';
import { differ } from '../differ.js';
import { recordReadings } from '../readings/record.js';
import { spend } from '../throttle.js';
import { writeSites } from '../transaction.js';

const READINGS_PER_STEP = 1000;
// When the source takes calls again, new readings have it to themselves for this long.
const HEAD_START = { new: 0, past: 5000 };

async function outdoorGauge(db, gaugeId) {
  const gauge = await gauges.byId(db, gaugeId);
  if (!gauge || gauge.deletedAt !== null || gauge.indoor) return null;
  return { gauge, position: roughPositionOf(gauge, await sites.byId(db, gauge.siteId)) };
}

async function askSource(app, age, position, time) {
  const { spans, pastLimits } = app.weather;
  for (const limit of age === 'past' ? pastLimits : []) {
    const { refusedUntil } = await spend(app, { what: 'past weather', ...limit }, limit.windowMs);
    if (refusedUntil) throw new SourceBusy(refusedUntil);
  }
  if (spans[age] === HOUR) return app.weather.lookUpRange(position, time, time);
  const start = spanStart(app.weather, age, time);
  return app.weather.lookUpRange(position, start, Math.min(start + spans[age] - HOUR, Math.max(time, app.now())));
}

/** The gauge's readings in the span that want weather, a page at a time. */
async function* wantingWeather({ db, weather }, age, { gaugeId, time, replace }) {
  const start = spanStart(weather, age, time);
  const range = { from: start - HOUR, to: start + weather.spans[age], limit: READINGS_PER_STEP, anyApproval: true };
  const wants = (reading) => spanStart(weather, age, reading.takenAt) === start && wantsWeather(reading, replace);
  let page = [];
  do {
    page = await readingsPage(db, gaugeId, { ...range, after: page.at(-1) });
    if (page.some(wants)) yield page.filter(wants);
    await letRequestsIn();
  } while (page.length === READINGS_PER_STEP);
}

async function writeWeather(transaction, asked, ids, found, replace) {
  const { db, app } = transaction;
  // The gauge may have moved, or gone indoors, while the source was answering. That has asked for its own look-up.
  const current = await outdoorGauge(db, asked.gauge.id);
  if (!current || differ(asked.position, current.position, ['lat', 'lng'])) return;
  const changes = (await readings.byIds(db, ids)).flatMap((before) => {
    const conditions = found.get(app.weather.hourOf(before.takenAt));
    if (!conditions || before.deletedAt !== null || before.gaugeId !== current.gauge.id) return [];
    const after = { ...before, ...(replace && weatherCleared(before)) };
    Object.assign(after, blanksFilled(after, conditions, 'weather'));
    return differ(before, after, ['tempC', 'humidityPct']) ? { before, after } : [];
  });
  const latestOnly = replace || changes.every(({ before }) => before.source === 'import');
  await recordReadings(transaction, indexById([current.gauge]), changes, { latestOnly });
}

export const storeWeather = (app, asked, ...answer) =>
  writeSites(app, [asked.gauge.siteId], (transaction) => writeWeather(transaction, asked, ...answer));

/**
 * Gives the weather to a gauge's readings in the span around `time`, with at most one call. Weather that is to be
 * replaced stays until there is an answer for its hour, so a source that no longer reaches that far erases nothing.
 */
async function fillSpan(app, age, job) {
  const asked = app.weather && (await outdoorGauge(app.db, job.gaugeId));
  if (!asked) return;
  let answer;
  const askOnce = () => (answer ??= askSource(app, age, asked.position, job.time));
  let unanswered = 0;
  for await (const page of wantingWeather(app, age, job)) {
    const times = distinct(page, 'takenAt');
    const found = await weatherAt(app, asked.position, times, askOnce);
    unanswered += times.filter((time) => !found.has(app.weather.hourOf(time))).length;
    await app.writer.run('storeWeather', asked, distinct(page, 'id'), found, job.replace);
  }
  if (unanswered > 0) throw new Error(`The weather source gave no temperature for ${unanswered} readings`);
}

// Being told to wait is not a failure, so it uses up none of a look-up's retries.
const fillOrWait = (age) => (app, job) =>
  fillSpan(app, age, job).catch((error) => {
    if (error instanceof SourceBusy) return { againAt: error.until + HEAD_START[age] };
    throw error;
  });

export const fillNewWeather = fillOrWait('new');
export const fillPastWeather = fillOrWait('past');

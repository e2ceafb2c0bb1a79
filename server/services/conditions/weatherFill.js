import { indexById } from '../../../domain/collections.js';
import { HOUR } from '../../../domain/time.js';
import { gauges } from '../../data/gauges.js';
import { readingsPage } from '../../data/readings.js';
import { sites } from '../../data/sites.js';
import { recordReadings } from '../readings/record.js';
import { writeSites } from '../transaction.js';
import { blanksFilled, changesOf, lacksConditions } from './origins.js';
import { placeAndHour, placeOf, weatherAt } from './weather.js';

// Far more than one gauge gets in the two hours around a time, even at one reading a second.
const READINGS_AROUND = 10_000;

async function outdoorGauge(db, gaugeId) {
  const gauge = await gauges.byId(db, gaugeId);
  if (!gauge || gauge.deletedAt !== null || gauge.indoor) return null;
  return { gauge, place: placeOf(gauge, await sites.byId(db, gauge.siteId)) };
}

/** Fills the blanks of a gauge's readings in the hour of `time`. */
export async function fillFromWeather(app, { gaugeId, time }) {
  const asked = app.weather && (await outdoorGauge(app.db, gaugeId));
  if (!asked) return;
  const found = await weatherAt(app, asked.place, time);
  const answered = placeAndHour(app, asked.place, time);

  await writeSites(app, [asked.gauge.siteId], async (transaction) => {
    // The gauge may have moved, or gone indoors, while the source was answering.
    const current = await outdoorGauge(transaction.db, gaugeId);
    if (!current) return;
    const window = { from: time - HOUR, to: time + HOUR, limit: READINGS_AROUND, anyApproval: true };
    const blank = (await readingsPage(transaction.db, gaugeId, window)).filter(
      (reading) => lacksConditions(reading) && placeAndHour(app, current.place, reading.takenAt) === answered,
    );
    const changes = changesOf(blank, (reading) => blanksFilled(reading, found, 'weather'));
    const latestOnly = blank.every(({ source }) => source === 'import');
    await recordReadings(transaction, indexById([current.gauge]), changes, { latestOnly });
  });
}

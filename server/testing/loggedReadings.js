import { randomUUID } from 'node:crypto';
import { indexById } from '../../domain/collections.js';
import { MINUTE } from '../../domain/time.js';
import { gauges } from '../data/gauges.js';
import { readings } from '../data/readings.js';
import { loggedId } from '../services/loggedIds.js';
import { recordReadings } from '../services/readings/record.js';
import { writeSites } from '../services/transaction.js';

const BATCH = 10_000;

/** Gives a gauge `count` made-up sensor readings, ten minutes apart and ending now. `fields` go into each. */
export async function addLoggedReadings(app, gauge, count, fields) {
  const sensorId = randomUUID();
  const start = app.now() - count * 10 * MINUTE;
  function reading(index) {
    const takenAt = start + index * 10 * MINUTE;
    const wave = Math.sin(index / 23);
    return readings.build({
      id: loggedId(sensorId, takenAt),
      gaugeId: gauge.id,
      takenAt,
      value: Math.round(1500 + 400 * wave) / 1000,
      tempC: Math.round(120 - 90 * wave) / 10,
      tempOrigin: 'sensor',
      humidityPct: 40 + (index % 50),
      humidityOrigin: 'sensor',
      source: 'sensor',
      approval: 'approved',
      ...fields,
    });
  }
  for (let done = 0; done < count; done += BATCH) {
    const length = Math.min(BATCH, count - done);
    const changes = Array.from({ length }, (_, index) => ({ before: null, after: reading(done + index) }));
    await writeSites(app, [gauge.siteId], async (transaction) =>
      recordReadings(transaction, indexById(await gauges.byIds(transaction.db, [gauge.id])), changes),
    );
  }
}

import { recalibrated } from '../../../domain/calibration.js';
import { RATE_PERIOD, rateAt } from '../../../domain/rate.js';
import { DAY } from '../../../domain/time.js';
import { readingsAround, readingsPage } from '../../data/readings.js';

/** Gauges with the `latest` reading and the `rate` that they had at a time. Those added since then are left out. */
export async function gaugesAsAt(db, gauges, time) {
  const earlier = [];
  for (const gauge of gauges) earlier.push(gauge.latest?.takenAt > time ? await woundBack(db, gauge, time) : gauge);
  return earlier.filter(({ latest, createdAt }) => latest || createdAt <= time);
}

async function woundBack(db, gauge, time) {
  const [stored] = await readingsPage(db, gauge.id, { to: time, limit: 1, newestFirst: true });
  // It was read afterwards, so it had not been archived yet.
  const unread = { ...gauge, status: 'active', latest: null, rate: null, verdict: null };
  if (!stored) return unread;
  const latest = recalibrated(gauge, stored);
  const around = await readingsAround(db, [{ gaugeId: gauge.id, at: latest.takenAt - RATE_PERIOD }]);
  const references = around.get(gauge.id).map((reading) => recalibrated(gauge, reading));
  return { ...unread, latest, rate: rateAt(gauge, latest, references) };
}

/**
 * By gauge, the reading that its change is counted from. That is the one before the latest, unless it would hide the
 * change: after a second look on a visit it is the last before `visitStart`, and for a sensor it is the last before the
 * period starts at `from`, or a day before the latest. The first reading stands in where there is none so early.
 */
export async function previousReadings(db, gauges, { from, visitStart = Infinity }) {
  const targets = gauges
    .filter(({ latest, firstTakenAt }) => latest?.takenAt > firstTakenAt)
    .map((gauge) => {
      const { takenAt, source } = gauge.latest;
      const before = source === 'sensor' ? (from ?? takenAt - DAY + 1) : visitStart;
      return { gauge, gaugeId: gauge.id, at: Math.max(gauge.firstTakenAt, Math.min(takenAt, before) - 1) };
    });
  const around = await readingsAround(
    db,
    targets.map(({ gaugeId, at }) => ({ gaugeId, at })),
  );
  return new Map(
    targets.map(({ gauge, at }) => {
      const reading = around.get(gauge.id)?.findLast(({ takenAt }) => takenAt <= at);
      return [gauge.id, reading && recalibrated(gauge, reading)];
    }),
  );
}

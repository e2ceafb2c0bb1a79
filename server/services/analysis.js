import { analyse } from '../../domain/analysis/analyse.js';
import { VERDICT_LIMITS, hasVerdict } from '../../domain/analysis/limits.js';
import { DAY, HOUR } from '../../domain/time.js';
import { gauges } from '../data/gauges.js';
import { badInput } from '../errors.js';
import { afterImport } from './series/rollUp.js';
import { cutAtReplacements } from './series/spans.js';
import { totalsIn } from './series/totals.js';
import { writeSites } from './transaction.js';

// Lets a sync or an import finish first. A sensor barely moves a fit of daily means, so it asks once a day, and waits,
// unless it has jumped.
const VERDICT_DELAY = 2000;
const SENSOR_VERDICT_DELAY = HOUR;

const dayOf = ({ takenAt }) => Math.floor(takenAt / DAY);
const hasJumped = ({ latest, unit }, was) =>
  Math.abs(latest?.value - was.latest?.value) >= VERDICT_LIMITS[unit]?.sureMovement;

/** The verdict on a gauge's row, from its daily rollups. With `to`, it is the verdict as at that time. */
export async function analyseGauge(db, gauge, { to = Infinity } = {}) {
  if (!hasVerdict(gauge)) throw badInput('Only crack, extensometer and tilt gauges have a verdict');
  const samples = [];
  const whole = gauge.latest && gauge.firstTakenAt <= to && [gauge.firstTakenAt, Math.min(gauge.latest.takenAt, to)];
  for (const span of whole ? cutAtReplacements(gauge, whole) : []) {
    for (const day of await totalsIn(db, gauge, span, { width: DAY, rollupWidth: DAY })) {
      samples.push({
        count: day.valueCount,
        takenAt: Math.round(day.timeSum / day.valueCount),
        value: day.valueSum / day.valueCount,
        min: day.valueMin,
        max: day.valueMax,
        tempC: day.tempCCount > 0 ? day.tempCSum / day.tempCCount : null,
      });
    }
  }
  if (samples.length > 0 && gauge.latest.takenAt <= to) samples.at(-1).last = gauge.latest.value;
  return analyse(gauge, samples);
}

/** Called in the transaction that changed a gauge or its readings. */
export function scheduleVerdict(transaction, { gauge, was, changes, recomputed }) {
  if (changes.length === 0 && !recomputed) return;
  if (gauge.verdict === null && (!hasVerdict(gauge) || gauge.readingCount < 2)) return;
  const onlySensor = !recomputed && changes.every(({ before, after }) => !before && after.source === 'sensor');
  const isRoutine = onlySensor && gauge.verdict !== null && !hasJumped(gauge, was);
  if (isRoutine && was.latest && changes.every(({ after }) => dayOf(after) === dayOf(was.latest))) return;
  transaction.schedule(
    'verdict',
    { gaugeId: gauge.id },
    { key: gauge.id, delay: isRoutine ? SENSOR_VERDICT_DELAY : VERDICT_DELAY },
  );
}

/** Keeps the verdict's word on the gauge, for lists. The fit runs outside the lock; a write meanwhile asks for another. */
export async function storeVerdict(app, { gaugeId }) {
  const gauge = await gauges.byId(app.db, gaugeId);
  if (!gauge) return;
  const later = gauge.denseCount > 0 && (await afterImport(app, gauge.siteId));
  if (later) return later;
  const verdict = hasVerdict(gauge) && gauge.latest ? (await analyseGauge(app.db, gauge)).verdict : null;
  if (verdict === gauge.verdict) return;
  await writeSites(app, [gauge.siteId], async (transaction) => {
    const current = await gauges.byId(transaction.db, gaugeId);
    if (current) await transaction.save(gauges, [{ ...current, verdict }]);
  });
}

import { randomUUID } from 'node:crypto';
import { tidy } from '../../domain/numbers.js';
import { DAY, HOUR, MINUTE, toIso } from '../../domain/time.js';
import { seededRandom } from '../random.js';
import { simulatedCrack } from '../sensor.js';

const TIME_PER_GAUGE = 4 * MINUTE;
const NO_ACCESS_SHARE = 0.03;

/** From 0 to 1 between two times, slowly at each end. */
function progress(time, from, to) {
  const share = Math.min(1, Math.max(0, (time - from) / (to - from)));
  return share * share * (3 - 2 * share);
}

/** Visits slip by a day or two, and start at any time of the working day. */
function visitTimes({ site, age, lastVisit }, now, random) {
  const times = [];
  for (let ago = lastVisit; ago < age; ago += Math.round(site.visitEveryDays * random.between(0.88, 1.15))) {
    times.unshift(now - (now % DAY) - ago * DAY + Math.round(random.between(9, 15) * HOUR));
  }
  return times;
}

/** What a person reads: the crack, which also wanders and feels the day's own weather, to the instrument's step. */
function reader({ crack, record }, job, now, random) {
  const measure = simulatedCrack({ ...crack, since: now - job.age * DAY });
  const works = job.works?.map((ago) => now - ago * DAY);
  let wander = 0;
  return (time, warmth) => {
    const { value, tempC } = measure(time);
    const felt = record.indoor ? 18 + (tempC + warmth - 12) / 4 : tempC + warmth;
    wander = 0.7 * wander + 0.025 * random.normal();
    const opened = crack.works ? crack.works * progress(time, ...works) : 0;
    const seen = value + (crack.perDegree ?? -0.01) * (felt - tempC) + opened + wander + 0.02 * random.normal();
    return { value: tidy(Math.round(seen / record.resolution) * record.resolution), tempC: Math.round(felt) };
  };
}

/** A job's visits and readings as `[entity, id, fields]`, oldest first. Each of its `gauges` has its `record`. */
export function simulateVisits(job, siteId, gauges, now) {
  const random = seededRandom(job.site.name);
  const readers = gauges.map((gauge) => ({ gaugeId: gauge.record.id, read: reader(gauge, job, now, random) }));
  return visitTimes(job, now, random).flatMap((start, index, times) => {
    const [visitId, warmth] = [randomUUID(), 2.5 * random.normal()];
    const missed = readers.filter(() => index > 0 && index < times.length - 1 && random.chance(NO_ACCESS_SHARE));
    const readings = readers
      .filter((one) => !missed.includes(one))
      .map(({ gaugeId, read }, stop) => {
        const time = start + (stop + 1) * TIME_PER_GAUGE;
        return ['reading', randomUUID(), { gaugeId, visitId, takenAt: toIso(time), ...read(time, warmth) }];
      });
    const visit = {
      ...{ siteId, startedAt: toIso(start), endedAt: toIso(start + (readers.length + 1) * TIME_PER_GAUGE) },
      skipped: missed.map(({ gaugeId }) => ({ gaugeId, reason: 'No access' })),
    };
    return [['visit', visitId, visit], ...readings];
  });
}

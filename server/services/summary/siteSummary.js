import { indexById } from '../../../domain/collections.js';
import { levelRank, rulesFor, shownLevel, worstLevel } from '../../../domain/levels.js';
import { sharedComment } from '../../../domain/links.js';
import { movementOf } from '../../../domain/movement.js';
import { sitePins } from '../../../domain/pins.js';
import { isStud } from '../../../domain/points.js';
import { SILENT_INTERVALS } from '../../../domain/sensors.js';
import { siteZone } from '../../../domain/sites.js';
import { DAY, MINUTE } from '../../../domain/time.js';
import { sharedDiary } from '../../data/diaryEntries.js';
import { rowsUnder } from '../../data/feed.js';
import { gaugesOnSites } from '../../data/gauges.js';
import { plans } from '../../data/plans.js';
import { points } from '../../data/points.js';
import { sensors } from '../../data/sensors.js';
import { loadRules } from '../../data/triggers.js';
import { zones } from '../../data/zones.js';
import { gaugesAsAt, previousReadings } from './asAt.js';

const natural = new Intl.Collator('en', { numeric: true }).compare;
const UNIT_ORDER = ['mm', 'deg', 'pctRH'];

export const liveOnSite = async (db, table, siteId) =>
  (await rowsUnder(db, table, 'siteId', siteId)).filter(({ deletedAt }) => deletedAt === null);

const worstFirst = (a, b) =>
  levelRank(a.level) - levelRank(b.level) ||
  (a.gauge.status === 'archived') - (b.gauge.status === 'archived') ||
  !a.gauge.latest - !b.gauge.latest ||
  UNIT_ORDER.indexOf(a.gauge.unit) - UNIT_ORDER.indexOf(b.gauge.unit) ||
  Math.abs(b.movement) - Math.abs(a.movement) ||
  natural(a.gauge.label, b.gauge.label) ||
  natural(a.gauge.id, b.gauge.id);

/** Only a sensor's present silence is stored. An earlier one shows as a gap in its measurements. */
function sensorAsAt(sensor, { latest }, time, isStillLatest) {
  const allowed = sensor ? SILENT_INTERVALS * sensor.transmitIntervalMin * MINUTE : DAY;
  if (sensor && isStillLatest && !(sensor.lastSeenAt > time))
    return { offline: sensor.offline && time - sensor.quietSince >= allowed };
  return { offline: latest?.source === 'sensor' && time - latest.takenAt > allowed };
}

// These name each field that a client gets, so that nothing about an author, a guest or access can reach a page.

const pick = (record, names) => record && Object.fromEntries(names.split(/\s+/).map((name) => [name, record[name]]));

const GAUGE_FIELDS = `id label type kind model unit status indoor pointId axis pin baseLengthMm alphaPerC refTempC zero factor
  resolution baseline baselineReadingId replacements firstTakenAt readingCount rate verdict verdictChoice`;

export const sharedReading = (reading) =>
  reading && { ...pick(reading, 'id takenAt value asRead source tempC'), comment: sharedComment(reading) };

const sharedGauge = (gauge) => ({ ...pick(gauge, GAUGE_FIELDS), latest: sharedReading(gauge.latest) });

const sharedRule = (rule) => pick(rule, 'gaugeId zoneId type enabled level series op value action');

/**
 * These gauges of a site as `{gauge, stored, zone, rules, level, movement, previous}`. The `gauge` is as at `to`, or as it
 * is `stored` now. `from` and `visitStart` are as for `previousReadings`.
 */
export async function gaugeEntries({ db, now }, site, present, { to, ...period } = {}) {
  const gauges = to === undefined ? present : await gaugesAsAt(db, present, to);
  const [storedById, rulesNear] = [indexById(present), await loadRules(db, gauges)];
  const zonesById = indexById(await liveOnSite(db, zones, site.id));
  const sensorsById = indexById(await liveOnSite(db, sensors, site.id));
  const previous = await previousReadings(db, gauges, period);
  return gauges.map((gauge) => {
    const [stored, linked] = [storedById.get(gauge.id), sensorsById.get(gauge.sensorId)];
    const rules = rulesFor(gauge, rulesNear(gauge));
    const sensor = to === undefined ? linked : sensorAsAt(linked, gauge, to, gauge === stored);
    return {
      gauge: sharedGauge(gauge),
      stored,
      zone: zonesById.get(gauge.zoneId)?.name ?? null,
      rules: rules.map(sharedRule),
      level: shownLevel(gauge, { rules, site, sensor, now: to ?? now() }),
      movement: gauge.latest && movementOf(gauge, gauge.latest),
      previous: previous.get(gauge.id) ?? null,
    };
  });
}

// A point is reported by its opening and shear. A distance between its studs says little, unless it is past a limit.
const isReported = ({ gauge, level }) => !isStud(gauge) || level === 'red' || level === 'amber';

/**
 * What a client is told of a whole site, on its link and in its reports.
 *
 *   site     only the fields that a client may read
 *   level    the worst of its gauges'
 *   entries  of `gaugeEntries`, worst first
 *   studs    the same for the gauges that only feed a point's figures
 *   plans    [{id, name, width, height, storageKey, pins}], those that have pins
 *   diary    the shared entries
 */
export async function siteSummary(app, site, period) {
  const { db } = app;
  const all = (await gaugeEntries(app, site, await gaugesOnSites(db, [site.id]), period)).sort(worstFirst);
  const entries = all.filter(isReported);
  const withLevels = all.map(({ gauge, level }) => ({ ...gauge, level }));
  const pins = sitePins(withLevels, await liveOnSite(db, points, site.id));
  return {
    site: { ...pick(site, 'name address reference client units'), timeZone: siteZone(site) },
    level: worstLevel(entries.map(({ level }) => level)),
    entries,
    studs: all.filter((entry) => !isReported(entry)),
    plans: withPins(await liveOnSite(db, plans, site.id), pins),
    diary: await sharedDiary(db, site.id),
  };
}

function withPins(sitePlans, pins) {
  const shown = (pin) => pick(pin, 'label x y level');
  return sitePlans
    .sort((a, b) => natural(a.name, b.name))
    .map(({ id, name, width, height, storageKey }) => ({
      ...{ id, name, width, height, storageKey },
      pins: pins.filter(({ planId }) => planId === id).map(shown),
    }))
    .filter((plan) => plan.pins.length > 0);
}

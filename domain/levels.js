import { isStud } from './points.js';
import { isLate, nextVisitOf } from './schedule.js';
import { judge } from './thresholds.js';
import { DAY, toMs } from './time.js';

// A rule is a `threshold`, which belongs to one gauge, or a `trigger`, which covers the gauges of one type on a site or
// in a zone. Each is amber or red. Every rule that covers a gauge counts, and the worst that is passed is its level.

/** What a gauge or a site can show, worst first. `tone` names a colour of the palette, and `icon` an Ionicon. */
export const LEVELS = {
  red: { name: 'Red', tone: 'danger', icon: 'alert-circle' },
  amber: { name: 'Amber', tone: 'warning', icon: 'warning' },
  silent: { name: 'Sensor silent', tone: 'neutral', icon: 'cloud-offline' },
  overdue: { name: 'Overdue', tone: 'neutral', icon: 'time' },
  unjudged: { name: 'Cannot be judged', tone: 'neutral', icon: 'help-circle' },
  green: { name: 'Green', tone: 'success', icon: 'checkmark-circle' },
};
const WORST_FIRST = Object.keys(LEVELS);

/** For sorting: 0 is the worst, and no level comes last. */
export const levelRank = (level) => (level ? WORST_FIRST.indexOf(level) : WORST_FIRST.length);

/** Null if there is none. A site shows the worst of its gauges' `shownLevel`. */
export const worstLevel = (levels) => WORST_FIRST.find((level) => levels.includes(level)) ?? null;

/** What a mail's subject or a notification's title starts with, for these alerts. */
export function levelTag(alerts) {
  const worst = worstLevel(alerts.map(({ level }) => level));
  return worst ? `[${LEVELS[worst].name}] ` : '';
}

/** A threshold that a phone stored before there were levels has none. */
export const levelOfRule = (rule) => rule.level ?? 'red';

/** Whether a rule is about this gauge, switched on or not. Three studs are judged by their opening and shear. */
export function coversGauge(rule, gauge) {
  if (rule.gaugeId) return rule.gaugeId === gauge.id;
  if (isStud(gauge)) return false;
  const inZone = !rule.zoneId || rule.zoneId === gauge.zoneId;
  return rule.siteId === gauge.siteId && rule.type === gauge.type && inZone && gauge.status !== 'archived';
}

export const appliesTo = (rule, gauge) => rule.enabled && rule.deletedAt == null && coversGauge(rule, gauge);

/** Those of these thresholds and triggers that judge the gauge. */
export const rulesFor = (gauge, rules) => rules.filter((rule) => appliesTo(rule, gauge));

/**
 * What a reading, saved or not, reaches: `{level, passed, unjudged}`. `passed` are the rules whose limit it is outside,
 * worst first, and `unjudged` those that it has no value for. `level` is red, amber, green, or null if no rule can judge
 * it. `rate` is the rate at that reading, from `rateAt`.
 */
export function levelReached(gauge, rules, reading, rate) {
  const applying = rulesFor(gauge, rules);
  const states = applying.map((rule) => (reading ? judge(rule, gauge, reading, rate).state : null));
  const unjudged = applying.filter((rule, index) => states[index] === null);
  const passed = applying
    .filter((rule, index) => states[index] === 'outside')
    .sort((a, b) => levelRank(levelOfRule(a)) - levelRank(levelOfRule(b)));
  if (passed.length > 0) return { level: levelOfRule(passed[0]), passed, unjudged };
  return { level: unjudged.length < applying.length ? 'green' : null, passed, unjudged };
}

/** As `levelReached`, for the gauge's latest reading. Its `level` is the one on the gauge's record. */
export const latestLevel = (gauge, rules) => levelReached(gauge, rules, gauge.latest, gauge.rate);

/** A gauge is due on the day that its site's interval ends, and overdue from the day after. */
export function isOverdue(gauge, site, now) {
  // The first test spares most gauges a look at the site's calendar.
  const isOld = now - toMs(gauge.latest?.takenAt) > (site?.visitEveryDays - 1) * DAY;
  return isOld && isLate(nextVisitOf(site, gauge.latest.takenAt, now));
}

/**
 * The key of `LEVELS` to show for a gauge, or null if it is archived or has no rule. Amber and red stand however old
 * the reading is. Green says that all is well now, so it needs a current reading that every rule could judge.
 */
export function shownLevel(gauge, { rules, site, sensor, now }) {
  const { level, passed, unjudged } = latestLevel(gauge, rules);
  if (gauge.status === 'archived' || (level === null && unjudged.length === 0)) return null;
  if (passed.length > 0) return level;
  if (sensor ? sensor.offline || sensor.idle : gauge.latest?.source === 'sensor') return 'silent';
  if (isOverdue(gauge, site, now)) return 'overdue';
  return unjudged.length > 0 ? 'unjudged' : 'green';
}

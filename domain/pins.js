import { groupBy, indexById } from './collections.js';
import { LEVELS, worstLevel } from './levels.js';
import { LIGHT } from './palette.js';

// What a pin says and how it looks: on the map, on a plan, on a link and in a report.

// Maps and drawings are light in either scheme. The palette's amber is for text, and as a fill it would pass for red.
const AMBER = { fill: '#f5a623', ink: LIGHT.ink };

const withColours = (state) => ({
  ...state,
  ...(state.tone === 'warning' ? AMBER : { fill: LIGHT[state.tone], ink: LIGHT.onFill }),
});

const atLevel = (key) => ({
  ...LEVELS[key],
  level: key,
  name: LEVELS[key].name.toLowerCase(),
  applies: ({ level }) => level === key,
});

const isUnsent = ({ syncState = 'synced', unsentCount }) => syncState !== 'synced' || unsentCount > 0;

/** Most urgent first. Work that waits is blue, so that it is not taken for the amber level. */
const PIN_STATES = [
  ...['red', 'amber'].map(atLevel),
  { name: 'open alert', tone: 'danger', icon: 'notifications', applies: ({ openAlerts }) => openAlerts > 0 },
  { name: 'awaiting approval', tone: 'accent', icon: 'hourglass', applies: ({ pendingCount }) => pendingCount > 0 },
  { name: 'not synced', tone: 'accent', icon: 'cloud-upload', applies: isUnsent },
  ...['silent', 'overdue', 'unjudged', 'green'].map(atLevel),
  { tone: 'accent', applies: ({ status }) => status !== 'archived' },
  { name: 'archived', tone: 'neutral', icon: 'archive', applies: () => true },
].map(withColours);

/**
 * The state of a gauge or a site whose `level` is the one to show, as `{name, icon, tone, fill, ink}`. With nothing to
 * say, it has no name or icon. Leave out `openAlerts` and `pendingCount` where the reader is not of the team.
 */
export const pinState = (record) => PIN_STATES.find(({ applies }) => applies(record));

/** The state of several pins that are drawn as one. */
export const mostUrgent = (states) => PIN_STATES.find((state) => states.includes(state));

export const mostUrgentFirst = (a, b) => PIN_STATES.indexOf(a.state) - PIN_STATES.indexOf(b.state);

/**
 * The pins of a site, as `{id, entity, label, planId, x, y, level, state, gauges}`, in the order of its `gauges`. These
 * come with the `level` to show. A point is one pin, where the first of its gauges is pinned, and shows their worst.
 * What is on no plan has no `planId`, and what is archived is left out.
 */
export function sitePins(gauges, points = []) {
  const pointsById = indexById(points);
  const active = gauges.filter(({ status }) => status !== 'archived');
  return [...groupBy(active, (gauge) => pointsById.get(gauge.pointId) ?? gauge)].map(([{ id, label }, own]) => ({
    id,
    entity: pointsById.has(id) ? 'point' : 'gauge',
    label,
    ...own.find(({ pin }) => pin)?.pin,
    level: worstLevel(own.map(({ level }) => level)),
    state: mostUrgent(own.map(pinState)),
    gauges: own,
  }));
}

export const pinsOnPlan = (plan, gauges, points) => sitePins(gauges, points).filter(({ planId }) => planId === plan.id);

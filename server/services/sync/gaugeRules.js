import { distinct } from '../../../domain/collections.js';
import { impliedByGaugeEdit } from '../../../domain/gaugeEdits.js';
import { LAYOUTS } from '../../../domain/points.js';
import { addsReplacement, closingTimeOf, mergeReplacements, replacementKey } from '../../../domain/replacement.js';
import { gaugesInPoints, points } from '../../data/points.js';
import { readings } from '../../data/readings.js';
import { invalidFields } from '../../errors.js';

/**
 * Loads what these changes to gauges depend on: their points with the other gauges in them, and the readings of their
 * replacements.
 */
export async function loadGaugeContext(db, batch, changes) {
  const written = changes.filter(({ entity, fields }) => entity === 'gauge' && fields);
  const regrouped = written
    .filter(({ fields }) => fields.axis)
    .flatMap(({ recordId }) => batch.get('gauge', recordId) ?? []);
  batch.load('point', await points.byIds(db, distinct(regrouped, 'pointId')));
  batch.load('gauge', await gaugesInPoints(db, distinct(batch.all('point'), 'id')));

  for (const { recordId, fields } of written) {
    const gauge = fields.replacements && batch.get('gauge', recordId);
    if (!gauge) continue;
    const ids = gauge.replacements.flatMap(({ closingId, openingId }) => [closingId, openingId]).filter(Boolean);
    const own = (await readings.byIds(db, ids)).filter(({ gaugeId }) => gaugeId === gauge.id);
    batch.load('reading', own);
  }
}

function dateBackRepeatedClosings(batch, gauge, written) {
  for (const step of mergeReplacements(gauge.replacements, written).repeated) {
    const closing = batch.get('reading', step.closingId);
    if (closing?.gaugeId === gauge.id) batch.put('reading', { ...closing, takenAt: closingTimeOf(step) });
  }
}

/** The app undoes a replacement by deleting its readings and leaving it out. Any other that it leaves out is news to it. */
function withUnseenReplacements(batch, gauge, written) {
  const keys = new Set(written.map(replacementKey));
  const leftOut = gauge.replacements.filter((step) => !keys.has(replacementKey(step)));
  const standing = leftOut.filter(({ openingId }) => !batch.get('reading', openingId)?.deletedAt);
  return standing.length < leftOut.length ? [...written, ...standing] : written;
}

function axisError(batch, { id, pointId, axis, unit }) {
  const point = pointId && axis && batch.get('point', pointId);
  if (!point) return null;
  const { axes, results } = LAYOUTS[point.layout];
  if (![...axes, ...results].includes(axis)) return `Must be one of ${axes.join(', ')}`;
  if (point.layout === 'three-stud' && unit !== 'mm') return 'The distances between studs are in millimetres';
  const others = batch
    .all('gauge')
    .filter((other) => other.pointId === pointId && other.id !== id && other.deletedAt === null);
  const holder = others.find((other) => other.axis === axis);
  if (holder) return `${holder.label} is already this axis of ${point.label}`;
  return others.some((other) => other.unit !== unit) ? 'The gauges of a point must all measure in one unit' : null;
}

function checkAxis(batch, gauge) {
  const axis = axisError(batch, gauge);
  if (axis) throw invalidFields({ axis });
}

export const gaugeRules = {
  create: checkAxis,
  edit(batch, current, fields) {
    if (fields.pointId || fields.axis) checkAxis(batch, { ...current, ...fields });
    const { replacements } = fields;
    function derive(gauge, won) {
      // A replacement happened, however late the news of it comes.
      const isReplaced = replacements && addsReplacement(current.replacements, replacements);
      if (isReplaced) dateBackRepeatedClosings(batch, current, replacements);
      const list = isReplaced ? replacements : won.replacements && withUnseenReplacements(batch, current, replacements);
      Object.assign(gauge, impliedByGaugeEdit(current, list ? { ...won, replacements: list } : won));
      if (gauge.unit !== current.unit) gauge.clocks.unitChange = gauge.clocks.unit;
    }
    return { derive };
  },
};

import { AXIS_NAMES, axisLabel, isDerived, LAYOUTS } from '../../../domain/points.js';
import { directionName } from '../../../domain/schemas/points.js';
import { checkFields } from '../../../domain/schemas/records.js';
import { derivedWrites } from '../../utils/gaugeEntry.js';
import { refusing } from '../../utils/readingEntry.js';
import { idsFrom, pick } from '../../utils/records.js';
import { useDraftForm } from '../Form/useDraftForm.js';
import { useGaugeQuestions } from '../Gauge/useGaugeQuestions.js';
import { useRound } from '../Reading/useRound.js';
import { useSave } from '../Sync/useSave.js';

// The form holds each axis's gauge under the axis's own name, and its directions under names such as `x plus`.
export const SIGNS = ['plus', 'minus'];
export const directionField = (axis, sign) => `${axis} ${sign}`;

function startingValuesOf(point) {
  const ofAxis = (axis) => [
    [axis, point?.gauges[axis]?.id ?? null],
    ...SIGNS.map((sign) => [directionField(axis, sign), point?.directionNames?.[axis]?.[sign] ?? '']),
  ];
  return {
    label: point?.label ?? '',
    layout: point?.layout ?? 'two-axis',
    ...Object.fromEntries(Object.keys(AXIS_NAMES).flatMap(ofAxis)),
    zoneId: point?.zoneId ?? null,
    indoor: Boolean(point?.read[0]?.indoor),
  };
}

function axisError(layout, gauge, earlier) {
  if (!gauge) return 'Required';
  if (earlier.includes(gauge)) return 'Already another axis';
  if (layout === 'three-stud' && gauge.unit !== 'mm') return 'Must measure a length';
  return earlier[0] && earlier[0].unit !== gauge.unit && `Must measure in the same unit as ${earlier[0].label}`;
}

function checkPointForm(values, siteId, choices) {
  const { label, layout } = values;
  const { axes, results } = LAYOUTS[layout];
  const gauges = axes.map((axis) => choices.find(({ id }) => id === values[axis]));
  const namesOf = (axis) => Object.fromEntries(SIGNS.map((sign) => [sign, values[directionField(axis, sign)]]));
  const directionNames = Object.fromEntries(results.map((axis) => [axis, namesOf(axis)]));
  const { fields, errors } = checkFields('point', { siteId, label, layout, directionNames });
  const directionFields = results.flatMap((axis) => SIGNS.map((sign) => directionField(axis, sign)));
  const refusal = refusing({
    ...errors,
    ...Object.fromEntries(axes.map((axis, index) => [axis, axisError(layout, gauges[index], gauges.slice(0, index))])),
    ...Object.fromEntries(
      directionFields.map((name) => [name, directionName.safeParse(values[name]).error?.issues[0].message]),
    ),
  });
  return refusal ?? { fields: { fields, gauges } };
}

/**
 * Groups a site's gauges into a point, or edits `point`. Submitting with a status, `archived` or `active`, gives that to
 * all its gauges. Also gives the `free` gauges, which are in no point.
 */
export function usePointForm({ siteId, point: current, onSaved }) {
  const { saveMany, remove } = useSave();
  const questions = useGaugeQuestions(siteId);
  const free = useRound(siteId).rows.filter((row) => row.entity === 'gauge' && !isDerived(row));
  const derived = Object.values(current?.gauges ?? {}).filter(isDerived);

  async function onSubmit({ fields, gauges }, { changes, draft, intent: status }) {
    const point = { ...fields, id: current?.id ?? draft.id };
    const ownIds = [point, ...gauges].map(({ id }) => id);
    if ('label' in changes && !(await questions.acceptsLabel(point.label, ownIds))) return;
    if (changes.indoor && !(await questions.acceptsIndoors(gauges))) return;

    const shared = { ...pick(changes, ['zoneId', 'indoor']), ...(status && { status }), pointId: point.id };
    function write(gauge, axis) {
      const followsLabel = current && gauge.label === axisLabel(current, axis);
      return {
        entity: 'gauge',
        id: gauge.id,
        fields: { ...shared, axis, ...(followsLabel && { label: axisLabel(point, axis) }) },
      };
    }
    const writes = [
      { entity: 'point', id: point.id, fields },
      ...(current
        ? derived.map((gauge) => write(gauge, gauge.axis))
        : derivedWrites(point, gauges[0], idsFrom(point.id))),
      ...gauges.map((gauge, index) => write(gauge, LAYOUTS[point.layout].axes[index])),
    ];
    await saveMany(writes, { whole: true });
    onSaved(point.id);
    await draft.clear();
  }

  const form = useDraftForm(`point:${siteId}:${current?.id ?? 'new'}`, {
    editing: Boolean(current),
    initial: startingValuesOf(current),
    check: (values) => checkPointForm(values, siteId, [...free, ...(current?.read ?? [])]),
    onSubmit,
  });

  async function ungroup() {
    await remove('point', current);
    for (const gauge of derived) await remove('gauge', gauge);
  }
  return { form, free, ungroup };
}

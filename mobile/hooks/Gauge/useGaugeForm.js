import {
  calibrationEdit,
  calibrationOf,
  figureAsRead,
  figuresOf,
  isSameCalibration,
} from '../../../domain/calibration.js';
import { mayBecomeZero } from '../../../domain/figures.js';
import { studPosition } from '../../../domain/points.js';
import { toIso, toMs } from '../../../domain/time.js';
import {
  ALL_FIRST_FIELDS,
  BLANK_GAUGE,
  checkGaugeForm,
  firstFields,
  instrumentChoiceOf,
  NEW_ZONE,
  newGaugeWrites,
} from '../../utils/gaugeEntry.js';
import { changedFields, idsFrom, startingValues } from '../../utils/records.js';
import { useDraftForm } from '../Form/useDraftForm.js';
import { useDialog } from '../Modal/useFeedback.js';
import { useEntryQuestions } from '../Reading/useEntryQuestions.js';
import { typedStampOf, useTimedForm } from '../Reading/useTimedForm.js';
import { useSensorLink } from '../Sensor/useSensorLink.js';
import { useZones } from '../Site/useSites.js';
import { useClock } from '../Sync/useClock.js';
import { useSave } from '../Sync/useSave.js';
import { useGaugeQuestions } from './useGaugeQuestions.js';

/**
 * Makes a gauge or a point, at any `pin`, or edits `gauge`. Submitting with a status, `archived` or `active`, sets that too.
 * `onSaved(screen, params)` is told where to go next.
 */
export function useGaugeForm({ siteId, gauge: current, pin, onSaved }) {
  const { saveMany, newId } = useSave();
  const { notify } = useDialog();
  const sensor = useSensorLink();
  const zones = useZones(siteId);
  const clock = useClock();
  const questions = { ...useGaugeQuestions(siteId), ...useEntryQuestions() };

  // Each of these two gives `{writes, next}` once its questions are answered, or null to stop.

  async function agreedGauge(fields, values, draftId) {
    const figures = Object.fromEntries(firstFields(values).map((name) => [name, values[name]]));
    if (values.layout === 'three-stud') {
      if (figures.ab !== null && !studPosition(figures) && !(await questions.acceptsStuds('no-triangle'))) return null;
    } else {
      const needZero = Object.values(figures).filter((asRead) => mayBecomeZero(fields, asRead));
      for (const asRead of needZero) if (!(await questions.acceptsZero(fields, asRead))) return null;
    }
    return {
      writes: newGaugeWrites({ ...fields, pin }, values, {
        idOf: idsFrom(draftId),
        stamp: typedStampOf(values) ?? clock.stamp(),
      }),
      next: values.layout ? ['Point', { pointId: draftId }] : ['Gauge', { gaugeId: draftId }],
    };
  }

  async function agreedEdit(fields, changes, status) {
    const { zero, factor, ...edit } = { ...changedFields(fields, changes), ...(status && { status }) };
    if ('type' in changes) edit.unit = fields.unit;
    if ('baselineFigure' in changes) {
      const takenAt = toIso(toMs(current.baseline.takenAt));
      edit.baseline = { value: figuresOf(current, { asRead: changes.baselineFigure, takenAt }).value, takenAt };
    }
    if (changes.indoor && !(await questions.acceptsIndoors([current]))) return null;

    const gaugeId = current.id;
    const writes = [{ entity: 'gauge', id: gaugeId, fields: edit }];
    if (!isSameCalibration(current, fields)) {
      const reason = current.latest ? await questions.askWhyRecalibrated(current) : 'mistake';
      if (!reason) return null;
      // A sensor sends its own opening reading. Anything else must be read, which is a replacement.
      const isReadAnew = reason === 'instrument' && !current.sensorId;
      if (isReadAnew) return { writes, next: ['ReplaceGauge', { gaugeId, ...calibrationOf(fields) }] };
      // An edit of its own, so that it also recomputes a baseline typed along with it.
      writes.push({
        entity: 'gauge',
        id: gaugeId,
        fields: calibrationEdit(current, fields, reason, toIso(clock.now())),
      });
    }
    return { writes, next: ['Gauge', { gaugeId }] };
  }

  async function onSubmit({ gauge, zone, serial, values }, { changes, draft, intent }) {
    const id = current?.id ?? draft.id;
    if ('label' in changes && !(await questions.acceptsLabel(gauge.label, [id]))) return;

    const namesake = zone && zones.find(({ name }) => name.toLowerCase() === zone.name.toLowerCase());
    const zoned = zone && { zoneId: namesake?.id ?? newId() };
    const fields = { ...gauge, ...zoned };
    const agreed = await (current
      ? agreedEdit(fields, { ...changes, ...zoned }, intent)
      : agreedGauge(fields, values, id));
    if (!agreed) return;

    if (serial) await sensor.check(serial, siteId);
    const zoneWrites = zone && !namesake ? [{ entity: 'zone', id: fields.zoneId, fields: zone }] : [];
    await saveMany([...zoneWrites, ...agreed.writes], { whole: Boolean(values.layout) });
    onSaved(...agreed.next);
    await draft.clear();
    if (serial) {
      await sensor
        .link(id, serial)
        .catch(({ message }) => notify({ title: 'The gauge was saved without its sensor', message }));
    }
  }

  const initial = {
    ...startingValues(BLANK_GAUGE, current),
    ...(zones.length === 0 && { zoneId: NEW_ZONE }),
    ...(current && { instrument: instrumentChoiceOf(current) }),
    ...(current?.baseline && { baselineFigure: figureAsRead(figuresOf(current, current.baseline)) }),
  };
  const check = (values) => checkGaugeForm(values, siteId, current);
  const form = useDraftForm(`gauge:${siteId}:${current?.id ?? 'new'}`, {
    editing: Boolean(current),
    initial,
    check,
    onSubmit,
  });
  return useTimedForm(form, ALL_FIRST_FIELDS);
}

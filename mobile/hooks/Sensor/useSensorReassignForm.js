import { useState } from 'react';
import { checkFields } from '../../../domain/schemas/records.js';
import { reassignmentSchema, moveTimes } from '../../../domain/schemas/sensors.js';
import { checkWith, useForm } from '../Form/useForm.js';
import { useSave } from '../Sync/useSave.js';
import { useSensorActions } from './useSensorActions.js';

export const NEW_GAUGE = 'new';

/** The same instrument in another place: what belongs to the instrument is carried over. */
const successorOf = ({ type, model, unit, baseLengthMm, alphaPerC, refTempC }, { siteId, label }) => ({
  ...{ type, model, unit, baseLengthMm, alphaPerC, refTempC },
  ...{ kind: 'connected', siteId, label },
});

/** Moves a sensor to a gauge that exists, or to a new one like the `present` gauge. */
export function useSensorReassignForm({ sensor, present, onMoved }) {
  const { reassign } = useSensorActions(sensor);
  const { save, newId } = useSave();
  // One id per site, so that trying again after a failure makes no second gauge there.
  const [newGaugeIds] = useState(() => new Map());
  function newGaugeIdOn(siteId) {
    if (!newGaugeIds.has(siteId)) newGaugeIds.set(siteId, newId());
    return newGaugeIds.get(siteId);
  }

  function check(values) {
    const isNew = values.gaugeId === NEW_GAUGE;
    const gauge = isNew ? checkFields('gauge', successorOf(present, values)) : {};
    const move = checkWith(reassignmentSchema)({
      ...values,
      gaugeId: isNew ? newGaugeIdOn(values.siteId) : values.gaugeId,
    });
    const errors =
      move.errors ?? gauge.errors ?? moveTimes(move.fields, sensor.moved && sensor.installedAt, Date.now()).errors;
    return errors ? { errors } : { fields: { move: move.fields, gauge: gauge.fields } };
  }

  return useForm({
    initial: { siteId: sensor.siteId, gaugeId: null, label: '', removedAt: null, installedAt: null },
    check,
    async onSubmit({ move, gauge }) {
      if (gauge) await save('gauge', gauge, move.gaugeId);
      await reassign(move);
      onMoved();
    },
  });
}

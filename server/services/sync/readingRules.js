import { mayManage, ONLY_FOR } from '../../../domain/roles.js';
import { borrowedConditionsCleared, withOrigins } from '../../../domain/conditions.js';
import { figuresWritten, unitChangedError, valueError } from '../../../domain/schemas/gauges.js';
import { conflict, forbidden, invalidFields } from '../../errors.js';
import { isPastRetention } from '../purge/purge.js';
import { differences, historyEntry } from '../readings/history.js';

const takenAtOf = (batch, text) => Math.min(Date.parse(text), batch.now);

function note(batch, change, reading, action, changes) {
  batch.history.push(historyEntry(reading, { userId: batch.userId, action, changes, at: change.at, now: batch.now }));
}

/** A client that does not say which unit it meant is taken at the unit that the gauge had when the value was entered. */
function refuseOtherUnit(gauge, { fields, at, writer }) {
  const [changedAt, changedBy] = gauge.clocks?.unitChange ?? [];
  if (!fields.unit && changedAt >= at && changedBy !== writer) throw invalidFields({ unit: unitChangedError(gauge) });
}

function refuseDerived({ source }) {
  if (source === 'derived') throw forbidden('This reading is worked out from its point’s studs. Change theirs.');
}

export const readingRules = {
  parent: 'gauge',
  forbidden: 'You can change only your own readings',

  create(batch, reading, change, gauge) {
    refuseOtherUnit(gauge, change);
    reading.takenAt = reading.takenAt ? takenAtOf(batch, reading.takenAt) : change.at;
    // Only now is its time known, and with that its calibration.
    Object.assign(reading, figuresWritten(gauge, reading, reading));
    const outOfRange = valueError(gauge, reading.value);
    if (outOfRange) throw invalidFields({ value: outOfRange });
    reading.authorId = batch.userId;
    reading.changeId = change.id;
    reading.approval = 'approved';
    Object.assign(reading, withOrigins(batch.get('gauge', reading.gaugeId), reading));
  },

  edit(batch, current, { tempOrigin, humidityOrigin, approval, commentShared, source, unit, ...values }, actor) {
    refuseDerived(current);
    if (current.source === 'erased') throw conflict('This reading was erased with its author’s account');
    if (values.takenAt) values.takenAt = takenAtOf(batch, values.takenAt);
    const gauge = batch.get('gauge', current.gaugeId);
    const figures = figuresWritten(gauge, values, current);
    if (figures) Object.assign(values, figures);
    else delete values.asRead;
    if (source && (current.source === 'manual' || current.source === 'camera')) values.source = source;
    if ((approval || commentShared !== undefined) && current.source === 'guest') {
      if (!mayManage(actor.role)) throw forbidden(ONLY_FOR.engineer);
      if (approval) values.approval = approval;
      if (commentShared !== undefined) values.commentShared = Boolean(commentShared);
    }
    function derive(reading, won) {
      // Conditions that were looked up for the old time say nothing about the new one.
      if (reading.takenAt !== current.takenAt) Object.assign(reading, borrowedConditionsCleared(current), won);
      Object.assign(reading, withOrigins(batch.get('gauge', reading.gaugeId), { ...won, tempOrigin, humidityOrigin }));
      reading.edited =
        current.edited ||
        Object.keys(differences(current, won)).some((name) => name !== 'approval' && name !== 'commentShared');
    }
    return { values, derive };
  },

  recordEdit(batch, change, current, { won, lost }) {
    if (isPastRetention(current, batch.now)) return;
    for (const [action, values] of Object.entries({ edited: won, lost })) {
      const changes = differences(current, values);
      if (Object.keys(changes).length > 0) note(batch, change, current, action, changes);
    }
  },

  remove(batch, current, change) {
    refuseDerived(current);
    note(batch, change, current, 'deleted', differences(current, { value: null }));
  },
};

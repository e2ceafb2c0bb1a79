import { mayManage, ONLY_FOR } from '../../../domain/roles.js';
import { borrowedConditionsCleared, withOrigins } from '../../../domain/conditions.js';
import { conflict, forbidden } from '../../errors.js';
import { isPastRetention } from '../purge/purge.js';
import { differences, historyEntry } from '../readings/history.js';

const takenAtOf = (draft, text) => Math.min(Date.parse(text), draft.now);

function note(draft, change, reading, action, changes) {
  draft.history.push(historyEntry(reading, { userId: draft.userId, action, changes, at: change.at, now: draft.now }));
}

export const readingRules = {
  parent: 'gauge',
  forbidden: 'You can change only your own readings',

  create(draft, reading, change) {
    reading.takenAt = reading.takenAt ? takenAtOf(draft, reading.takenAt) : change.at;
    reading.authorId = draft.userId;
    reading.changeId = change.id;
    reading.approval = 'approved';
    Object.assign(reading, withOrigins(draft.get('gauge', reading.gaugeId), reading));
  },

  edit(draft, current, { tempOrigin, humidityOrigin, approval, commentShared, source, ...values }, actor) {
    if (current.source === 'erased') throw conflict('This reading was erased with its author’s account');
    if (values.takenAt) values.takenAt = takenAtOf(draft, values.takenAt);
    if (source && (current.source === 'manual' || current.source === 'camera')) values.source = source;
    if ((approval || commentShared !== undefined) && current.source === 'guest') {
      if (!mayManage(actor.role)) throw forbidden(ONLY_FOR.engineer);
      if (approval) values.approval = approval;
      if (commentShared !== undefined) values.commentShared = Boolean(commentShared);
    }
    function derive(reading, won) {
      // Conditions that were looked up for the old time say nothing about the new one.
      if (reading.takenAt !== current.takenAt) Object.assign(reading, borrowedConditionsCleared(current), won);
      Object.assign(reading, withOrigins(draft.get('gauge', reading.gaugeId), { ...won, tempOrigin, humidityOrigin }));
      reading.edited =
        current.edited ||
        Object.keys(differences(current, won)).some((name) => name !== 'approval' && name !== 'commentShared');
    }
    return { values, derive };
  },

  recordEdit(draft, change, current, { won, lost }) {
    if (isPastRetention(current, draft.now)) return;
    for (const [action, values] of Object.entries({ edited: won, lost })) {
      const changes = differences(current, values);
      if (Object.keys(changes).length > 0) note(draft, change, current, action, changes);
    }
  },

  remove: (draft, current, change) => note(draft, change, current, 'deleted', differences(current, { value: null })),
};

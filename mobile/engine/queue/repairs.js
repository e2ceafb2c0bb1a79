import { figureAsRead, figuresOf } from '../../../domain/calibration.js';
import { unitsOf } from '../../../domain/figures.js';
import { mayManage } from '../../../domain/roles.js';
import { ENTITIES } from '../../../domain/sync/entities.js';
import { toIso, toMs } from '../../../domain/time.js';
import { AppError, invalidError } from '../../api/errors.js';
import { selectActor } from '../../context/store/selectors/records.js';
import { forbiddenError, openLookup, validFields } from './checks.js';
import { blockedEntries, creates, isRefused, isStuck, isUnder, isUpload, waitingAgain } from './entries.js';

// What the user can do about an entry that cannot go by itself.

async function repair(account, changeId, decide) {
  await account.queue.update((queue) => {
    const entry = queue.find(({ id }) => id === changeId);
    // Any other entry may be on its way to the server at this moment.
    const stuck = entry && (isStuck(entry) || blockedEntries(queue).has(entry));
    if (!stuck) throw new AppError('conflict', 'This change has been sent again in the meantime.');
    return decide(entry, queue, openLookup(account.getState()));
  });
  account.requestSync();
}

const renewed = (account, entry, patch) => ({ ...waitingAgain(entry), id: account.newId(), ...patch });

const groupOf = (entry, queue) => (entry.group ? queue.filter(({ group }) => group === entry.group) : [entry]);

const laterEdits = (entry, queue) =>
  queue.filter(({ action, recordId, seq }) => action === 'edit' && recordId === entry.recordId && seq > entry.seq);

/** The fields without their references to records that are not among `keptIds`, which lie on another site. */
function withReferencesAmong({ entity, fields }, keptIds) {
  const isLeftBehind = ({ idsIn }) => idsIn(fields).some((id) => !keptIds.has(id));
  const cleared = ENTITIES[entity].references.filter(isLeftBehind).map(({ field }) => [field, null]);
  return { ...fields, ...Object.fromEntries(cleared) };
}

/** A reading's fields for a figure as read, on the gauge as it is now. */
const readOn = (gauge, { recordId, fields, unchanged, at }, asRead) => ({
  ...figuresOf(gauge, { id: recordId, takenAt: fields.takenAt ?? unchanged?.takenAt ?? at, asRead }),
  unit: gauge.unit,
});

/** Sends a change again with the `given` fields, which also replace what any later edit says of them. */
export const correctChange = (account, changeId, given) =>
  repair(account, changeId, (entry, queue, lookup) => {
    const { entity, action, recordId, gaugeId } = entry;
    if (action === 'delete') return { put: [waitingAgain(entry)] };
    const current = action === 'edit' ? (lookup.find(entity, recordId, gaugeId) ?? entry.fields) : undefined;
    const gauge = lookup.find('gauge', gaugeId);
    const isRetyped = entity === 'reading' && gauge && 'value' in given;
    const corrections = { ...given, ...(isRetyped && readOn(gauge, entry, given.value)) };
    const fields = validFields(account, entity, { ...entry.fields, ...corrections }, { current, gauge });
    const corrected = ([name, value]) => [name, name in corrections ? fields[name] : value];
    const edits = laterEdits(entry, queue).map((edit) => ({
      ...edit,
      fields: Object.fromEntries(Object.entries(edit.fields).map(corrected)),
    }));
    return { put: [...edits, renewed(account, entry, { fields, ...unitsOf(gauge) })] };
  });

export const moveToGauge = (account, changeId, gaugeId) =>
  repair(account, changeId, (entry, queue, lookup) => {
    if (entry.entity !== 'reading' || entry.action !== 'create') {
      throw new AppError('invalid', 'Only a new reading can be saved to another gauge.');
    }
    const { readingId, ...destination } = lookup.placeOf('reading', { gaugeId });
    if (destination.unit !== entry.unit) throw invalidError({ gaugeId: 'That gauge measures something else' });
    const gauge = lookup.find('gauge', gaugeId);
    const moved = (each) => {
      const fields = destination.siteId === each.siteId ? each.fields : withReferencesAmong(each, new Set());
      const figures = 'value' in fields && readOn(gauge, each, figureAsRead(fields));
      return renewed(account, each, { ...destination, group: undefined, fields: { ...fields, ...figures } });
    };
    const reading = moved(entry);
    reading.fields = validFields(account, 'reading', { ...reading.fields, gaugeId }, { gauge });
    const attached = queue.filter((other) => other !== entry && isUnder(other, entry.recordId));
    // An edit that was saved with the reading, such as its gauge's zero, means nothing without it.
    const remove = groupOf(entry, queue).filter(({ action }) => action === 'edit');
    return { put: [...attached.map(moved), reading], remove };
  });

/** Takes all that was made on the change's site and never reached it, with whatever lies on that, to another site. */
export const moveToSite = (account, changeId, siteId) =>
  repair(account, changeId, (entry, queue, lookup) => {
    if (!mayManage(selectActor(lookup.state, siteId).role)) throw forbiddenError(entry.entity, 'create');
    const { siteName } = lookup.placeOf('site', lookup.find('site', siteId));
    const isNewOnSite = (each) => creates(each) && ENTITIES[each.entity].parent === 'site';
    // Whatever their site, so that a move that a kill cut short can be finished.
    const newIds = new Set(queue.filter(isNewOnSite).map(({ recordId }) => recordId));
    const moving = queue.filter(
      (each) => each.siteId === entry.siteId && (newIds.has(each.recordId) || newIds.has(each.gaugeId)),
    );
    const moved = (each) => {
      const fields = { ...withReferencesAmong(each, newIds), ...(each.fields.siteId && { siteId }) };
      return renewed(account, each, { siteId, siteName, fields });
    };
    return { put: moving.map(moved) };
  });

/** Changes that were saved as one are discarded as one. */
export const discardChange = (account, changeId) =>
  repair(account, changeId, (entry, queue) => {
    const group = groupOf(entry, queue);
    const made = group.filter(creates);
    return {
      remove: queue.filter((other) => group.includes(other) || made.some(({ recordId }) => isUnder(other, recordId))),
    };
  });

export const confirmTime = (account, changeId, time) =>
  repair(account, changeId, (entry) => {
    const { takenAt } = validFields(
      account,
      'reading',
      { takenAt: time ?? toIso(entry.at) },
      { current: entry.fields },
    );
    return { put: [{ ...waitingAgain(entry), at: toMs(takenAt), trueAt: toMs(takenAt) }] };
  });

const failedPhotos = (queue, photoId) =>
  queue.filter((entry) => isUpload(entry) && isRefused(entry) && (!photoId || entry.recordId === photoId));

/** Queues one failed photo again, or all of them. */
export const retryPhotos = (account, photoId) =>
  account.queue.update((queue) => ({ put: failedPhotos(queue, photoId).map(waitingAgain) }));

export const discardPhoto = (account, photoId) =>
  account.queue.update((queue) => ({ remove: failedPhotos(queue, photoId) }));

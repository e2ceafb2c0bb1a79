import { toIso, toMs } from '../../../domain/time.js';
import { AppError, invalidError } from '../../api/errors.js';
import { openLookup, validFields } from './checks.js';
import { blockedEntries, isRefused, isStuck, isUnder, isUpload, waitingAgain } from './entries.js';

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

export const correctChange = (account, changeId, given) =>
  repair(account, changeId, (entry, queue, lookup) => {
    const { entity, action, recordId, gaugeId } = entry;
    if (action === 'delete') return { put: [waitingAgain(entry)] };
    const current = action === 'edit' ? (lookup.find(entity, recordId, gaugeId) ?? entry.fields) : undefined;
    const context = { current, gauge: lookup.find('gauge', gaugeId) };
    const fields = validFields(account, entity, { ...entry.fields, ...given }, context);
    return { put: [renewed(account, entry, { fields })] };
  });

export const moveToGauge = (account, changeId, gaugeId) =>
  repair(account, changeId, (entry, queue, lookup) => {
    if (entry.entity !== 'reading' || entry.action !== 'create') {
      throw new AppError('invalid', 'Only a new reading can be saved to another gauge.');
    }
    const { readingId, ...place } = lookup.placeOf('reading', { gaugeId });
    if (place.unit !== entry.unit) throw invalidError({ gaugeId: 'That gauge measures something else' });
    const fields = validFields(
      account,
      'reading',
      { ...entry.fields, gaugeId },
      { gauge: lookup.find('gauge', gaugeId) },
    );
    const attached = queue.filter((other) => other !== entry && isUnder(other, entry.recordId));
    return {
      put: [...attached.map((other) => renewed(account, other, place)), renewed(account, entry, { ...place, fields })],
    };
  });

export const discardChange = (account, changeId) =>
  repair(account, changeId, (entry, queue) => ({
    remove: entry.action === 'create' ? queue.filter((other) => isUnder(other, entry.recordId)) : [entry],
  }));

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

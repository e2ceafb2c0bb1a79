import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from '../../../../domain/collections.js';
import { isClosed } from '../../../../domain/sites.js';
import { ENTITIES } from '../../../../domain/sync/entities.js';
import { toIso } from '../../../../domain/time.js';
import { blockedEntries, creates, isRefused, isStuck, isUnsent, isUpload } from '../../../engine/queue/entries.js';
import { NONE } from './memo.js';
import { selectRecords } from './records.js';

/** "Gauge North crack", or "Reading on North crack". */
function titleOf({ entity, label }) {
  const { noun, ancestors } = ENTITIES[entity];
  const words = [noun[0].toUpperCase() + noun.slice(1), ancestors.includes('gauge') && 'on', label];
  return words.filter(Boolean).join(' ');
}

const selectQueue = ({ queue }) => queue;

/**
 * A function that says which of a `siteId` and `gaugeId` has gone from this phone: 'site', 'gauge' or null.
 * A closed site's gauges have gone from the phone only, which it gives as 'open site'.
 */
export const selectMissingAncestor = createSelector(
  [(state) => selectRecords(state, 'site'), (state) => selectRecords(state, 'gauge')],
  (sites, gauges) =>
    ({ siteId, gaugeId }) => {
      if (!sites.has(siteId)) return 'site';
      if (!gaugeId || gauges.has(gaugeId)) return null;
      return isClosed(sites.get(siteId)) ? 'open site' : 'gauge';
    },
);

function itemOf(entry, missingAncestor) {
  const { id, entity, recordId, action, fields, unchanged, siteId, siteName, gaugeId, unit, ownUnits, error } = entry;
  const readingId = entity === 'reading' && action === 'edit' ? recordId : entry.readingId;
  const missingReading = readingId && error?.code === 'not_found' ? 'reading' : null;
  return {
    ...{ id, entity, recordId, action, fields, unchanged, siteId, siteName, gaugeId, readingId, unit, ownUnits, error },
    at: toIso(entry.at),
    title: titleOf(entry),
    missing: missingAncestor(entry) ?? missingReading,
    needsNewerServer: entry.needsNewerServer,
  };
}

/** A new record as it stands after its later edits, with its photos and a count, by noun, of all else that it holds. */
function withDependants(item, entriesOn) {
  const edits = entriesOn.recordId.get(item.recordId).map(({ fields }) => fields);
  const under = (entriesOn[`${item.entity}Id`]?.get(item.recordId) ?? NONE).filter(
    (entry) => creates(entry) && entry.recordId !== item.recordId,
  );
  const isOwnFile = (entry) => isUpload(entry) && ENTITIES[entry.entity].parent === item.entity;
  const held = groupBy(
    under.filter((entry) => !isOwnFile(entry)),
    ({ entity }) => ENTITIES[entity].noun,
  );
  return {
    ...item,
    fields: Object.assign(item.entity === 'reading' ? { takenAt: item.at } : {}, ...edits),
    photos: under.filter(isOwnFile).map(({ recordId }) => ({ id: recordId })),
    held: Object.fromEntries([...held].map(([noun, entries]) => [noun, entries.length])),
  };
}

export const selectUnsentCount = createSelector([selectQueue], (queue) => queue.filter(isUnsent).length);

export const selectProblemCount = createSelector([selectQueue], (queue) => queue.filter(isStuck).length);

/** The queue as the Sync screen lists it. An upload is listed under its record's id. */
export const selectQueueLists = createSelector([selectQueue, selectMissingAncestor], (queue, missingAncestor) => {
  const blocked = blockedEntries(queue);
  const entriesOn = Object.fromEntries(
    ['recordId', 'readingId', 'gaugeId', 'siteId'].map((name) => [name, groupBy(queue, (entry) => entry[name])]),
  );
  function listed(entry) {
    const item = { ...itemOf(entry, missingAncestor), blocked: blocked.has(entry), photos: NONE };
    if (isUpload(entry)) return { ...item, id: entry.recordId, uploadState: isRefused(entry) ? 'failed' : 'queued' };
    return isStuck(entry) && creates(entry) ? withDependants(item, entriesOn) : item;
  }
  const inState = (state, uploads = false) =>
    queue.filter((entry) => entry.state === state && isUpload(entry) === uploads).map(listed);
  return {
    waiting: inState('waiting'),
    refused: inState('refused'),
    timesToConfirm: inState('unsure'),
    photos: { waiting: inState('waiting', true), failed: inState('refused', true) },
  };
});

import { createSelector } from '@reduxjs/toolkit';
import { ENTITIES } from '../../../../domain/sync/entities.js';
import { toIso } from '../../../../domain/time.js';
import { blockedEntries, isRefused, isStuck, isUnsent, isUpload } from '../../../engine/queue/entries.js';

/** "Gauge North crack", or "Reading on North crack". */
function titleOf({ entity, label }) {
  const { noun, ancestors } = ENTITIES[entity];
  const words = [noun[0].toUpperCase() + noun.slice(1), ancestors.includes('gauge') && 'on', label];
  return words.filter(Boolean).join(' ');
}

function itemOf(entry, blocked) {
  const { id, entity, recordId, action, fields, at, siteId, gaugeId, unit, error } = entry;
  return {
    id,
    entity,
    recordId,
    action,
    fields,
    at: toIso(at),
    siteId,
    gaugeId,
    unit,
    error,
    blocked,
    title: titleOf(entry),
  };
}

function photoOf(entry) {
  const { recordId: id, readingId, gaugeId, label: gaugeLabel, fields, error } = entry;
  return {
    id,
    readingId,
    gaugeId,
    gaugeLabel,
    title: titleOf(entry),
    takenAt: fields.takenAt ?? toIso(entry.at),
    error,
    uploadState: isRefused(entry) ? 'failed' : 'queued',
  };
}

const selectQueue = ({ queue }) => queue;

export const selectUnsentCount = createSelector([selectQueue], (queue) => queue.filter(isUnsent).length);

export const selectProblemCount = createSelector([selectQueue], (queue) => queue.filter(isStuck).length);

/** The queue as the Sync screen lists it. */
export const selectQueueLists = createSelector([selectQueue], (queue) => {
  const blocked = blockedEntries(queue);
  const inState = (state, uploads) => queue.filter((entry) => entry.state === state && isUpload(entry) === uploads);
  const items = (state) => inState(state, false).map((entry) => itemOf(entry, blocked.has(entry)));
  return {
    waiting: items('waiting'),
    refused: items('refused'),
    timesToConfirm: items('unsure'),
    photos: { waiting: inState('waiting', true).map(photoOf), failed: inState('refused', true).map(photoOf) },
  };
});

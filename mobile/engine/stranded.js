import { distinct } from '../../domain/collections.js';
import { isClosed } from '../../domain/sites.js';
import { ENTITIES } from '../../domain/sync/entities.js';
import { AppError } from '../api/errors.js';
import { selectMissingAncestor } from '../context/store/selectors/queue.js';
import { loadGauges } from './details.js';
import { openDraft } from './drafts.js';
import { openLookup } from './queue/checks.js';
import { isUnder } from './queue/entries.js';

// Work is stranded when what it belongs to has been deleted elsewhere. It stays on the phone until its user decides.

/** Acknowledging an alert is no work to keep: it is an edit of something that only the server makes. */
const isMadeByPeople = ({ parent, writers }) => !parent || writers.create.length > 0;

/**
 * The server answers "applied" to an edit of something deleted, and keeps none of it. So once the feed has caught up,
 * an acknowledged edit whose record is gone is turned into a refused one. It gets a new id, so that it acts if the
 * record is restored. A closed site's records have gone from the phone only.
 */
export async function refuseLostEdits(account, queue) {
  const deletions = queue.filter(({ action }) => action === 'delete');
  const edits = queue.filter(
    (entry) =>
      entry.state === 'sent' &&
      entry.action === 'edit' &&
      !entry.replayed &&
      !isClosed(account.getState().records.entities.site?.[entry.siteId]) &&
      isMadeByPeople(ENTITIES[entry.entity]) &&
      !deletions.some(({ recordId }) => isUnder(entry, recordId)),
  );
  const ofDetails = edits.filter(({ entity }) => ENTITIES[entity].storage === 'gauge');
  await loadGauges(account, distinct(ofDetails, 'gaugeId'));
  const { find } = openLookup(account.getState());
  const lost = new Set(edits.filter(({ entity, recordId, gaugeId }) => !find(entity, recordId, gaugeId)));
  return queue.map((entry) => {
    if (!lost.has(entry)) return entry;
    const error = { code: 'not_found', message: `This ${ENTITIES[entry.entity].noun} has been deleted.` };
    return { ...entry, id: account.newId(), state: 'refused', error };
  });
}

/** Asks the server to bring back the `missing` site, gauge or reading. The next sync sends what waited for it. */
export function restoreMissing(account, { missing, siteId, ...ids }) {
  const part = missing === 'site' ? '' : `/${missing}s/${ids[`${missing}Id`]}`;
  return account.client().call('POST', `/sites/${siteId}${part}/restore`);
}

/** Every stored draft that lies on a site, opened, with its `key`. */
async function draftsOnSites(account) {
  const drafts = (await account.db.drafts.keys()).map((key) => ({ key, ...openDraft(account, key) }));
  await Promise.all(drafts.map((draft) => draft.load()));
  return drafts.map((draft) => ({ ...draft, ...draft.getState() })).filter(({ where }) => where);
}

/** The half-filled forms that can no longer be opened, as `{key, missing, values, photos}` with where each lay. */
export async function strandedDrafts(account) {
  const drafts = await draftsOnSites(account);
  const onReadings = drafts.map(({ where }) => where).filter(({ readingId }) => readingId);
  await loadGauges(account, distinct(onReadings, 'gaugeId'));
  const state = account.getState();
  const missingReading = ({ gaugeId, readingId }) =>
    readingId && !state.records.details[gaugeId]?.[readingId] && 'reading';
  return drafts
    .map(({ key, values, photos, where }) => ({
      ...where,
      key,
      values,
      photos,
      missing: selectMissingAncestor(state)(where) ?? missingReading(where),
    }))
    .filter(({ missing }) => missing);
}

export async function discardDraft(account, key) {
  const draft = openDraft(account, key);
  await draft.load();
  await draft.discard();
}

/** Whoever deletes a record has done with their drafts for it, and for all that lies on it. */
export async function discardDraftsOn(account, recordId) {
  for (const { key, where, discard } of await draftsOnSites(account)) {
    if (key.includes(recordId) || isUnder(where, recordId)) await discard();
  }
}

/** Makes a stranded draft the draft of the same form on another gauge or site, `toId` in place of `fromId`. */
export async function moveDraft(account, key, fromId, toId) {
  const [from, to] = [key, key.replace(fromId, toId)].map((each) => openDraft(account, each));
  await Promise.all([from.load(), to.load()]);
  if (to.getState().restored)
    throw new AppError('conflict', 'A form is half filled in there. Save or cancel it first.');
  const { values, photos } = from.getState();
  // A zone stays on its site.
  await to.setValues({ ...values, zoneId: undefined });
  for (const photo of photos) await to.addPhoto(photo);
  const error = from.getState().error ?? to.getState().error;
  if (error) throw error;
  await from.discard();
}

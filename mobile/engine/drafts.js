import { unitsOf } from '../../domain/figures.js';
import { selectRecord } from '../context/store/selectors/records.js';
import { photoFile } from '../database/folder.js';

/** `edits` after `patch`, in which undefined undoes an edit. */
export const withEdits = (edits, patch) =>
  Object.fromEntries(Object.entries({ ...edits, ...patch }).filter(([, value]) => value !== undefined));

/** The site, gauge and reading among the ids in a key, with what is needed to show the draft once they have gone. */
function whereOf(state, key) {
  const ids = key.split(':');
  const named = (entity) => ids.map((id) => selectRecord(state, entity, id)).find(Boolean);
  const reading = Object.values(state.records.details)
    .flatMap((byId) => ids.map((id) => byId[id]))
    .find((record) => record?.entity === 'reading');
  const gauge = named('gauge') ?? selectRecord(state, 'gauge', reading?.gaugeId);
  const site = named('site') ?? selectRecord(state, 'site', gauge?.siteId);
  return (
    site && {
      siteId: site.id,
      gaugeId: gauge?.id,
      readingId: reading?.id,
      siteName: site.name,
      label: gauge?.label,
      ...unitsOf(gauge),
    }
  );
}

/**
 * A half-filled form that survives a kill. Its `key` names the form and the records that it is about, as in
 * `reading:<gauge id>:new`. If the stored draft cannot be read, the form still works and nothing is written over it.
 * Its state is `{id, values, basis, carried, photos, where, ready, restored, error}`:
 *   values   what the user has changed, by field
 *   basis    what each of those fields held when the user changed it
 *   carried  the names of those that come from an earlier visit to the form, and have not been touched in this one
 *
 * The id names this exact content. Saving it twice, after a kill or from two tabs, makes one record, while saving
 * anything else makes a new one and never overwrites the first.
 */
export function openDraft(account, key) {
  const { drafts, draftPhotos } = account.db;
  const blank = () => ({ id: account.newId(), values: {}, basis: {}, carried: [], photos: [], restored: false });
  const listeners = new Set();
  let state = { ...blank(), ready: false, error: null };
  let readError = null;
  let storedState;
  let discarded = false;

  function change(patch) {
    state = { ...state, ...patch };
    listeners.forEach((listener) => listener());
  }

  const edit = (patch) =>
    change({ ...patch, id: account.newId(), where: state.where ?? whereOf(account.getState(), key) });

  async function writeLatest() {
    // Keys pressed during one write share the next.
    if (readError || storedState === state) return;
    storedState = state;
    const { id, values, basis, where, photos } = state;
    if (Object.keys(values).length === 0 && photos.length === 0) await drafts.removeMany([key]);
    else await drafts.write(key, { id, values, basis, where, photos: photos.map(({ uri, ...photo }) => photo) });
  }

  const store = () =>
    account.inTurn(`draft:${key}`, writeLatest).then(
      () => state.error && !readError && change({ error: null }),
      (error) => change({ error }),
    );

  const withUri = async (photo) => ({ ...photo, uri: await draftPhotos.uriOf(photoFile(photo.id)) });

  async function dropPhotos(photos) {
    await store();
    await draftPhotos.remove(photos.map(({ id }) => photoFile(id))).catch(account.report);
  }

  function clear() {
    const { photos } = state;
    change(blank());
    return dropPhotos(photos);
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async load() {
      try {
        const stored = await account.inTurn(`draft:${key}`, () => drafts.read(key));
        // A visit shows its next stop before this is read, and what is typed meanwhile stands.
        if (stored === null) return change({ ready: true });
        const photos = await Promise.all(stored.photos.map(withUri));
        const carried = Object.keys(stored?.values ?? {});
        change({
          ...stored,
          values: stored?.values ?? {},
          carried,
          photos: photos.filter(({ uri }) => uri),
          restored: true,
          ready: true,
        });
      } catch (error) {
        readError = error;
        change({ ready: true, error });
      }
    },

    /** Changes the fields of `patch`, over their `initial` values. Undefined takes a field out of the draft. */
    setValues(patch, initial = {}) {
      const values = withEdits(state.values, patch);
      const basisOf = (name) => [name, name in patch ? initial[name] : state.basis[name]];
      const carried = state.carried.filter((name) => !(name in patch));
      edit({ values, basis: Object.fromEntries(Object.keys(values).map(basisOf)), carried });
      return store();
    },

    async addPhoto({ uri, ...details }) {
      const id = account.newId();
      await draftPhotos.copyIn(uri, photoFile(id));
      const photo = await withUri({ ...details, id });
      if (discarded) return dropPhotos([photo]);
      edit({ photos: [...state.photos, photo] });
      await store();
    },

    removePhoto(photo) {
      edit({ photos: state.photos.filter(({ id }) => id !== photo.id) });
      return dropPhotos([photo]);
    },

    clear,

    /** Clears it for good: a photo that is still being prepared will not start it again. */
    discard() {
      discarded = true;
      return clear();
    },
  };
}

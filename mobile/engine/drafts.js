import { toIso } from '../../domain/time.js';
import { photoFile } from '../database/folder.js';

/**
 * A half-filled form that survives a kill. Its state is `{id, values, photos, ready, restored, error}`, where `values`
 * is null until the user types. If the stored draft cannot be read, the form still works and nothing is written over it.
 *
 * The id names this exact content. Saving it twice, after a kill or from two tabs, makes one record, while saving
 * anything else makes a new one and never overwrites the first.
 */
export function openDraft(account, key) {
  const { drafts, draftPhotos } = account.db;
  const blank = () => ({ id: account.newId(), values: null, photos: [], restored: false });
  const listeners = new Set();
  let state = { ...blank(), ready: false, error: null };
  let readError = null;
  let storedState;

  function change(patch) {
    state = { ...state, ...patch };
    listeners.forEach((listener) => listener());
  }

  const edit = (patch) => change({ ...patch, id: account.newId() });

  async function writeLatest() {
    // Keys pressed during one write share the next.
    if (readError || storedState === state) return;
    storedState = state;
    const { id, values, photos } = state;
    if (values === null && photos.length === 0) await drafts.removeMany([key]);
    else await drafts.write(key, { id, values, photos: photos.map(({ uri, ...photo }) => photo) });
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

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async load() {
      try {
        const stored = await account.inTurn(`draft:${key}`, () => drafts.read(key));
        const photos = await Promise.all(stored?.photos.map(withUri) ?? []);
        change({ ...stored, photos: photos.filter(({ uri }) => uri), restored: stored !== null, ready: true });
      } catch (error) {
        readError = error;
        change({ ready: true, error });
      }
    },

    setValues(values) {
      edit({ values });
      return store();
    },

    async addPhoto({ uri, takenAt = toIso(account.now().wall) }) {
      const id = account.newId();
      await draftPhotos.copyIn(uri, photoFile(id));
      const photo = await withUri({ id, takenAt });
      edit({ photos: [...state.photos, photo] });
      await store();
    },

    removePhoto(photo) {
      edit({ photos: state.photos.filter(({ id }) => id !== photo.id) });
      return dropPhotos([photo]);
    },

    clear() {
      const { photos } = state;
      change(blank());
      return dropPhotos(photos);
    },
  };
}

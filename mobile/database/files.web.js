import { openObjectStore, startingWith } from './indexedDb.js';

const { read, write } = openObjectStore('files');
const objectUrls = new Map();

const blobAt = async (uri) => (await fetch(uri)).blob();
const put = (path, blob) => write((store) => store.put(blob, path));

async function blobOf(response) {
  const chunks = [];
  await response.read((chunk) => chunks.push(chunk));
  return new Blob(chunks, { type: response.type });
}

export const files = {
  copyIn: async (uri, path) => put(path, await blobAt(uri)),
  receive: async (path, response) => put(path, await blobOf(response)),

  async uriOf(path) {
    const [blob] = await read((store) => [store.get(path)]);
    if (!blob) return null;
    if (!objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(blob));
    return objectUrls.get(path);
  },

  async list(folder) {
    const range = startingWith(`${folder}/`);
    const [paths, blobs] = await read((store) => [store.getAllKeys(range), store.getAll(range)]);
    return paths.map((path, index) => ({ path, size: blobs[index].size }));
  },

  async removeMany(paths) {
    await write((store) => paths.forEach((path) => store.delete(path)));
    for (const path of paths) {
      URL.revokeObjectURL(objectUrls.get(path));
      objectUrls.delete(path);
    }
  },

  receiveTemporary: async (name, response) => URL.createObjectURL(await blobOf(response)),
  formPart: ({ uri }) => blobAt(uri),
};

import { openObjectStore, startingWith } from './indexedDb.js';

const { read, write } = openObjectStore('files');
const objectUrls = new Map();

const blobAt = async (uri) => (await fetch(uri)).blob();
const bytesKey = (path) => `bytes:${path}`;

// WebKit cannot store a Blob in a private tab. The bytes have a key of their own, so that listing does not load them.
async function put(path, blob) {
  const bytes = await blob.arrayBuffer();
  await write((store) => {
    store.put(bytes, bytesKey(path));
    store.put({ size: blob.size, type: blob.type }, path);
  });
}

async function blobOf(response) {
  const chunks = [];
  await response.read((chunk) => chunks.push(chunk));
  return new Blob(chunks, { type: response.type });
}

export const files = {
  copyIn: async (uri, path) => put(path, await blobAt(uri)),
  receive: async (path, response) => put(path, await blobOf(response)),

  async uriOf(path) {
    // Version 1.0 stored a whole Blob at the path.
    const [file, bytes = file] = await read((store) => [store.get(path), store.get(bytesKey(path))]);
    if (!file) return null;
    if (!objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(new Blob([bytes], { type: file.type })));
    return objectUrls.get(path);
  },

  async list(folder) {
    const range = startingWith(`${folder}/`);
    const [paths, found] = await read((store) => [store.getAllKeys(range), store.getAll(range)]);
    return paths.map((path, index) => ({ path, size: found[index].size }));
  },

  async removeMany(paths) {
    await write((store) => [...paths, ...paths.map(bytesKey)].forEach((key) => store.delete(key)));
    for (const path of paths) {
      URL.revokeObjectURL(objectUrls.get(path));
      objectUrls.delete(path);
    }
  },

  receiveTemporary: async (name, response) => URL.createObjectURL(await blobOf(response)),
  formPart: ({ uri }) => blobAt(uri),
};

import fs from 'node:fs/promises';
import path from 'node:path';
import { ifMissing, makeFolder, syncFolder, writeAtomically } from './disk.js';

export function openFolderStore(root) {
  // Subfolders keep any one folder small.
  const fileOf = (key) => path.join(root, key.slice(0, 2), key);

  async function makeFolderOf(key) {
    if (await makeFolder(path.dirname(fileOf(key)))) await syncFolder(root);
  }

  return {
    fileOf,
    async put(key, bytes) {
      await makeFolderOf(key);
      await writeAtomically(fileOf(key), bytes, root);
    },
    /** Takes a file of another folder store as a hard link, which needs no room. */
    async link(key, other) {
      await makeFolderOf(key);
      await fs.link(other.fileOf(key), fileOf(key));
      await syncFolder(path.dirname(fileOf(key)));
    },
    get: (key) => fs.readFile(fileOf(key)).catch(ifMissing(null)),
    sizeOf: (key) => fs.stat(fileOf(key)).then(({ size }) => size, ifMissing(null)),
    remove: (key) => fs.rm(fileOf(key), { force: true }),
  };
}

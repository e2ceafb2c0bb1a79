import fs from 'node:fs/promises';
import path from 'node:path';

async function syncFolder(folder) {
  if (process.platform === 'win32') return; // Windows cannot open a folder, and needs no such step.
  const handle = await fs.open(folder);
  await handle.sync().finally(() => handle.close());
}

export function openFolderStore(root) {
  // Subfolders keep any one folder small.
  const fileOf = (key) => path.join(root, key.slice(0, 2), key);
  return {
    async put(key, bytes) {
      const folder = path.dirname(fileOf(key));
      const created = await fs.mkdir(folder, { recursive: true, mode: 0o700 });
      await fs.writeFile(fileOf(key), bytes, { flush: true });
      await syncFolder(folder);
      if (created) await syncFolder(root);
    },
    async get(key) {
      try {
        return await fs.readFile(fileOf(key));
      } catch (error) {
        if (error.code === 'ENOENT') return null;
        throw error;
      }
    },
    remove: (key) => fs.rm(fileOf(key), { force: true }),
  };
}

import { guarded } from './table.js';

/** Files under one folder of the file store, by name. */
export function openFolder(files, folder) {
  const full = (name) => `${folder}/${name}`;

  async function list() {
    const found = await guarded('read the photos', () => files.list(folder));
    return found.map(({ path, size }) => ({ name: path.slice(folder.length + 1), size }));
  }

  async function remove(names) {
    if (names.length > 0) await guarded('remove a photo', () => files.removeMany(names.map(full)));
  }

  return {
    list,
    remove,
    copyIn: (uri, name) => guarded('save the photo', () => files.copyIn(uri, full(name))),
    receive: (name, response) => guarded('save the photo', () => files.receive(full(name), response)),
    uriOf: (name) => guarded('read the photo', () => files.uriOf(full(name))),
    removeWhere: async (unwanted) => remove((await list()).map(({ name }) => name).filter(unwanted)),
  };
}

export const photoFile = (photoId) => `${photoId}.jpg`;

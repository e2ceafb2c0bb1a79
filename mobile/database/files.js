import { Directory, File, Paths } from 'expo-file-system';

// Paths are relative because iOS moves the documents folder when the app is updated.
const fileAt = (path) => new File(Paths.document, path);

function filesIn(folder) {
  const directory = new Directory(Paths.document, folder);
  if (!directory.exists) return [];
  return directory.list().flatMap((item) => {
    const path = `${folder}/${item.name}`;
    return item instanceof Directory ? filesIn(path) : [{ path, size: item.size }];
  });
}

/** Fills a file beside the target and then renames it, so that a kill never leaves half a photo under its name. */
async function place(path, fill) {
  const partial = fileAt(`${path}.part`);
  partial.parentDirectory.create({ intermediates: true, idempotent: true });
  await fill(partial);
  await partial.move(fileAt(path), { overwrite: true });
}

async function stream(file, read) {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open();
  try {
    await read((chunk) => handle.writeBytes(chunk));
  } finally {
    handle.close();
  }
}

export const files = {
  copyIn: (uri, path) => place(path, (partial) => new File(uri).copy(partial, { overwrite: true })),
  receive: (path, { read }) => place(path, (partial) => stream(partial, read)),
  uriOf: async (path) => (fileAt(path).exists ? fileAt(path).uri : null),
  list: async (folder) => filesIn(folder),
  async removeMany(paths) {
    for (const file of paths.map(fileAt)) if (file.exists) file.delete();
  },

  /** A download to hand to another app. The system may delete it later. */
  async receiveTemporary(name, { read }) {
    // expo-file-system leaves [ ] ^ and | in a joined path as they are, and Android's URI parser throws on them.
    const file = new File(`${Paths.join(Paths.cache, 'downloads')}/${encodeURIComponent(name)}`);
    await stream(file, read);
    return file.uri;
  },

  /** What React Native's FormData takes in place of a Blob. */
  formPart: async ({ uri, name, type }) => ({ uri, name, type }),
};

import { v5 as uuidFromName } from 'uuid';
import { openChanges } from './changes.js';
import { openFolder } from './folder.js';
import { openStoredQueue } from './queue.js';
import { openRecords } from './records.js';
import { openTable } from './table.js';

/** Everything stored for one user of one server. No key or file is shared with any other. */
export function openAccountDatabase({ storage, files }, { server, user }) {
  const name = uuidFromName(`${server}#${user.id}`, uuidFromName.URL);
  const table = (prefix) => openTable(storage, `${name}:${prefix}`);
  const folder = (part) => openFolder(files, `${name}/${part}`);
  return {
    name,
    lock: (what, work) => storage.exclusive(`${name}:${what}`, work),

    meta: table('meta:'),
    queue: openStoredQueue(table),
    kept: openChanges(table('kept:')),
    records: openRecords({ sites: table('sites:'), details: table('details:') }),
    preferences: table('preferences:'),
    drafts: table('drafts:'),
    cache: table('cache:'),

    ownPhotos: folder('photos'),
    draftPhotos: folder('drafts'),
    cachedPhotos: folder('cache'),

    async erase() {
      await openFolder(files, name).removeWhere(() => true);
      await table('').clear();
    },
  };
}

import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { DAY } from '../../domain/time.js';

export const MB = 1024 * 1024;
/** Uploads and backups leave this much free, so that readings can still be saved. */
export const RESERVED_BYTES = 200 * MB;

const SCRATCH_NAME = /^\.partial-(?<pid>\d+)-(?<host>.*)-\w{6}$/;

/** For `.catch`: a file that does not exist gives `fallback`. */
export const ifMissing = (fallback) => (error) => {
  if (error.code !== 'ENOENT') throw error;
  return fallback;
};

export const makeFolder = (folder) => fs.mkdir(folder, { recursive: true, mode: 0o700 });
export const removeFolder = (folder) => fs.rm(folder, { recursive: true, force: true });
export const namesIn = (folder) => fs.readdir(folder).catch(ifMissing([]));

export async function freeBytes(folder) {
  const { bavail, bsize } = await fs.statfs(folder);
  return bavail * bsize;
}

/** Makes the names in a folder survive a power cut. */
export async function syncFolder(folder) {
  if (process.platform === 'win32') return; // Windows cannot open a folder, and needs no such step.
  const handle = await fs.open(folder);
  await handle.sync().finally(() => handle.close());
}

/** Gives `task` a new folder inside `parent`, and removes it afterwards. Its name says which process is using it. */
export async function withScratchFolder(parent, task) {
  await makeFolder(parent);
  const folder = await fs.mkdtemp(path.join(parent, `.partial-${process.pid}-${os.hostname()}-`));
  try {
    return await task(folder);
  } finally {
    await removeFolder(folder);
  }
}

function hasEnded(pid) {
  try {
    return !process.kill(pid, 0);
  } catch (error) {
    return error.code === 'ESRCH';
  }
}

/** Removes the scratch folders that killed processes left in `parent`. Another machine's go when they are a day old. */
export async function clearAbandonedScratch(parent) {
  for (const name of await namesIn(parent)) {
    const maker = SCRATCH_NAME.exec(name)?.groups;
    if (!maker) continue;
    const folder = path.join(parent, name);
    const { mtimeMs } = await fs.stat(folder).catch(ifMissing({}));
    const isAbandoned = (maker.host === os.hostname() && hasEnded(Number(maker.pid))) || mtimeMs < Date.now() - DAY;
    if (isAbandoned) await removeFolder(folder);
  }
}

/** Whenever this is cut short, `file` is either as it was or whole. `scratchParent` must be on the same disk. */
export async function writeAtomically(file, bytes, scratchParent = path.dirname(file)) {
  await withScratchFolder(scratchParent, async (scratch) => {
    const partial = path.join(scratch, 'file');
    await fs.writeFile(partial, bytes, { flush: true });
    await fs.rename(partial, file);
  });
  await syncFolder(path.dirname(file));
}

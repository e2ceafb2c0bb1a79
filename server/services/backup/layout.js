import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { ifMissing, writeAtomically } from '../../gateways/disk.js';

// A backup is a folder laid out like a data folder, whatever database and photo store it came from, with two more files.

/** Written last, so that a backup that was cut short is never taken for a whole one. */
export const manifestFile = (folder) => path.join(folder, 'backup.json');
/** In the form that `sha256sum --check` reads. */
const checksumFile = (folder) => path.join(folder, 'SHA256SUMS');

export const checksumOf = (bytes) => createHash('sha256').update(bytes).digest('hex');

export async function checksumOfFile(file) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file)) hash.update(chunk);
  return hash.digest('hex');
}

/** `checksums` maps the path of each file in `folder` to its checksum. */
export function writeChecksums(folder, checksums) {
  const lineOf = ([file, checksum]) => `${checksum}  ${path.relative(folder, file).replaceAll(path.sep, '/')}\n`;
  return writeAtomically(checksumFile(folder), Array.from(checksums, lineOf).join(''));
}

/** A backup's checksums by file name. Those of the first release have none. */
export async function readChecksums(folder) {
  const text = await fs.readFile(checksumFile(folder), 'utf8').catch(ifMissing(''));
  return new Map(Array.from(text.matchAll(/^(\w+) +(.+)$/gm), ([, checksum, file]) => [path.basename(file), checksum]));
}

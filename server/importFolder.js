import fs from 'node:fs/promises';

/** Imports each module in a folder, tests aside, and returns them by file name without its ending. */
export async function importFolder(folderUrl) {
  const files = (await fs.readdir(folderUrl)).filter((file) => /(?<!\.test)\.js$/.test(file)).sort();
  const modules = await Promise.all(files.map((file) => import(new URL(file, folderUrl))));
  return Object.fromEntries(files.map((file, index) => [file.slice(0, -3), modules[index]]));
}

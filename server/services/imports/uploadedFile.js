import { createWriteStream } from 'node:fs';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Refusal } from '../../errors.js';

const TASKS = new URL('../../importer/tasks.js', import.meta.url);
const LARGE_FILE_BYTES = 2 * 1024 * 1024;

/** Gives `use` the function that keeps an uploaded part on disk, as `{path, folder, name}`, until it returns. */
export async function withUploadFolder(use) {
  const folder = await mkdtemp(join(tmpdir(), 'hairline-import-'));
  try {
    return await use(async (part) => {
      const path = join(folder, 'upload');
      await pipeline(part.file, createWriteStream(path));
      return { path, folder, name: (part.filename ?? '').replace(/\p{C}/gu, '').slice(0, 200).toWellFormed() };
    });
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** A refusal that also lists the values among which the user can choose for the field. */
class Question extends Refusal {
  constructor({ message, field, choices }) {
    super(400, 'invalid', field === 'file' ? message : `${field}: ${message}`, { fields: { [field]: message } });
    this.choices = choices;
  }

  toJSON() {
    return { ...super.toJSON(), choices: this.choices };
  }
}

let largeFiles = Promise.resolve();

/** Runs one of importer/tasks.js on a file. Large files take turns, which leaves a thread for photos and bounds memory. */
export async function runOnFile(app, task, gauge, { file: { path, folder }, ...options }) {
  const run = () => app.workers.run(TASKS, task, { path, folder, gauge, options: { ...options, now: app.now() } });
  const isLarge = (await stat(path)).size > LARGE_FILE_BYTES;
  const running = isLarge ? largeFiles.then(run) : run();
  if (isLarge) largeFiles = Promise.allSettled([running]).then(() => null);
  const { result, problem } = await running;
  if (problem) throw new Question(problem);
  return result;
}

import { Refusal } from '../../errors.js';

const TASKS = new URL('../../importer/tasks.js', import.meta.url);
const LARGE_FILE_BYTES = 2 * 1024 * 1024;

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

/** Runs one of importer/tasks.js on a file. Large files take turns, which bounds memory. */
export async function runOnFile(app, task, { file, ...input }) {
  const run = () =>
    app.workers.run('imports', TASKS, task, { ...input, file, now: app.now() }, { sender: file.sender });
  const isLarge = file.size > LARGE_FILE_BYTES;
  const running = isLarge ? largeFiles.then(run) : run();
  if (isLarge) largeFiles = Promise.allSettled([running]).then(() => null);
  const { result, problem } = await running;
  if (problem) throw new Question(problem);
  return result;
}

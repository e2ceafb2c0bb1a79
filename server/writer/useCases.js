// The writes that can be large or frequent. `app.writer.run(name, ...args)` calls one in the writer thread as
// `name(app, ...args)`. Arguments and results are copied between threads, so they are plain data. That thread's `app`
// has `db`, `config`, `now`, `log` and `weather`, and no mailer, photo store or workers.
//
// Any other write is short, and runs where it is called.
import * as jobs from '../data/jobs.js';

export { storeLevels } from '../services/alerts/judge.js';
export { storeVerdict } from '../services/analysis.js';
export { continueRepublishing } from '../services/feed/republish.js';
export { continueUndoing } from '../services/imports/undo.js';
export { importBatch } from '../services/imports/write.js';
export { forgetUserOnSite } from '../services/purge/forgetUser.js';
export { purge } from '../services/purge/purge.js';
export { continueRecalibrating, summariseGauges } from '../services/readings/record.js';
export { takeInMessage } from '../services/sensors/intake.js';
export { continueResettling } from '../services/sensors/resettle.js';
export { rollUp } from '../services/series/rollUp.js';
export { pushAndPull } from '../services/sync/synchronise.js';
export { storeWeather } from '../services/weather/fill.js';
export { continueRedoing } from '../services/weather/redo.js';

export const claimJob = ({ db }, ...args) => jobs.claimJob(db, ...args);
export const releaseJob = ({ db }, ...args) => jobs.releaseJob(db, ...args);
export const finishJob = ({ db }, job) => jobs.finishJob(db, job);

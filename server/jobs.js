import { DAY, HOUR, MINUTE } from '../domain/time.js';
import { sendMailedCode } from './services/accounts/mailedCodes.js';
import { sendAlertDigest, sendAlertMail } from './services/alerts/mail.js';
import { showDelivery } from './services/alerts/recipients.js';
import { sendReminders } from './services/alerts/reminders.js';
import { forgetExpired } from './services/expiry.js';
import { deliver } from './services/mail/deliver.js';
import { removeUnusedFiles } from './services/photos/files.js';
import { refreshSubscriptions } from './services/sensors/renew.js';
import { makeReport } from './services/reports/make.js';
import { excuseDowntime, WATCH_EVERY, watchSensors } from './services/sensors/watch.js';
import { forgetExpiredInvites } from './services/team/invites.js';
import { fillNewWeather, fillPastWeather } from './services/weather/fill.js';
import { fillBlanksFromNewSource } from './services/weather/redo.js';
import { sendWeeklyMails } from './services/weeklyMail/send.js';

// Three retries, the last an hour after the first try.
const WEATHER_RETRIES = [5 * MINUTE, 15 * MINUTE, 40 * MINUTE];

/** Bulk work on the database is one of writer/useCases.js. */
const inWriter = (name) => (app, payload) => app.writer.run(name, payload);

/**
 * Each kind of due work. `run(app, payload)` must be safe to repeat, and may give `{againAt}` to run again then. A kind
 * may also have `every` (it recurs), `retryDelays` (else it is retried for ever), `urgent` (other kinds stand back for
 * it), `concurrency`, `onePerAccount` (an account with one running is passed over) and `onStart(app)`.
 * The names are stored with waiting jobs.
 */
export const JOB_KINDS = {
  alertMail: { run: sendAlertMail, urgent: true, concurrency: 4, onePerAccount: true },
  // Someone is waiting for this mail, and will ask again long before an hour has passed.
  proofMail: {
    run: sendMailedCode,
    retryDelays: [2000, 10_000, MINUTE, 5 * MINUTE, 30 * MINUTE],
    urgent: true,
    concurrency: 2,
  },
  mail: { run: deliver, concurrency: 2 },
  alertDigest: { run: sendAlertDigest, concurrency: 2 },
  remind: { run: sendReminders },
  weeklyMail: { run: sendWeeklyMails, every: HOUR },
  showDelivery: { run: showDelivery },

  weather: { run: fillNewWeather, retryDelays: WEATHER_RETRIES, concurrency: 3 },
  pastWeather: { run: fillPastWeather, retryDelays: WEATHER_RETRIES },
  redoConditions: { run: inWriter('continueRedoing'), onStart: fillBlanksFromNewSource },

  rollUp: { run: inWriter('rollUp') },
  levels: { run: inWriter('storeLevels') },
  verdict: { run: inWriter('storeVerdict') },
  republish: { run: inWriter('continueRepublishing') },
  recalibrate: { run: inWriter('continueRecalibrating') },
  summariseGauges: { run: inWriter('summariseGauges') },
  undoImport: { run: inWriter('continueUndoing') },

  makeReport: { run: makeReport, concurrency: 2 },

  watchSensors: { run: watchSensors, every: WATCH_EVERY, onStart: excuseDowntime },
  resettleReadings: { run: inWriter('continueResettling') },
  refreshSubscriptions: { run: refreshSubscriptions, every: HOUR },

  expire: { run: forgetExpired, every: HOUR },
  expireInvites: { run: forgetExpiredInvites, every: DAY },
  purge: { run: inWriter('purge') },
  forgetUser: { run: inWriter('forgetUserOnSite') },
  removePhotoFiles: { run: removeUnusedFiles },
};

import { z } from 'zod';
import { flag } from '../../domain/schemas/fields.js';
import { timeZone } from '../../domain/schemas/sites.js';
import { signedIn } from '../http/access.js';
import { setWeeklyMail } from '../services/weeklyMail/send.js';

const body = z.object({
  enabled: flag,
  timeZone: timeZone.default('UTC').describe('It is sent on Monday morning there'),
});

export function register(http, app) {
  http.put(
    '/account/weekly-mail',
    { config: signedIn, schema: { summary: 'Switch the weekly mail of due, red and silent sites on or off', body } },
    (request) => setWeeklyMail(app, request.userId, request.body),
  );
}

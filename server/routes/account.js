import { z } from 'zod';
import { mailedCode, passwordChangeSchema, profileSchema, secretToken } from '../../domain/schemas/accounts.js';
import { id, oneOf } from '../../domain/schemas/fields.js';
import { signedIn } from '../http/access.js';
import { confirmAddress, requestConfirmation } from '../services/accounts/confirmation.js';
import { deleteAccount } from '../services/accounts/deletion.js';
import { changePassword } from '../services/accounts/passwords.js';
import { readProfile, rename } from '../services/accounts/profile.js';
import { endSession, listSessions } from '../services/accounts/sessions.js';

const linkOrCode = z.union([z.object({ token: secretToken }), z.object({ code: mailedCode })], {
  error: 'Give the token from the link, or the code',
});

const deletionChoice = z.object({
  readings: oneOf(['keep', 'delete']).default('keep').describe("What becomes of the user's readings on others' sites"),
});

export function register(http, app) {
  const options = (summary, schema) => ({ config: signedIn, schema: { summary, ...schema } });

  http.get('/account', options('The signed-in user'), ({ session }) => readProfile(app, session));
  http.patch('/account', options('Change the display name', { body: profileSchema }), ({ userId, body }) =>
    rename(app, userId, body),
  );
  http.delete('/account', options('Delete the account and its sites', { querystring: deletionChoice }), (request) =>
    deleteAccount(app, request.userId, { withReadings: request.query.readings === 'delete' }),
  );
  http.put('/account/password', options('Set the password', { body: passwordChangeSchema }), ({ session, body, ip }) =>
    changePassword(app, session, body, ip),
  );
  http.post('/account/confirmation', options('Mail the confirmation again'), ({ userId, ip }) =>
    requestConfirmation(app, userId, ip),
  );
  http.post('/account/confirm', options('Confirm the e-mail address', { body: linkOrCode }), ({ userId, body }) =>
    confirmAddress(app, userId, body),
  );
  http.get('/account/sessions', options('Where the user is signed in'), ({ session }) => listSessions(app, session));
  http.delete('/account/sessions/:id', options('End a session', { params: z.object({ id }) }), async (request) => {
    await endSession(app, request.userId, request.params.id);
    return {};
  });
}

import { z } from 'zod';
import * as schemas from '../../domain/schemas/accounts.js';
import { id } from '../../domain/schemas/fields.js';
import { anyone, signedIn } from '../http/access.js';
import { wasDeleted } from '../services/accounts/deletion.js';
import { requestMagicLink, signInByMagic } from '../services/accounts/magicLink.js';
import { signIn, signUp } from '../services/accounts/passwords.js';
import { endSession, endSessionById } from '../services/accounts/sessions.js';

const callerOf = (request) => ({ address: request.ip, device: request.headers['user-agent']?.slice(0, 200) });

const linkOrCode = z.union([z.object({ token: schemas.secretToken }), schemas.magicCodeSchema], {
  error: 'Give the token from the link, or your e-mail address and the code',
});

export function register(http, app) {
  const open = (url, summary, body, service) =>
    http.post(url, { config: anyone, schema: { summary, body } }, (request) =>
      service(app, request.body, callerOf(request)),
    );

  open('/auth/signup', 'Create an account and sign in', schemas.signUpSchema, signUp);
  open('/auth/login', 'Sign in with a password', schemas.signInSchema, signIn);
  open('/auth/magic', 'Mail a sign-in link and code', schemas.magicRequestSchema, requestMagicLink);
  open('/auth/magic/confirm', 'Sign in with a mailed link or code', linkOrCode, signInByMagic);
  open('/auth/deleted', 'Whether an account was deleted', z.object({ userId: id }), wasDeleted);
  open('/auth/logout/late', 'End a session that was left offline', z.object({ sessionId: id }), endSessionById);

  http.post('/auth/logout', { config: signedIn, schema: { summary: 'End this session' } }, async ({ session }) => {
    await endSession(app, session.userId, session.id);
    return {};
  });
}

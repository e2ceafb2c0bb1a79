import {
  magicCodeSchema,
  magicRequestSchema,
  profileSchema,
  signInSchema,
  signUpSchema,
} from '../../domain/schemas/accounts.js';
import { fieldErrors } from '../../domain/schemas/fields.js';
import { createClient } from '../api/client.js';
import { AppError, invalidError, isRefusal, offlineError } from '../api/errors.js';
import { normaliseServer } from '../api/serverAddress.js';
import { openAccountDatabase } from '../database/account.js';
import { removeServerCopy } from './account.js';

function parse(schema, given) {
  const { data, error } = schema.safeParse(given);
  if (error) throw invalidError(fieldErrors(error));
  return data;
}

/** Signing in and out. Each operation writes the stored session, and `follow` then makes the app match it. */
export function sessionOperations({ platform, device, store, follow, currentAccount }) {
  const session = () => store.getState().session;
  const anonymously = (path, body, server) =>
    createClient({ server, network: platform.network }).call('POST', path, body);
  const signedIn = (method, path, body) => currentAccount().client().call(method, path, body);

  async function changeSession(write) {
    await platform.storage.exclusive('session', write);
    await follow();
    platform.storage.broadcast({ session: true });
  }

  async function enter(path, body) {
    const { server } = session();
    const reply = await anonymously(path, body, server);
    if (!reply?.token || !reply.user?.id) throw offlineError();
    const previous = currentAccount();
    await changeSession(async () => {
      await device.writeToken({ server, user: reply.user }, reply.token);
      await device.writeSession({ server, user: reply.user, sessionId: reply.sessionId });
    });
    if (previous?.closed) await removeServerCopy(previous).catch(platform.report);
    return reply;
  }

  async function updateUser(method, path, body) {
    const { server } = session();
    const { token } = currentAccount();
    const reply = await signedIn(method, path, body);
    const updated = (stored) => ({ server, user: reply.user, sessionId: reply.sessionId ?? stored.sessionId });
    const known = await device.readSession();
    if (JSON.stringify(updated(known)) === JSON.stringify(known)) return;
    await changeSession(async () => {
      const stored = await device.readSession();
      if (stored.user && (await device.readToken(stored)) === token) await device.writeSession(updated(stored));
    });
  }

  /** Each waits for as long as its server cannot be reached. */
  async function sendSignOuts() {
    for (const { server, sessionId } of await device.signOuts.readAll()) {
      const answered = await anonymously('/auth/logout/late', { sessionId }, server).then(() => true, isRefusal);
      if (answered) await device.signOuts.removeMany([sessionId]);
    }
  }

  async function finishErasures() {
    for (const erased of await device.erasures.readAll()) {
      const db = openAccountDatabase(platform, erased);
      await db.lock('sync', () => db.lock('queue', db.erase));
      await device.erasures.removeMany([erased.user.id]);
    }
  }

  /** Signs a deleted account out, and removes all of it from this device, unsent work included. */
  async function forgetAccount({ server, user } = session()) {
    if (!user) return;
    await changeSession(async () => {
      const stored = await device.readSession();
      await device.erasures.write(user.id, { server, user: { id: user.id } });
      if (stored.server !== server || stored.user?.id !== user.id) return;
      await device.removeToken();
      await device.writeSession({ server, user: null, accountDeleted: true });
    });
    await finishErasures();
  }

  /** A session also ends by age or by a restore. Only the server's own word that the account was deleted erases it. */
  async function forgetIfDeleted() {
    const { status, server, user } = session();
    if (status !== 'expired') return;
    try {
      const reply = await anonymously('/auth/deleted', { userId: user.id }, server);
      if (reply?.deleted === true) await forgetAccount({ server, user });
    } catch (error) {
      // An older server cannot say.
      if (!isRefusal(error)) throw error;
    }
  }

  return {
    async setServer(address) {
      const server = normaliseServer(address);
      if (server === session().server) return;
      if (session().user) throw new AppError('conflict', 'Sign out before you change the server.');
      await changeSession(() => device.writeSession({ server, user: null }));
    },

    signUp: async (given) => void (await enter('/auth/signup', parse(signUpSchema, given))),
    signIn: async (given) => void (await enter('/auth/login', parse(signInSchema, given))),
    requestMagic: async (given) => anonymously('/auth/magic', parse(magicRequestSchema, given), session().server),
    async confirmMagic(given) {
      const body = given.token ? { token: given.token } : parse(magicCodeSchema, given);
      const { passwordCleared } = await enter('/auth/magic/confirm', body);
      return { passwordCleared };
    },

    confirmEmail: (linkOrCode) => updateUser('POST', '/account/confirm', linkOrCode),
    resendConfirmation: async () => signedIn('POST', '/account/confirmation'),
    updateProfile: async (given) => updateUser('PATCH', '/account', parse(profileSchema, given)),
    refreshUser: () => updateUser('GET', '/account'),

    /** Works offline too: the token is dropped at once, and the server is told when it can be reached. */
    async signOut() {
      const account = currentAccount();
      if (!account) return;
      const { server, sessionId } = await device.readSession();
      await changeSession(async () => {
        if (sessionId) await device.signOuts.write(sessionId, { server, sessionId });
        await device.removeToken();
        await device.writeSession({ server, user: null });
      });
      // An older server names no session, and can be told only now, with the token.
      const byToken = () => createClient({ server, token: account.token, network: platform.network, onExpired() {} });
      (sessionId || !account.token ? sendSignOuts() : byToken().call('POST', '/auth/logout')).catch(platform.report);
      await removeServerCopy(account);
    },

    forgetAccount: () => forgetAccount(),

    /** Does what a lost connection or a kill left undone. */
    catchUp: () => Promise.all([finishErasures(), sendSignOuts(), forgetIfDeleted()]),
  };
}

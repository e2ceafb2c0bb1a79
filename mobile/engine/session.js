import {
  magicCodeSchema,
  magicRequestSchema,
  profileSchema,
  signInSchema,
  signUpSchema,
} from '../../domain/schemas/accounts.js';
import { fieldErrors } from '../../domain/schemas/fields.js';
import { createClient } from '../api/client.js';
import { AppError, invalidError, offlineError } from '../api/errors.js';
import { normaliseServer } from '../api/serverAddress.js';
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
      await device.writeSession({ server, user: reply.user });
    });
    if (previous?.closed) await removeServerCopy(previous).catch(platform.report);
    return reply;
  }

  async function leave() {
    const account = currentAccount();
    await changeSession(async () => {
      await device.removeToken();
      await device.writeSession({ server: session().server, user: null });
    });
    return account;
  }

  async function updateUser(method, path, body) {
    const { server } = session();
    const { user } = await signedIn(method, path, body);
    if (JSON.stringify(user) === JSON.stringify(session().user)) return;
    await changeSession(async () => {
      const stored = await device.readSession();
      if (stored.server === server && stored.user?.id === user.id) await device.writeSession({ server, user });
    });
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

    async signOut() {
      const { server } = session();
      const account = await leave();
      if (!account) return;
      // Signing out works offline too. The server then lists the session until it is ended from another device.
      const client =
        account.token && createClient({ server, token: account.token, network: platform.network, onExpired() {} });
      client?.call('POST', '/auth/logout').catch(platform.report);
      await removeServerCopy(account);
    },

    async forgetAccount() {
      const { db } = await leave();
      await db.lock('sync', () => db.lock('queue', db.erase));
    },
  };
}

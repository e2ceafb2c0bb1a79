import { randomUUID } from 'node:crypto';
import { DAY, HOUR, toIso } from '../../../domain/time.js';
import { sessionByToken, sessions, touchSession } from '../../data/sessions.js';
import { notFound, Refusal, unauthorized } from '../../errors.js';
import { hashSecret, newSecret } from '../secrets.js';
import { transact } from '../transaction.js';
import { presentUser } from './profile.js';

/** Long enough for a phone that is only used on half-yearly rounds. */
export const SESSION_IDLE_LIMIT = 200 * DAY;

/** `proved` marks a sign-in through the mailbox, which may set a password without knowing the old one. */
export async function startSession(transaction, user, { device }, { proved = false } = {}) {
  if (user.disabledAt) throw new Refusal(403, 'disabled', 'This account is disabled. Ask whoever runs this server.');
  const token = newSecret();
  const session = {
    id: randomUUID(),
    userId: user.id,
    tokenHash: hashSecret(token),
    device,
    provedAt: proved ? transaction.now : null,
    createdAt: transaction.now,
    lastUsedAt: transaction.now,
  };
  await sessions.insert(transaction.db, [session]);
  return { token, user: presentUser(user), sessionId: session.id };
}

export async function authenticate({ db, now }, token) {
  const session = token && (await sessionByToken(db, hashSecret(token)));
  if (!session || now() - session.lastUsedAt > SESSION_IDLE_LIMIT) throw unauthorized();
  if (now() - session.lastUsedAt > HOUR) await touchSession(db, session.id, now());
  return session;
}

export async function listSessions({ db }, current) {
  const rows = await sessions.whereAny(db, 'userId', [current.userId]);
  return {
    sessions: rows
      .sort((a, b) => b.lastUsedAt - a.lastUsedAt)
      .map(({ id, device, createdAt, lastUsedAt }) => ({
        id,
        device,
        createdAt: toIso(createdAt),
        lastUsedAt: toIso(lastUsedAt),
        current: id === current.id,
      })),
  };
}

/** Ends those of the user's sessions that `matches` picks, by default all. Returns how many. */
export async function endSessions(transaction, userId, matches = () => true) {
  const ids = (await sessions.whereAny(transaction.db, 'userId', [userId])).filter(matches).map(({ id }) => id);
  await sessions.deleteWhere(transaction.db, 'id', ids);
  transaction.endStreams(userId);
  return ids.length;
}

export async function endSession(app, userId, sessionId) {
  const ended = await transact(app, (transaction) => endSessions(transaction, userId, ({ id }) => id === sessionId));
  if (ended === 0) throw notFound('session');
}

/** For a device that signed out offline. It has dropped its token and kept only the session's id, which opens nothing. */
export async function endSessionById(app, { sessionId }) {
  const session = await sessions.byId(app.db, sessionId);
  if (session)
    await transact(app, (transaction) => endSessions(transaction, session.userId, ({ id }) => id === sessionId));
  return {};
}

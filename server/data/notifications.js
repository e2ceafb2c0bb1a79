import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';

const CHANNEL = 'hairline';
const RECONNECT_MS = 1000;
const PATIENCE_MS = 3000;

/** PostgreSQL refuses a payload of 8,000 bytes or more. */
export const notifyProcesses = (db, message) =>
  sql`select pg_notify(${CHANNEL}, ${JSON.stringify(message)})`.execute(db);

/** Hears the other processes on one PostgreSQL. `onResume` follows a break, in which messages were missed. */
export async function listenToProcesses(connectionString, { onMessage, onResume, onError }) {
  let client;
  let retry;
  let closed = false;

  async function connect() {
    client = new pg.Client({ connectionString, keepAlive: true });
    client.on('error', onError);
    client.on('notification', ({ payload }) => onMessage(JSON.parse(payload)));
    client.once('end', () => {
      if (!closed) retry = setTimeout(() => connect().then(onResume, onError), RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  await connect();
  return async function close() {
    closed = true;
    clearTimeout(retry);
    await client.end();
  };
}

/** Whether a notification gets through. A pooler in transaction mode drops them without a word. */
export async function notificationsArrive(db, connectionString) {
  let onMessage;
  const arrived = new Promise((resolve) => (onMessage = () => resolve(true)));
  const close = await listenToProcesses(connectionString, { onMessage, onResume() {}, onError() {} });
  try {
    await notifyProcesses(db, { siteIds: [], ended: [] });
    return await Promise.race([arrived, sleep(PATIENCE_MS, false, { ref: false })]);
  } finally {
    await close();
  }
}

import { createEngine } from '../engine/engine.js';
import { sessionChanged } from '../context/store/slices/session.js';
import { NOWHERE } from '../engine/sync/bookmark.js';
import { openAccountDatabase } from '../database/account.js';
import { openDevice } from '../database/device.js';
import { memoryDevice } from './memoryDevice.js';

export const TEST_USER = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'ada@example.com',
  displayName: 'Ada',
  emailConfirmed: true,
  hasPassword: true,
};

const noNetwork = () => Promise.reject(new Error('This test has no network'));

/** The server sends every site with the membership of its owner. */
const withOwners = (records) => [
  ...records,
  ...records
    .filter(
      ({ entity, id }) => entity === 'site' && !records.some((other) => other.siteId === id && other.role === 'owner'),
    )
    .map(({ id, ownerId }) => ({
      entity: 'member',
      id: crypto.randomUUID(),
      siteId: id,
      userId: ownerId,
      role: 'owner',
    })),
];

/**
 * A started engine for component tests: offline, with `records` (in their wire shape) already synced. `user: null`
 * gives one that is signed out. Other options go to `memoryDevice`.
 */
export async function signedInEngine({ records = [], user = TEST_USER, config, ...deviceOptions } = {}) {
  const session = { server: 'https://hairline.test', user };
  const platform = {
    ...memoryDevice(deviceOptions),
    network: { adapter: noNetwork, fetch: noNetwork },
    clock: { wall: () => Date.now(), monotonic: () => performance.now() },
    newId: () => crypto.randomUUID(),
    report: console.warn,
    defaultServer: session.server,
  };
  if (user) {
    const device = openDevice(platform);
    await device.writeSession(session);
    await device.writeToken(session, 'test-token');
    const db = openAccountDatabase(platform, session);
    await (await db.records.plan(withOwners(records))).write();
    await db.meta.write('place', { ...NOWHERE, synced: true, epoch: null, anchor: null, lastSyncAt: null });
  }
  const engine = createEngine(platform);
  await engine.start();
  if (config) engine.store.dispatch(sessionChanged({ config: { ...config, known: true } }));
  return engine;
}

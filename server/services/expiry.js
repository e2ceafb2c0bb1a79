import { KEPT } from '../../domain/sensors.js';
import { DAY } from '../../domain/time.js';
import { deleteOlderThan } from '../data/anyTable.js';
import { SESSION_IDLE_LIMIT } from './accounts/sessions.js';

export async function forgetExpired({ db, now }) {
  await deleteOlderThan(db, 'sessions', 'lastUsedAt', now() - SESSION_IDLE_LIMIT);
  await deleteOlderThan(db, 'proofs', 'expiresAt', now());
  await deleteOlderThan(db, 'throttles', 'resetAt', now());
  await deleteOlderThan(db, 'undeliverable', 'refusedAt', now() - 365 * DAY);
  await deleteOlderThan(db, 'weather', 'fetchedAt', now() - 14 * DAY);
  await deleteOlderThan(db, 'kept_uplinks', 'receivedAt', now() - KEPT.days * DAY);
  await deleteOlderThan(db, 'heard_devices', 'lastSeenAt', now() - KEPT.days * DAY);
}

import { MINUTE } from '../../domain/time.js';

export { mailProof as run } from '../services/accounts/proofs.js';

// Someone is waiting for this mail, and will ask again long before an hour has passed.
export const retryDelays = [2000, 10_000, MINUTE, 5 * MINUTE, 30 * MINUTE];
export const concurrency = 2;

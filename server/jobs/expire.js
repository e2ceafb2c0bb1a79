import { HOUR } from '../../domain/time.js';

export { forgetExpired as run } from '../services/expiry.js';

export const every = HOUR;

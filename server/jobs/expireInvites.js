import { DAY } from '../../domain/time.js';

export { forgetExpiredInvites as run } from '../services/team/invites.js';

export const every = DAY;

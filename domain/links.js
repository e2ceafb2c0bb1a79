import { toMs } from './time.js';

export const INVITE_DAYS = 7;
export const GUEST_READINGS_PER_HOUR = 10;

/** `live`, or why the link opens nothing: `revoked`, `expired`, or `paused` by a restore of the server. */
export function linkState({ revokedAt, expiresAt, paused }, now) {
  if (revokedAt != null) return 'revoked';
  if (expiresAt != null && toMs(expiresAt) <= now) return 'expired';
  return paused ? 'paused' : 'live';
}

/** A reading's comment as a client may see it, on a link or in a report. A guest's needs its approver's consent. */
export const sharedComment = ({ source, comment, commentShared }) =>
  source === 'guest' && !commentShared ? null : comment;

/** Whether an address leads nowhere from any other device. */
export const isLoopback = (url) => /^(127\.[\d.]+|\[::1\]|(.+\.)?localhost)$/.test(new URL(url).hostname);

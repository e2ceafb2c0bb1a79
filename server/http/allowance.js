import { Refusal } from '../errors.js';

/** Who a request counts against: the account or, without one, the network address. */
export const senderOf = (request) => request.userId ?? request.ip;

/**
 * Bounds the bytes that one sender has the server hold at one time. Returns `open(request)`, which gives `add(bytes)`,
 * to call as they arrive, and `release()`.
 */
export function createAllowance(maxBytes) {
  const held = new Map();
  return function open(request) {
    let sender;
    let added = 0;
    return {
      add(bytes) {
        sender ??= senderOf(request);
        const total = (held.get(sender) ?? 0) + bytes;
        if (total > maxBytes) {
          throw new Refusal(429, 'too_often', 'Too much is being sent at once. Try again.', { retryAfterSeconds: 10 });
        }
        held.set(sender, total);
        added += bytes;
      },
      release() {
        if (added === 0) return;
        if (held.get(sender) === added) held.delete(sender);
        else held.set(sender, held.get(sender) - added);
        added = 0;
      },
    };
  };
}

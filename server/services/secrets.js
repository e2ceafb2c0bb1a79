import { createHash, randomBytes } from 'node:crypto';

/** 24 random bytes, safe in an address. It never ends in - or _, which mail and chat apps may cut off a link. */
export function newSecret() {
  const secret = randomBytes(24).toString('base64url');
  return /[-_]$/.test(secret) ? newSecret() : secret;
}

/** What the database keeps of a secret. A fast hash is enough for one that cannot be guessed. */
export const hashSecret = (secret) => createHash('sha256').update(secret).digest('base64url');

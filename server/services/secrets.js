import { createHash, randomBytes } from 'node:crypto';

/** 192 random bits, safe in an address. */
export const newSecret = () => randomBytes(24).toString('base64url');

/** What the database keeps of a secret. A fast hash is enough for one that cannot be guessed. */
export const hashSecret = (secret) => createHash('sha256').update(secret).digest('base64url');

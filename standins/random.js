import { createHash } from 'node:crypto';
import { randomFrom } from '../domain/analysis/fixtures/random.js';

/** Repeatable random numbers from any text. */
export const seededRandom = (seed) => randomFrom(createHash('sha256').update(String(seed)).digest().readInt32LE());

import { locking } from './dialect.js';
import { defineTable } from './table.js';

/** A mailed link and code that prove an address. An address has at most one for each purpose. */
export const proofs = defineTable('proofs', {
  id: 'plain',
  email: 'plain',
  purpose: 'plain',
  tokenHash: 'plain',
  codeHash: 'plain',
  tries: 'plain',
  expiresAt: 'time',
});

export const lockProof = (db, column, value) => proofs.first(locking(db, proofs.select(db).where(column, '=', value)));

import { locking } from './dialect.js';
import { defineTable } from './table.js';

/** A mailed link and code that prove an address. An address has at most one for each purpose. */
export const mailedCodes = defineTable('proofs', {
  id: 'plain',
  email: 'plain',
  purpose: 'plain',
  tokenHash: 'plain',
  codeHash: 'plain',
  tries: 'plain',
  expiresAt: 'time',
});

export const lockMailedCode = (db, column, value) =>
  mailedCodes.first(locking(db, mailedCodes.select(db).where(column, '=', value)));

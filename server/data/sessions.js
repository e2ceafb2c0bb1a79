import { defineTable } from './table.js';

export const sessions = defineTable('sessions', {
  id: 'plain',
  userId: 'user',
  tokenHash: 'plain',
  device: 'plain',
  provedAt: 'time',
  createdAt: 'time',
  lastUsedAt: 'time',
});

export const sessionByToken = async (db, tokenHash) => (await sessions.whereAny(db, 'tokenHash', [tokenHash]))[0];

export const touchSession = (db, id, lastUsedAt) =>
  db.updateTable('sessions').set({ lastUsedAt }).where('id', '=', id).execute();

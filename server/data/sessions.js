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

export const sessionByToken = (db, tokenHash) => sessions.first(sessions.select(db).where('tokenHash', '=', tokenHash));

export const touchSession = (db, id, lastUsedAt) =>
  db.updateTable('sessions').set({ lastUsedAt }).where('id', '=', id).execute();

import { createIndex, createTable } from '../schemaKit.js';

export async function up(db) {
  await createTable(db, 'users', {
    id: 'id!',
    email: 'text!',
    displayName: 'text!',
    passwordHash: 'text',
    emailConfirmedAt: 'time',
    createdAt: 'time!',
  });
  await createIndex(db, 'users', ['email'], { unique: true });

  await createTable(db, 'sessions', {
    id: 'id!',
    userId: 'id!',
    tokenHash: 'text!',
    device: 'text',
    provedAt: 'time',
    createdAt: 'time!',
    lastUsedAt: 'time!',
  });
  await createIndex(db, 'sessions', ['tokenHash'], { unique: true });
  await createIndex(db, 'sessions', ['userId']);

  await createTable(db, 'proofs', {
    id: 'text!',
    email: 'text!',
    purpose: 'text!',
    tokenHash: 'text!',
    codeHash: 'text!',
    tries: 'integer!',
    expiresAt: 'time!',
  });
  await createIndex(db, 'proofs', ['tokenHash']);
}

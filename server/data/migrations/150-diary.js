import { createFeedTable } from '../schemaKit.js';

export const up = (db) =>
  createFeedTable(db, 'diary_entries', {
    at: 'time!',
    until: 'time',
    text: 'text!',
    shared: 'flag!',
    createdAt: 'time!',
  });

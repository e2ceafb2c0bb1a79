import { addColumns } from '../schemaKit.js';

export const up = (db) =>
  addColumns(db, 'sites', {
    reference: 'text',
    client: 'text',
    accessNotes: 'text',
    timeZone: 'text',
    units: 'text',
    visitEveryDays: 'integer',
  });

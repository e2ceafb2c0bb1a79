import { addColumns } from '../schemaKit.js';

export const up = (db) => addColumns(db, 'users', { disabledAt: 'time' });

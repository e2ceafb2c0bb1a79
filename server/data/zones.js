import { defineFeedTable } from './table.js';

export const zones = defineFeedTable('zone', 'zones', { name: 'plain', createdAt: 'time' });

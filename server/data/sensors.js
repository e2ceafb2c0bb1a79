import { defineFeedTable } from './table.js';

export const sensors = defineFeedTable('sensor', 'sensors', { gaugeId: 'plain', serial: 'plain', createdAt: 'time' });

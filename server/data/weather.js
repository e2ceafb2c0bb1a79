import { defineTable } from './table.js';

/** What the weather source answered for a place and hour. */
export const weather = defineTable('weather', { id: 'plain', tempC: 'plain', humidityPct: 'plain', fetchedAt: 'time' });

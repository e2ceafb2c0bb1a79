import { defineTable } from './table.js';

/**
 * A reading's history. `action` is `edited`, `deleted`, `restored`, or `lost` for an edit that a later one or a
 * deletion had beaten. `changes` maps each field to `{from, to}`.
 */
export const readingEdits = defineTable('reading_edits', {
  id: 'plain',
  siteId: 'plain',
  gaugeId: 'plain',
  readingId: 'plain',
  userId: 'user',
  action: 'plain',
  changes: 'json',
  at: 'time',
  receivedAt: 'time',
});

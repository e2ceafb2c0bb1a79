import { defineTable } from './table.js';

/** A device's positions in all its sites' feeds, kept here so that its cursor need hold only what has moved since. */
export const cursorBases = defineTable('cursor_bases', {
  id: 'plain',
  userId: 'user',
  deviceId: 'plain',
  positions: 'json',
  createdAt: 'time',
});

/** Newest first, without their positions. */
export const basesOfUser = (db, userId) =>
  db
    .selectFrom('cursor_bases')
    .select(['id', 'deviceId'])
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute();

export const baseOfUser = (db, userId, id) =>
  cursorBases.first(cursorBases.select(db).where('id', '=', id).where('userId', '=', userId));

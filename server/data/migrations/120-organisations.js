import { addColumns, createIndex, createTable } from '../schemaKit.js';

/** An invitation is now to a site or to an organisation. SQLite cannot drop a "not null", so the table is made anew. */
async function widenInvites(db) {
  const open = await db.selectFrom('invites').selectAll().execute();
  await db.schema.dropTable('invites').execute();
  await createTable(db, 'invites', {
    id: 'id!',
    siteId: 'id',
    organisationId: 'id',
    role: 'text!',
    tokenHash: 'text!',
    email: 'text',
    createdBy: 'id',
    createdAt: 'time!',
    expiresAt: 'time!',
  });
  await createIndex(db, 'invites', ['tokenHash'], { unique: true });
  await createIndex(db, 'invites', ['siteId']);
  await createIndex(db, 'invites', ['organisationId']);
  for (const invite of open)
    await db
      .insertInto('invites')
      .values({ ...invite, role: 'member' })
      .execute();
}

export async function up(db) {
  await createTable(db, 'organisations', { id: 'id!', name: 'text!', logo: 'text', createdAt: 'time!' });
  await createTable(db, 'staff', {
    id: 'id!',
    organisationId: 'id!',
    userId: 'id!',
    role: 'text!',
    paused: 'flag',
    createdAt: 'time!',
  });
  await createIndex(db, 'staff', ['userId', 'organisationId'], { unique: true });
  await createIndex(db, 'staff', ['organisationId']);

  await addColumns(db, 'sites', { organisationId: 'id', assigneeId: 'id' });
  await createIndex(db, 'sites', ['organisationId']);
  await addColumns(db, 'members', { staff: 'flag', highestRole: 'text' });
  await widenInvites(db);

  // Whoever handed a site over has seen its links and keys.
  const handedOver = (is) =>
    is
      .selectFrom('site_events')
      .select('site_events.id')
      .whereRef('site_events.siteId', '=', 'members.siteId')
      .whereRef('site_events.doneBy', '=', 'members.userId')
      .where('site_events.action', '=', 'handed-over');
  await db
    .updateTable('members')
    .set({ highestRole: 'owner' })
    .where((is) => is.exists(handedOver(is)))
    .execute();
}

// What each role may write. The server enforces it, and the app uses it to offer only what will be accepted.

const MEMBER_CREATES = new Set(['reading', 'reply']);
const AUTHORED = new Set(['reading', 'reply', 'photo']);

export const mayCreate = (role, entity) => role === 'owner' || MEMBER_CREATES.has(entity);

export function mayDelete({ role, userId }, entity, record) {
  if (entity === 'alert') return false;
  return role === 'owner' || (AUTHORED.has(entity) && record.authorId === userId);
}

export function mayEdit(actor, entity, record) {
  // Nobody, the owner included, puts words in a colleague's mouth.
  if (entity === 'reply') return record.authorId === actor.userId;
  return entity === 'alert' || mayDelete(actor, entity, record);
}

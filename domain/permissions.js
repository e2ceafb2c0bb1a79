import { atLeast, ONLY_FOR } from './roles.js';
import { ENTITIES } from './sync/entities.js';

// The server enforces an entity's `writers`, and the app uses them to offer only what will be accepted.

const may = (action, { role, userId }, entity, record) =>
  ENTITIES[entity].writers[action].some((writer) =>
    writer === 'author' ? record.authorId === userId : atLeast(role, writer),
  );

export const mayCreate = (role, entity) => may('create', { role }, entity);
export const mayEdit = (actor, entity, record) => may('edit', actor, entity, record);
export const mayDelete = (actor, entity, record) => may('delete', actor, entity, record);

/** What to tell someone who may not `create`, `edit` or `delete` a record of this entity. */
export function whyForbidden(entity, action) {
  const { noun, writers } = ENTITIES[entity];
  if (writers[action].length === 0) return `Nobody can ${action} this ${noun}`;
  return writers[action].includes('author')
    ? `You can ${action} only a ${noun} of your own`
    : (ONLY_FOR[writers[action][0]] ?? "Only the site's members can do this");
}

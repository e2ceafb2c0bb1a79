const NO_IDS = Object.freeze([]);

/** `pin.planId` is the `planId` of the field `pin`, or of each item if that field is a list. */
function idPath(path) {
  const [field, key] = path.split('.');
  function idsIn(fields) {
    const value = fields?.[field];
    if (value == null) return NO_IDS;
    return key ? [value].flat().map((item) => item?.[key]) : [value];
  }
  return { field, key, idsIn };
}

/**
 * Completes each entry of the table of entities. It gains `ancestors` and their `ancestorFields`, nearest first, and
 * each of its `references` and `mentions` becomes `{field, key, idsIn(fields)}`, a reference with its `target` too.
 */
export function defineEntities(entries) {
  const ancestorsOf = ({ parent }) => (parent ? [parent, ...ancestorsOf(entries[parent])] : []);
  const complete = ({ references = {}, mentions = [], writers, ...entry }) => ({
    storage: 'site',
    readers: 'member',
    ...entry,
    writers: { create: [], edit: [], delete: [], ...writers },
    ancestors: ancestorsOf(entry),
    ancestorFields: ancestorsOf(entry).map((ancestor) => `${ancestor}Id`),
    references: Object.entries(references).map(([path, target]) => ({ ...idPath(path), target })),
    mentions: mentions.map(idPath),
  });
  return Object.fromEntries(Object.entries(entries).map(([entity, entry]) => [entity, complete(entry)]));
}

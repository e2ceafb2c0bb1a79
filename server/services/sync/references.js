import { ENTITIES } from '../../../domain/sync/entities.js';
import { invalidFields } from '../../errors.js';

/** The references that can name a record of this entity, each with the `entity` that holds it. */
export const referencesTo = (target) =>
  Object.entries(ENTITIES).flatMap(([entity, { references }]) =>
    references.filter((reference) => reference.target === target).map((reference) => ({ ...reference, entity })),
  );

/**
 * Refuses fields that name a record of another site. One that names a deleted record is cleared in place: a gauge put
 * in a zone that a colleague has since deleted is kept, with no zone. A reference that an entity `standsWithout` is
 * also cleared if the server has no such record.
 */
export function checkReferences(batch, entity, siteId, fields) {
  for (const { field, target, idsIn } of ENTITIES[entity].references) {
    for (const id of idsIn(fields)) {
      const named = batch.get(target, id);
      const isDispensable = !named && field === ENTITIES[entity].standsWithout;
      if (!isDispensable && named?.siteId !== siteId)
        throw invalidFields({ [field]: `Not a ${ENTITIES[target].noun} of this site` });
      if (named?.deletedAt === null) continue;
      if (field === ENTITIES[entity].goesWith)
        throw invalidFields({ [field]: `This ${ENTITIES[target].noun} was deleted` });
      fields[field] = null;
    }
  }
}

/** Deleted records lose the reference too, as they may be restored. */
export function clearReferencesTo(batch, target, id) {
  for (const { entity, field, idsIn } of referencesTo(target)) {
    const goesToo = field === ENTITIES[entity].goesWith;
    for (const row of batch.all(entity).filter((one) => idsIn(one).includes(id))) {
      if (!goesToo) batch.put(entity, { ...row, [field]: null });
      else if (row.deletedAt === null) batch.put(entity, { ...row, deletedAt: batch.now, deletedBy: batch.userId });
    }
  }
}

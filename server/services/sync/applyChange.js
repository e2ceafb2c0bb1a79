import { creationClocks, mergeFields } from '../../../domain/sync/merge.js';
import { mayCreate, mayDelete, mayEdit, whyForbidden } from '../../../domain/permissions.js';
import { checkFields } from '../../../domain/schemas/records.js';
import { ENTITIES } from '../../../domain/sync/entities.js';
import { isMeasurementId } from '../../../domain/sync/ids.js';
import { FEED_TABLES } from '../../data/feedTables.js';
import { badInput, conflict, forbidden, invalidFields, notFound } from '../../errors.js';
import { ENTITY_RULES } from './entityRules.js';
import { checkReferences, clearReferencesTo } from './references.js';

const rulesOf = (entity) => ENTITY_RULES[entity] ?? {};
const missing = (entity) => notFound(ENTITIES[entity].noun);
const actorOn = (batch, siteId) => ({ userId: batch.userId, role: batch.roles.get(siteId) });
const gaugeOf = (batch, record) => batch.get('gauge', record.gaugeId);
const isGone = (batch, record) => record.deletedAt !== null || gaugeOf(batch, record)?.deletedAt != null;

function checked(entity, given, context) {
  const { fields, errors } = checkFields(entity, given, context);
  if (errors) throw invalidFields(errors);
  return fields;
}

function findParent(batch, { entity, fields = {} }) {
  const { parent: parentEntity, ancestorFields } = ENTITIES[entity];
  const parentId = fields[ancestorFields[0]];
  // With no parent named, this is an edit of something that is not there.
  if (parentId === undefined) throw missing(entity);
  const parent = typeof parentId === 'string' && batch.get(parentEntity, parentId.toLowerCase());
  if (!parent || isGone(batch, parent)) throw missing(parentEntity);
  if (!mayCreate(actorOn(batch, parent.siteId).role, entity)) throw forbidden(whyForbidden(entity, 'create'));
  return parent;
}

/** Anyone may make a site. What holds a file is made by its upload. */
const isMadeBySync = ({ parent, writers, file }) => !parent || (writers.create.length > 0 && !file);

function create(batch, change) {
  const { entity, recordId } = change;
  const declared = ENTITIES[entity];
  if (change.deleted || !isMadeBySync(declared) || isMeasurementId(recordId)) throw missing(entity);
  const parent = declared.parent && findParent(batch, change);
  if (batch.isTaken(recordId)) throw parent ? conflict('This id belongs to another record') : missing(entity);

  const fields = checked(entity, change.fields ?? {}, { gauge: parent, now: batch.now });
  const table = FEED_TABLES[entity];
  const row = Object.assign(table.build(fields), declared.initial);
  row.id = recordId;
  row.siteId = parent?.siteId ?? recordId;
  for (const name of declared.ancestorFields) row[name] ??= parent[name];
  if (table.columns.authorId) row.authorId = batch.userId;
  row.clocks = creationClocks(change);
  row.createdAt = batch.now;
  checkReferences(batch, entity, row.siteId, row);
  rulesOf(entity).create?.(batch, row, change, parent);
  batch.put(entity, table.fromWire(row));
}

function edit(batch, change, current) {
  const { entity } = change;
  const rules = rulesOf(entity);
  const actor = actorOn(batch, current.siteId);
  if (!mayEdit(actor, entity, current)) throw forbidden(whyForbidden(entity, 'edit'));

  const fields = checked(entity, change.fields ?? {}, { current, gauge: gaugeOf(batch, current), now: batch.now });
  for (const name of ENTITIES[entity].ancestorFields) {
    if (name in fields && fields[name] !== current[name]) throw badInput(`A record's ${name} cannot change`);
    delete fields[name];
  }
  checkReferences(batch, entity, current.siteId, fields);
  const { values = fields, derive } = rules.edit?.(batch, current, fields, actor, change) ?? {};
  FEED_TABLES[entity].fromWire(values);
  if (isGone(batch, current)) return rules.recordEdit?.(batch, change, current, { won: {}, lost: values });

  const { won, lost, clocks } = mergeFields(current, { ...change, fields: values });
  const row = { ...current, ...won, clocks };
  derive?.(row, won);
  rules.recordEdit?.(batch, change, current, { won, lost });
  batch.put(entity, row);
}

function remove(batch, change, current) {
  const { entity } = change;
  const rules = rulesOf(entity);
  if (!mayDelete(actorOn(batch, current.siteId), entity, current)) throw forbidden(whyForbidden(entity, 'delete'));
  if (current.deletedAt !== null) return;
  rules.remove?.(batch, current, change);
  clearReferencesTo(batch, entity, current.id);
  batch.put(entity, { ...current, deletedAt: batch.now, deletedBy: batch.userId });
}

/** Applies one change to the batch, or throws a Refusal and leaves the batch as it was. */
export function applyChange(batch, change) {
  const current = batch.get(change.entity, change.recordId);
  if (!current) create(batch, change);
  else if (change.deleted) remove(batch, change, current);
  else edit(batch, change, current);
}

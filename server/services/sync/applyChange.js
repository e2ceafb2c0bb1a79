import { creationClocks, mergeFields } from '../../../domain/sync/merge.js';
import { mayCreate, mayDelete, mayEdit } from '../../../domain/permissions.js';
import { checkFields } from '../../../domain/schemas/records.js';
import { FEED_TABLES } from '../../data/feedTables.js';
import { badInput, conflict, forbidden, invalidFields, notFound } from '../../errors.js';
import { isLoggedId } from '../loggedIds.js';
import { ENTITY_RULES } from './entityRules.js';

const FIXED_FIELDS = ['siteId', 'gaugeId', 'readingId'];

const actorOn = (draft, siteId) => ({ userId: draft.userId, role: draft.roles.get(siteId) });
const gaugeOf = (draft, record) => draft.get('gauge', record.gaugeId);
const isGone = (draft, record) => record.deletedAt !== null || gaugeOf(draft, record)?.deletedAt != null;

function checked(entity, given, context) {
  const { fields, errors } = checkFields(entity, given, context);
  if (errors) throw invalidFields(errors);
  return fields;
}

function findParent(draft, { entity, fields = {} }) {
  const { parent: parentEntity } = ENTITY_RULES[entity];
  const parentId = fields[`${parentEntity}Id`];
  // With no parent named, this is an edit of something that is not there.
  if (parentId === undefined) throw notFound(entity);
  const parent = typeof parentId === 'string' && draft.get(parentEntity, parentId.toLowerCase());
  if (!parent || isGone(draft, parent)) throw notFound(parentEntity);
  if (!mayCreate(actorOn(draft, parent.siteId).role, entity)) throw forbidden();
  return parent;
}

function create(draft, change) {
  const { entity, recordId } = change;
  const rules = ENTITY_RULES[entity];
  if (change.deleted || !rules.create || isLoggedId(recordId)) throw notFound(entity);
  const parent = rules.parent && findParent(draft, change);
  if (draft.isTaken(recordId)) throw parent ? conflict('This id belongs to another record') : notFound(entity);

  const fields = checked(entity, change.fields ?? {}, { gauge: parent, now: draft.now });
  const row = FEED_TABLES[entity].build(fields);
  row.id = recordId;
  row.siteId = parent?.siteId ?? recordId;
  row.clocks = creationClocks(change);
  row.createdAt = draft.now;
  rules.create(draft, row, change, parent);
  draft.put(entity, row);
}

function edit(draft, change, current) {
  const { entity } = change;
  const rules = ENTITY_RULES[entity];
  const actor = actorOn(draft, current.siteId);
  if (!mayEdit(actor, entity, current)) throw forbidden(rules.forbidden);

  const fields = checked(entity, change.fields ?? {}, { current, gauge: gaugeOf(draft, current), now: draft.now });
  for (const name of FIXED_FIELDS) {
    if (name in fields && fields[name] !== current[name]) throw badInput(`A record's ${name} cannot change`);
    delete fields[name];
  }
  const { values = fields, derive } = rules.edit?.(draft, current, fields, actor) ?? {};
  if (isGone(draft, current)) return rules.recordEdit?.(draft, change, current, { won: {}, lost: values });

  const { won, lost, clocks } = mergeFields(current, { ...change, fields: values });
  const row = { ...current, ...won, clocks };
  derive?.(row, won);
  rules.recordEdit?.(draft, change, current, { won, lost });
  draft.put(entity, row);
}

function remove(draft, change, current) {
  const { entity } = change;
  const rules = ENTITY_RULES[entity];
  if (!mayDelete(actorOn(draft, current.siteId), entity, current)) throw forbidden(rules.forbidden);
  if (current.deletedAt !== null) return;
  rules.remove?.(draft, current, change);
  draft.put(entity, { ...current, deletedAt: draft.now, deletedBy: draft.userId });
}

/** Applies one change to the draft, or throws a Refusal and leaves the draft as it was. */
export function applyChange(draft, change) {
  const current = draft.get(change.entity, change.recordId);
  if (!current) create(draft, change);
  else if (change.deleted) remove(draft, change, current);
  else edit(draft, change, current);
}

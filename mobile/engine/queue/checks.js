import { figureAsRead } from '../../../domain/calibration.js';
import { unitsOf } from '../../../domain/figures.js';
import { mayCreate, mayEdit, whyForbidden } from '../../../domain/permissions.js';
import { checkFields } from '../../../domain/schemas/records.js';
import { ENTITIES } from '../../../domain/sync/entities.js';
import { AppError, invalidError } from '../../api/errors.js';
import { selectGauge } from '../../context/store/selectors/gauges.js';
import { selectReadings } from '../../context/store/selectors/readings.js';
import { selectActor, selectRecord } from '../../context/store/selectors/records.js';

const ORIGINS = { tempOrigin: 'tempC', humidityOrigin: 'humidityPct' };

export const forbiddenError = (entity, action) => new AppError('forbidden', `${whyForbidden(entity, action)}.`);

/** Finds records as the user sees them, and those that earlier writes of the same save create or edit. */
export function openLookup(state) {
  const created = new Map();
  const edited = new Map();

  function find(entity, id, gaugeId) {
    if (edited.has(id)) return edited.get(id);
    if (created.has(id)) return created.get(id);
    if (entity === 'gauge') return selectGauge(state, id);
    const { storage, plural } = ENTITIES[entity];
    if (storage === 'site') return selectRecord(state, entity, id);
    const readings = selectReadings(state, gaugeId);
    const records = entity === 'reading' ? readings : readings.flatMap((reading) => reading[plural]);
    return records.find((found) => found.id === id);
  }

  /** Where a record lies, with the names that the Sync screen needs even after the site has gone from the phone. */
  function placeOf(entity, record) {
    const gaugeId = entity === 'gauge' ? record.id : record.gaugeId;
    const gauge = entity === 'gauge' ? record : gaugeId && find('gauge', gaugeId);
    const siteId = entity === 'site' ? record.id : (gauge?.siteId ?? record.siteId);
    const site = entity === 'site' ? record : find('site', siteId);
    if (!site || (gaugeId && !gauge)) {
      throw new AppError(
        'not_found',
        `This ${gaugeId ? 'gauge' : 'site'} has been deleted, or is no longer shared with you.`,
      );
    }
    const label = gauge?.label ?? record.name ?? record.label ?? `at ${site.name}`;
    return { siteId, gaugeId, readingId: record.readingId, siteName: site.name, label, ...unitsOf(gauge) };
  }

  return { state, find, placeOf, created, edited };
}

/** The fields that the form gave, cleaned by the schema that the server uses. Throws `invalid`. */
export function validFields(account, entity, given, { current, gauge }) {
  // The clock may have been put right since the server's was last seen, so either reading of it will do.
  const now = account.now().wall + Math.max(0, account.anchor?.skew ?? 0);
  const { fields, errors } = checkFields(entity, given, { current, gauge, now });
  if (errors) throw invalidError(errors);
  return Object.fromEntries(Object.entries(fields).filter(([name]) => given[name] !== undefined));
}

function differing(entity, fields, current) {
  const differs = (name) => name in fields && JSON.stringify(fields[name]) !== JSON.stringify(current[name] ?? null);
  const wanted = ([name]) => !ENTITIES[entity].ancestorFields.includes(name) && differs(ORIGINS[name] ?? name);
  return Object.fromEntries(Object.entries(fields).filter(wanted));
}

const identityOf = (entity, record) =>
  entity === 'reading' ? { value: figureAsRead(record), takenAt: record.takenAt } : undefined;

/** Turns a write into the change to queue: a whole new record, or the fields that differ. */
export function checkWrite(account, lookup, { entity, id, fields: given, file }) {
  const current = lookup.find(entity, id, given.gaugeId);
  const gauge = entity === 'reading' ? lookup.find('gauge', given.gaugeId) : undefined;
  const fields = validFields(account, entity, given, { current, gauge });
  const record = { ...fields, gaugeId: given.gaugeId, ...current, id };
  const place = lookup.placeOf(entity, record);
  const changed = current && differing(entity, fields, current);
  // Photos are added to a colleague's reading by a write that changes nothing in it.
  const isUntouched = current && !file && Object.keys(changed).length === 0;

  const ownSite = lookup.created.has(place.siteId) || (entity === 'site' && !current);
  const actor = selectActor(lookup.state, place.siteId);
  const allowed = ownSite || (current ? mayEdit(actor, entity, current) : mayCreate(actor.role, entity));
  if (!allowed && !isUntouched) throw forbiddenError(entity, current ? 'edit' : 'create');

  if (!current) {
    lookup.created.set(id, { ...record, authorId: actor.userId });
    return { action: 'create', entity, recordId: id, fields, ...place };
  }
  lookup.edited.set(id, { ...current, ...fields, ...ENTITIES[entity].schema.implied?.(current, fields) });
  return { action: 'edit', entity, recordId: id, fields: changed, unchanged: identityOf(entity, current), ...place };
}

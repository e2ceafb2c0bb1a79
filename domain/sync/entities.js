import { MAX_COMMENT_LENGTH, MAX_PHOTOS_PER_READING } from '../limits.js';
import { id, requiredText, time, writable } from '../schemas/fields.js';
import { ALERT_SCHEMA, THRESHOLD_SCHEMA, TRIGGER_SCHEMA } from '../schemas/alerts.js';
import { DIARY_ENTRY_SCHEMA } from '../schemas/diary.js';
import { GAUGE_SCHEMA, READING_SCHEMA } from '../schemas/gauges.js';
import { PLAN_FILE_FIELDS } from '../schemas/plans.js';
import { POINT_SCHEMA } from '../schemas/points.js';
import { SITE_SCHEMA } from '../schemas/sites.js';
import { VISIT_SCHEMA } from '../schemas/visits.js';
import { defineEntities } from './defineEntities.js';

const BY_ENGINEERS = { create: ['engineer'], edit: ['engineer'], delete: ['engineer'] };
const AUTHOR_OR_ENGINEER = ['author', 'engineer'];

/**
 * Every kind of record that syncs. Push, feed, purge, backup and the phone's storage all follow this table.
 *
 * - `noun`: its name to users.
 * - `plural`: its query file, `server/data/<plural>.js`, which exports its table under the same name.
 * - `parent`: `site`, `gauge` or `reading`. A record holds the id of each ancestor, and goes and returns with them.
 * - `storage`: `site` (the default) is sent first and read when the app starts; `gauge` is read when its gauge opens.
 * - `schema`: the fields that a client may write. Without one, only the server writes it.
 * - `writers`: who may `create`, `edit` and `delete` one: a role, and so all above it, or its `author`.
 * - `readers`: the least role that is sent it, `member` by default.
 * - `references`: fields that name another record of the same site, as `zoneId` or `pin.planId`. The field is cleared
 *   when that record is deleted.
 * - `goesWith`: one of its `references` that is never cleared. The record is deleted with the one that it names.
 * - `standsWithout`: one of its `references` that is also cleared if the server has no such record, as after a restore.
 * - `mentions`: ids in lists, as `skipped.gaugeId`. A change waits for those records, and the ids are never cleared.
 * - `redundant`: by field, whether these fields say the same without it, so that an older server may drop it.
 * - `initial`: what a new record holds in fields that the server owns.
 * - `erased`: what replaces its content 30 days after its deletion.
 * - `file`: it holds a file, and is made by posting that to `upload`, with its schema's fields and any more `fields`.
 *   One parent has at `most` so many, or the `latestOnly`. With a `fileId` field, a record's file can be replaced.
 * - `example`: the fields of a new one, without its parent's id. Tests take it through its whole life.
 *
 * An entity comes after its parent and its references.
 */
export const ENTITIES = defineEntities({
  site: {
    noun: 'site',
    plural: 'sites',
    schema: SITE_SCHEMA,
    writers: { edit: ['engineer'], delete: ['owner'] },
    example: { name: 'Mill house', lat: 48.8566, lng: 2.3522 },
  },

  member: { noun: 'member', plural: 'members', parent: 'site' },

  zone: {
    noun: 'zone',
    plural: 'zones',
    parent: 'site',
    schema: writable({ siteId: id, name: requiredText(80) }),
    writers: BY_ENGINEERS,
    erased: { name: '' },
    example: { name: 'Cellar' },
  },

  plan: {
    noun: 'plan',
    plural: 'plans',
    parent: 'site',
    schema: writable({ siteId: id, name: requiredText(80) }),
    writers: BY_ENGINEERS,
    file: { upload: '/sites/:id/plans', download: '/plans/:id', fields: PLAN_FILE_FIELDS },
    erased: { name: '' },
    example: { name: 'North façade' },
  },

  point: {
    noun: 'point',
    plural: 'points',
    parent: 'site',
    schema: POINT_SCHEMA,
    writers: BY_ENGINEERS,
    erased: { label: '', directionNames: null },
    example: { label: 'Gable', layout: 'two-axis' },
  },

  gauge: {
    noun: 'gauge',
    plural: 'gauges',
    parent: 'site',
    schema: GAUGE_SCHEMA,
    writers: BY_ENGINEERS,
    references: { zoneId: 'zone', 'pin.planId': 'plan', pointId: 'point' },
    mentions: ['replacements.closingId', 'replacements.openingId'],
    initial: {
      sensorId: null,
      verdict: null,
      level: null,
      latest: null,
      rate: null,
      readingCount: 0,
      pendingCount: 0,
      denseCount: 0,
    },
    erased: {
      label: '',
      latest: null,
      baseline: null,
      rate: null,
      stale: null,
      lat: null,
      lng: null,
      directions: null,
    },
    example: { type: 'crack', kind: 'mechanical', model: 'G1', label: 'North crack', unit: 'mm' },
  },

  locationPhoto: {
    noun: 'location photo',
    plural: 'locationPhotos',
    parent: 'gauge',
    schema: writable({ gaugeId: id }),
    writers: BY_ENGINEERS,
    file: { upload: '/gauges/:id/location-photo', download: '/location-photos/:id', latestOnly: true },
    example: {},
  },

  threshold: {
    noun: 'threshold',
    plural: 'thresholds',
    parent: 'gauge',
    schema: THRESHOLD_SCHEMA,
    writers: BY_ENGINEERS,
    erased: { recipients: [], optedOut: null, action: null },
    example: { series: 'raw', op: 'gt', value: 0.25, recipients: ['office@example.org'] },
  },

  trigger: {
    noun: 'trigger level',
    plural: 'triggers',
    parent: 'site',
    schema: TRIGGER_SCHEMA,
    writers: BY_ENGINEERS,
    references: { zoneId: 'zone' },
    // Without its zone it would cover the whole site.
    goesWith: 'zoneId',
    erased: { recipients: [], optedOut: null, action: null },
    example: {
      level: 'amber',
      type: 'crack',
      series: 'raw',
      op: 'gt',
      value: 3,
      recipients: [],
      action: 'Read weekly',
    },
  },

  diaryEntry: {
    noun: 'diary entry',
    plural: 'diaryEntries',
    parent: 'site',
    schema: DIARY_ENTRY_SCHEMA,
    writers: BY_ENGINEERS,
    erased: { text: '' },
    example: { at: '2026-03-02T12:00:00.000Z', until: '2026-03-20T12:00:00.000Z', text: 'Piling', shared: true },
  },

  // A sensor outlives its gauge.
  sensor: { noun: 'sensor', plural: 'sensors', parent: 'site' },

  alert: { noun: 'alert', plural: 'alerts', parent: 'gauge', schema: ALERT_SCHEMA, writers: { edit: ['member'] } },

  link: { noun: 'link', plural: 'links', parent: 'site', readers: 'owner' },

  visit: {
    noun: 'visit',
    plural: 'visits',
    parent: 'site',
    schema: VISIT_SCHEMA,
    writers: { create: ['member'], edit: ['member'], delete: AUTHOR_OR_ENGINEER },
    mentions: ['skipped.gaugeId'],
    erased: { note: null, skipped: [] },
    example: { startedAt: '2024-03-04T09:00:00.000Z', note: 'Scaffolding on the gable' },
  },
  report: { noun: 'report', plural: 'reports', parent: 'site', file: { download: '/reports/:id' } },

  reading: {
    noun: 'reading',
    plural: 'readings',
    parent: 'gauge',
    storage: 'gauge',
    schema: READING_SCHEMA,
    references: { visitId: 'visit' },
    standsWithout: 'visitId',
    redundant: { unit: () => true, asRead: ({ asRead, value }) => asRead === value },
    writers: { create: ['member'], edit: AUTHOR_OR_ENGINEER, delete: AUTHOR_OR_ENGINEER },
    erased: {
      ...{ value: 0, asRead: null, tempC: null, humidityPct: null, confidence: null, comment: null, guestName: null },
      // Without these it leaves the site's activity too.
      ...{ createdAt: null, deletedBy: null, clocks: null },
    },
    example: { value: 0.5, tempC: 18, comment: 'Damp below the sill' },
  },

  reply: {
    noun: 'reply',
    plural: 'replies',
    parent: 'reading',
    storage: 'gauge',
    schema: writable({ readingId: id, text: requiredText(MAX_COMMENT_LENGTH) }),
    // Nobody, the owner included, puts words in a colleague's mouth.
    writers: { create: ['member'], edit: ['author'], delete: AUTHOR_OR_ENGINEER },
    erased: { text: '' },
    example: { text: 'Seen, thank you' },
  },

  photo: {
    noun: 'photo',
    plural: 'photos',
    parent: 'reading',
    storage: 'gauge',
    schema: writable({ readingId: id }),
    writers: { create: ['member'], edit: AUTHOR_OR_ENGINEER, delete: AUTHOR_OR_ENGINEER },
    file: {
      upload: '/photos',
      download: '/photos/:id',
      fields: { takenAt: time.optional() },
      most: MAX_PHOTOS_PER_READING,
    },
    example: {},
  },
});

/** The names of the entities whose entry passes `test`, in the table's order. */
export const entitiesWhere = (test) => Object.keys(ENTITIES).filter((entity) => test(ENTITIES[entity]));

export const WRITABLE_ENTITIES = entitiesWhere(({ schema }) => schema);

/** The entities that lie on a record of this one, at any depth. */
export const entitiesUnder = (ancestor) => entitiesWhere(({ ancestors }) => ancestors.includes(ancestor));

export const siteIdOf = (record) => (record.entity === 'site' ? record.id : record.siteId);

/** Names the file that a record holds now. */
export const fileIdOf = ({ id, fileId }) => fileId ?? id;

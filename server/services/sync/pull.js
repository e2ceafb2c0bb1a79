import { atLeast } from '../../../domain/roles.js';
import { ENTITIES } from '../../../domain/sync/entities.js';
import { firstRowsInSpan, rowsInSpans } from '../../data/feed.js';
import { FEED_TABLES, LOG_TABLES, STRUCTURE_TABLES } from '../../data/feedTables.js';
import { visibleSites } from '../access.js';
import { cursorRole, KEPT_WHEN_CLOSED, viewsOf, wasClosed } from '../feed/closedSites.js';
import { presentRows } from '../feed/present.js';

// Each site counts its changes. A row holds the count at which it last changed, `seq`, and the site's latest count is
// its `head`. A client that has read up to 38 of a site whose head is 41 lacks the span `{after: 38, upTo: 41}`, which
// holds three rows at most. Heads are read first: all up to a head is committed, and a row that changes meanwhile moves
// past it and comes next time.
//
// The feed is read in two lanes, each with its own position: what every site is made of, and then what was recorded.

const sourcesOf = (tables) => tables.map((table) => ({ table, column: 'seq' }));
const LANES = [sourcesOf(STRUCTURE_TABLES), sourcesOf(LOG_TABLES)];

// A client at protocol 1 also gets a reading again when only its compensated value or movement has changed.
const LANES_WITH_DERIVED = [LANES[0], [...LANES[1], { table: FEED_TABLES.reading, column: 'derivedSeq' }]];

/** The rows of one reply, by table and id. */
class Page {
  tables = new Map([...STRUCTURE_TABLES, ...LOG_TABLES].map((table) => [table, new Map()]));

  constructor(room) {
    this.room = room;
  }

  add(table, row) {
    this.tables.get(table).set(row.id, row);
    this.room -= 1;
  }
}

/** Most of a push's reply is the readings that it wrote, and their gauges. Those need not be read back. */
function ownRows(transaction, { table, column }, spans) {
  const isAtHand = column === 'seq' && (table.entity === 'reading' || table.entity === 'gauge');
  if (!isAtHand || !spans.every((span) => transaction?.filled(span))) return null;
  const siteIds = new Set(spans.map(({ siteId }) => siteId));
  return transaction.publishedIn(table).filter(({ siteId }) => siteIds.has(siteId));
}

/** Reads spans that are sure to fit, with one query a table. */
async function readWhole(db, sources, spans, page, transaction) {
  for (const source of sources) {
    const rows = ownRows(transaction, source, spans) ?? (await rowsInSpans(db, source, spans));
    for (const row of rows) page.add(source.table, row);
  }
}

/** Reads as much of a long span as fits, and shortens it to that. */
async function readStart(db, sources, span, page) {
  let found = [];
  for (const source of sources) {
    const rows = await firstRowsInSpan(db, source, span, page.room);
    found = found.concat(rows.map((row) => ({ table: source.table, row, seq: row[source.column] })));
    if (found.length < page.room) continue;
    found = found.sort((a, b) => a.seq - b.seq).slice(0, page.room);
    span.upTo = found.at(-1).seq;
  }
  for (const { table, row } of found) page.add(table, row);
}

/** How many of the first spans fit, even if each count in them is a row. */
function countFitting(spans, room) {
  const overflowing = spans.findIndex(({ after, upTo }) => (room -= upTo - after) < 0);
  return overflowing < 0 ? spans.length : overflowing;
}

/** Fills the page from one lane, site after site, and moves each site's position past what was read. */
async function readLane(db, { lane, sources }, sites, page, transaction) {
  const unread = sites
    .filter(({ lanes, head }) => lanes[lane] < head)
    .map(({ siteId, lanes, head }) => ({ siteId, lanes, after: lanes[lane], upTo: head }));

  while (unread.length > 0 && page.room > 0) {
    const fitting = countFitting(unread, page.room);
    const spans = unread.splice(0, fitting || 1);
    if (fitting) await readWhole(db, sources, spans, page, transaction);
    else await readStart(db, sources, spans[0], page);
    for (const { lanes, upTo } of spans) lanes[lane] = upTo;
  }
}

function startingLanes(site, known) {
  const { head, closed } = site;
  // A position past the head belongs to a database that was put back by hand.
  const isAnew = !known || known.lanes.some((position) => position > head) || wasClosed(known) !== closed;
  const [structure, log] = isAnew ? [0, 0] : known.lanes;
  // A new role may see more of what the site is made of, as an owner sees its links.
  return [known?.role === cursorRole(site) ? structure : 0, closed ? head : log];
}

async function presentPage(app, page, sitesById, options) {
  const gaugesAtHand = page.tables.get(FEED_TABLES.gauge);
  let records = [];
  for (const [table, byId] of page.tables) {
    const { readers } = ENTITIES[table.entity];
    const isSent = ({ role, closed }) =>
      (readers === 'member' || atLeast(role, readers)) && (!closed || KEPT_WHEN_CLOSED.has(table.entity));
    const rows = [...byId.values()].filter(({ siteId }) => isSent(sitesById.get(siteId)));
    if (rows.length > 0) records = records.concat(await presentRows(app, table, rows, { gaugesAtHand, ...options }));
  }
  return records;
}

/**
 * The next `limit` records after the `known` positions, with the new `positions`. A site that the user has lost comes
 * as a deleted site. `pushed` is what the same request's push gave.
 */
export async function pullRecords(app, { userId, protocol, limit, compact }, known, pushed) {
  const visible = await visibleSites(app.db, userId);
  const sites = viewsOf(visible, known, protocol);
  for (const site of sites) site.lanes = startingLanes(site, known.get(site.siteId));
  const sitesById = new Map(sites.map((site) => [site.siteId, site]));
  const lost = new Set([...known.keys(), ...(pushed.deletedSiteIds ?? [])].filter((siteId) => !sitesById.has(siteId)));

  const page = new Page(limit);
  for (const [lane, sources] of (protocol === 1 ? LANES_WITH_DERIVED : LANES).entries()) {
    await readLane(app.db, { lane, sources }, sites, page, pushed.transaction);
  }

  const remaining = sites.reduce((sum, { head, lanes }) => sum + head - Math.min(...lanes), 0);
  return {
    records: [...lost]
      .map((id) => ({ entity: 'site', id, deleted: true }))
      .concat(await presentPage(app, page, sitesById, { derived: !compact })),
    positions: sites.map((site) => ({ siteId: site.siteId, role: cursorRole(site), lanes: site.lanes })),
    more: remaining > 0 || sites.length < visible.length,
    remaining,
  };
}

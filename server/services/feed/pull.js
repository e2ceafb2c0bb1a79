import { indexById } from '../../../domain/collections.js';
import { atLeast } from '../../../domain/roles.js';
import { ENTITIES } from '../../../domain/sync/entities.js';
import { firstRowsInWindow, rowsInWindows } from '../../data/feed.js';
import { LOG_TABLES, STRUCTURE_TABLES } from '../../data/feedTables.js';
import { gauges } from '../../data/gauges.js';
import { readings } from '../../data/readings.js';
import { visibleSites } from '../access.js';
import { presentRows } from './present.js';

const PAGE_SIZE = 5000;
const LANES = [STRUCTURE_TABLES, LOG_TABLES];

function startingPlaces({ role, head }, known) {
  // A place past the head belongs to a database that was put back by hand.
  if (!known || known.lanes.some((place) => place > head)) return [0, 0];
  // A new owner has not had the site's links.
  return known.role === role ? known.lanes : [0, known.lanes[1]];
}

/** Most of a reply is the readings that its own push wrote, and their gauges. Those are not read back. */
async function rowsSince(db, table, windows, transaction) {
  const own =
    transaction && (table === readings || table === gauges)
      ? windows.filter((window) => transaction.filled(window))
      : [];
  if (own.length === 0) return rowsInWindows(db, table, windows);
  const ownSiteIds = new Set(own.map(({ siteId }) => siteId));
  const others = windows.filter(({ siteId }) => !ownSiteIds.has(siteId));
  const written = transaction.publishedIn(table).filter(({ siteId }) => ownSiteIds.has(siteId));
  return others.length > 0 ? written.concat(await rowsInWindows(db, table, others)) : written;
}

/** Reads these sites up to their heads with one query a table. Each place is one record at most, so they fit. */
async function readWholeSites(db, lane, sites, rowsByTable, transaction) {
  const windows = sites.map(({ siteId, lanes, head }) => ({ siteId, after: lanes[lane], upTo: head }));
  for (const table of LANES[lane]) rowsByTable.get(table).push(await rowsSince(db, table, windows, transaction));
  for (const site of sites) site.lanes[lane] = site.head;
}

/** Reads one site that may not fit, and stops where the fullest table stopped. */
async function readPartOfSite(db, lane, site, room, rowsByTable) {
  const window = { siteId: site.siteId, after: site.lanes[lane], upTo: site.head };
  const found = [];
  for (const table of LANES[lane]) {
    const rows = await firstRowsInWindow(db, table, window, room);
    if (rows.length === room) window.upTo = rows.at(-1).seq;
    found.push([table, rows]);
  }
  for (const [table, rows] of found) rowsByTable.get(table).push(rows.filter(({ seq }) => seq <= window.upTo));
  site.lanes[lane] = window.upTo;
}

async function readPage(db, sites, transaction) {
  const rowsByTable = new Map(LANES.flat().map((table) => [table, []]));
  const room = () => [...rowsByTable.values()].flat().reduce((left, rows) => left - rows.length, PAGE_SIZE);
  for (const lane of LANES.keys()) {
    const behind = sites.filter(({ lanes, head }) => lanes[lane] < head);
    const backlog = ({ lanes, head }) => head - lanes[lane];
    while (behind.length > 0 && room() > 0) {
      let budget = PAGE_SIZE;
      const overflowsAt = behind.findIndex((site) => (budget -= backlog(site)) < 0);
      if (overflowsAt === 0) await readPartOfSite(db, lane, behind.shift(), room(), rowsByTable);
      else
        await readWholeSites(
          db,
          lane,
          behind.splice(0, overflowsAt < 0 ? Infinity : overflowsAt),
          rowsByTable,
          transaction,
        );
    }
  }
  return rowsByTable;
}

/**
 * The next page of records after `known`, the places of a cursor, with the `sites` at their new places. Heads are read
 * first: all up to a head is committed, and a record that changes meanwhile moves past it and comes next time.
 * `transaction` is the committed transaction of the same request's push, if it had one.
 */
export async function pullRecords(app, userId, known, { transaction, deletedSiteIds = [] }) {
  const visible = await visibleSites(app.db, userId);
  const sites = visible.map((site) => ({ ...site, lanes: startingPlaces(site, known.get(site.siteId)) }));
  const roles = new Map(sites.map(({ siteId, role }) => [siteId, role]));

  const lost = [...new Set([...known.keys(), ...deletedSiteIds])].filter((siteId) => !roles.has(siteId));
  const parts = [lost.map((id) => ({ entity: 'site', id, deleted: true }))];
  const page = await readPage(app.db, sites, transaction);
  const gaugesAtHand = indexById(page.get(gauges).flat());
  for (const [table, batches] of page) {
    const rows = batches.flat().filter(({ siteId }) => atLeast(roles.get(siteId), ENTITIES[table.entity].readers));
    if (rows.length > 0) parts.push(await presentRows(app, table, rows, gaugesAtHand));
  }

  const remaining = sites.reduce((sum, { head, lanes }) => sum + head - Math.min(...lanes), 0);
  return { records: parts.flat(), sites, more: remaining > 0, remaining };
}

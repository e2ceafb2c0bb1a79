import { distinct, groupBy, indexById } from '../../../domain/collections.js';
import { lastVisitOf, nextVisitOf, visitorOf } from '../../../domain/schedule.js';
import { isClosed } from '../../../domain/sites.js';
import { rowsWithValue } from '../../data/feed.js';
import { gaugesOnSites } from '../../data/gauges.js';
import { sensors } from '../../data/sensors.js';
import { sites } from '../../data/sites.js';
import { users } from '../../data/users.js';
import { visits } from '../../data/visits.js';
import { visibleSites } from '../access.js';

const bySite = (rows) => groupBy(rows, ({ siteId }) => siteId);

/** Each of a user's open sites as `{site, red, silent, nextVisit, isMine, assignee}`. `red` and `silent` are gauges. */
export async function gatherWeek(db, userId, now) {
  const siteIds = distinct(await visibleSites(db, userId), 'siteId');
  const open = (await sites.byIds(db, siteIds)).filter((site) => !isClosed(site));
  const gauges = await gaugesOnSites(db, distinct(open, 'id'));
  const finished = await rowsWithValue(db, visits, 'endedAt', distinct(open, 'id'));
  const [gaugesOf, visitsOf] = [gauges, finished.filter(({ deletedAt }) => deletedAt === null)].map(bySite);
  const sensorsById = indexById(await sensors.byIds(db, distinct(gauges, 'sensorId')));
  const people = indexById(await users.byIds(db, distinct(open, 'assigneeId')));

  return open.map((site) => {
    const own = gaugesOf.get(site.id) ?? [];
    const inUse = own.filter(({ status }) => status !== 'archived');
    return {
      site,
      red: inUse.filter(({ level }) => level === 'red'),
      silent: inUse.filter(({ sensorId }) => sensorsById.get(sensorId)?.offline),
      nextVisit: nextVisitOf(site, lastVisitOf(own, visitsOf.get(site.id)), now),
      isMine: visitorOf(site) === userId,
      assignee: people.get(site.assigneeId)?.displayName,
    };
  });
}

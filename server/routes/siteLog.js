import { z } from 'zod';
import { id } from '../../domain/schemas/fields.js';
import { searchText } from '../../domain/schemas/sharing.js';
import { engineerOf, memberOf, signedIn } from '../http/access.js';
import { itemKey, queryCount } from '../http/query.js';
import { siteActivity } from '../services/siteLog/activity.js';
import { readingHistory } from '../services/siteLog/history.js';
import { listDeleted, restoreGauge, restoreReading } from '../services/siteLog/restore.js';
import { listDeletedSites, restoreSite } from '../services/siteLog/restoreSite.js';
import { searchSite } from '../services/siteLog/search.js';

const page = z.object({ limit: queryCount(1000, 50), after: itemKey.optional() });

export function register(http, app) {
  const get = (url, config, schema, service) =>
    http.get(url, { config, schema }, ({ record, query }) => service(app, record, query));

  get('/readings/:id/history', memberOf('reading'), { summary: 'Every change to a reading' }, readingHistory);
  get(
    '/sites/:id/activity',
    memberOf('site'),
    { summary: 'What people did on a site', querystring: page },
    siteActivity,
  );
  get(
    '/sites/:id/search',
    memberOf('site'),
    {
      summary: 'Search labels, zones, comments and replies',
      querystring: page.extend({ q: searchText.min(1, 'Required') }),
    },
    searchSite,
  );
  get(
    '/sites/:id/deleted',
    engineerOf('site'),
    { summary: 'What can still be restored', querystring: page },
    listDeleted,
  );

  http.get(
    '/sites/deleted',
    { config: signedIn, schema: { summary: 'Your deleted sites that can still be restored' } },
    ({ userId }) => listDeletedSites(app, userId),
  );
  http.post(
    '/sites/:id/restore',
    { config: signedIn, schema: { summary: 'Restore a deleted site, as its owner', params: z.object({ id }) } },
    ({ userId, params }) => restoreSite(app, userId, params.id),
  );

  for (const [entity, restore] of Object.entries({ reading: restoreReading, gauge: restoreGauge })) {
    const schema = { summary: `Restore a deleted ${entity}`, params: z.object({ id, recordId: id }) };
    http.post(`/sites/:id/${entity}s/:recordId/restore`, { config: engineerOf('site'), schema }, (request) =>
      restore(app, request.userId, request.record, request.params.recordId),
    );
  }
}

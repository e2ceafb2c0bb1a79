import { useMemo } from 'react';
import { linkState } from '../../../domain/links.js';
import { toMs } from '../../../domain/time.js';
import { useRecords } from '../Sync/useRecords.js';
import { useServer } from '../Sync/useServer.js';

const withStates = (links, now = Date.now()) =>
  links.map((link) => ({ ...link, state: linkState(link, now) })).sort((a, b) => toMs(b.createdAt) - toMs(a.createdAt));

/** The share links of a site or of all, newest first, each with its `state`. Only owners have any. */
export function useLinks(siteId) {
  const { call } = useServer();
  const records = useRecords('link', siteId && { siteId });
  return {
    links: useMemo(() => withStates(records), [records]),
    create: (fields) => call('POST', `/sites/${siteId}/links`, fields),
    revoke: (link) => call('DELETE', `/links/${link.id}`),
    async replace(links) {
      for (const link of links)
        await call('POST', `/links/${link.id}/replace`, undefined, { sync: link === links.at(-1) });
    },
    confirm: (link) => call('POST', `/links/${link.id}/confirm`),
  };
}

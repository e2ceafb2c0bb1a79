import { useMemo } from 'react';
import { linkState } from '../../../domain/links.js';
import { toMs } from '../../../domain/time.js';
import { useRecords } from '../Sync/useRecords.js';
import { useServer } from '../Sync/useServer.js';

const withStates = (links, now = Date.now()) =>
  links.map((link) => ({ ...link, state: linkState(link, now) })).sort((a, b) => toMs(b.createdAt) - toMs(a.createdAt));

/** A site's share links, newest first, each with its `state`. Only the owner has any. */
export function useLinks(siteId) {
  const { call } = useServer();
  const records = useRecords('link', { siteId });
  return {
    links: useMemo(() => withStates(records), [records]),
    create: (fields) => call('POST', `/sites/${siteId}/links`, fields),
    revoke: (link) => call('DELETE', `/links/${link.id}`),
    confirm: (link) => call('POST', `/links/${link.id}/confirm`),
  };
}

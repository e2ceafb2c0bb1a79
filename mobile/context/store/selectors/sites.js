import { levelRank } from '../../../../domain/levels.js';
import { isClosed } from '../../../../domain/sites.js';
import { isUnsent } from '../../../engine/queue/entries.js';
import { createMemo } from './memo.js';
import {
  selectActor,
  selectGroup,
  selectOpenAlertCount,
  selectRecord,
  selectRecords,
  selectSiteEntries,
} from './records.js';

const rememberSite = createMemo();
const rememberList = createMemo();

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** "Crack 2" before "Crack 10". */
export const byText = (field) => (a, b) => collator.compare(a[field], b[field]);

export function selectSite(state, siteId) {
  const site = selectRecord(state, 'site', siteId);
  if (!site) return undefined;
  const { role, mayManage, mayOwn } = selectActor(state, siteId);
  const gauges = selectGroup(state, 'gauge', 'siteId', siteId);
  const openAlerts = selectOpenAlertCount(state, 'siteId', siteId);
  const pendingCount = gauges.reduce((sum, gauge) => sum + gauge.pendingCount, 0);
  const unsentCount = selectSiteEntries(state, siteId).filter(isUnsent).length;
  const breach = ['red', 'amber'].find((one) =>
    gauges.some(({ status, level }) => status !== 'archived' && level === one),
  );
  // One that was reopened with no signal stays closed until its gauges can come back.
  const closed = isClosed(site) || isClosed(state.records.entities.site?.[siteId]);
  return rememberSite(site, [closed, breach, role, gauges.length, openAlerts, pendingCount, unsentCount], () => ({
    ...site,
    closed,
    role,
    mayManage,
    mayOwn,
    gaugeCount: gauges.length,
    openAlerts,
    pendingCount,
    unsentCount,
    breach,
    attention: Boolean(breach) || openAlerts > 0 || (mayManage && pendingCount > 0) || site.syncState === 'refused',
  }));
}

export function selectSites(state) {
  const sites = selectRecords(state, 'site');
  const related = ['gauge', 'alert', 'member'].map((entity) => selectRecords(state, entity));
  return rememberList(sites, [...related, state.queue], () =>
    [...sites.keys()]
      .map((id) => selectSite(state, id))
      .sort((a, b) => b.attention - a.attention || levelRank(a.breach) - levelRank(b.breach) || byText('name')(a, b)),
  );
}

import { useMemo } from 'react';
import { reportFileName } from '../../../domain/reports.js';
import { shareFile } from '../../utils/shareFile.js';
import { useRecords } from '../Sync/useRecords.js';
import { useServer } from '../Sync/useServer.js';

/** A site's reports, newest first. */
export function useReports(siteId) {
  const records = useRecords('report', { siteId });
  return useMemo(() => [...records].sort((a, b) => b.number - a.number), [records]);
}

export function useReportActions(site, report) {
  const { call, download } = useServer();
  const path = `/reports/${report.id}`;
  return {
    share: async () => shareFile(await download(path, { name: reportFileName(site, report) }), 'application/pdf'),
    showOnLink: (onLink) => call('PATCH', path, { onLink }),
    withdraw: () => call('POST', `${path}/withdraw`),
  };
}

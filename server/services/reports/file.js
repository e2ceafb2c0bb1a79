import { reportFileName } from '../../../domain/reports.js';
import { sites } from '../../data/sites.js';
import { conflict, Refusal } from '../../errors.js';

/** A report's `{name, pdf}`, or null while it is being made. */
export async function readReport({ db, photoStore }, report) {
  if (report.status === 'making') return null;
  if (!report.storageKey) throw conflict('This report was never made. Issue a new one.');
  const pdf = await photoStore.get(report.storageKey);
  if (!pdf) throw new Refusal(404, 'not_found', 'The server has lost this report’s file. Tell whoever runs it.');
  return { name: reportFileName(await sites.byId(db, report.siteId), report), pdf };
}

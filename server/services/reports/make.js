import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '../../../domain/time.js';
import { lastReport, reports } from '../../data/reports.js';
import { accountOf, sites } from '../../data/sites.js';
import { transact, writeSites } from '../transaction.js';
import { contentsOf } from './contents.js';
import { planReport } from './issue.js';

const WORKER = new URL('../../report/worker.js', import.meta.url);

/** Its author is waiting, and had better be told than find a report made the next day. */
const GIVE_UP_AFTER = MINUTE;

const inWorker = (app, site, name, input) =>
  app.workers.run('documents', WORKER, name, input, { sender: accountOf(site) });

/** A new thread takes as long to load as a site takes to read, so the two go together. */
const gather = async (app, site, report) =>
  (await Promise.all([contentsOf(app, site, report), inWorker(app, site, 'load')]))[0];

async function storePdf(app, site, report) {
  const contents = await gather(app, site, report);
  const pdf = await inWorker(app, site, 'reportPdf', contents);
  const storageKey = `${randomUUID()}.pdf`;
  // If the row never comes to name the file, this removes it.
  await transact(app, (transaction) =>
    transaction.schedule('removePhotoFiles', { photoId: report.id, storageKey }, { delay: DAY }),
  );
  await app.photoStore.put(storageKey, pdf);
  return { status: 'issued', storageKey, bytes: pdf.length, level: contents.level };
}

export async function makeReport(app, { reportId }) {
  const report = await reports.byId(app.db, reportId);
  if (report?.status !== 'making') return;
  const site = await sites.byId(app.db, report.siteId);
  const outcome = await storePdf(app, site, report).catch((error) => {
    if (app.now() - report.createdAt < GIVE_UP_AFTER) throw error;
    app.log.error({ err: error }, 'a report could not be made');
    return { status: 'failed' };
  });
  await writeSites(app, [site.id], async (transaction) => {
    const current = await reports.byId(transaction.db, reportId);
    if (current?.status === 'making') await transaction.save(reports, [{ ...current, ...outcome }]);
  });
}

/** Pictures of some pages of the report that these fields would issue. Nothing is stored, and no number is used. */
export async function previewReport(app, userId, site, { firstPage, ...fields }) {
  const nextAfter = await planReport(app, userId, site, fields);
  const contents = await gather(app, site, nextAfter(await lastReport(app.db, site.id)));
  return inWorker(app, site, 'reportPreview', { contents, firstPage });
}

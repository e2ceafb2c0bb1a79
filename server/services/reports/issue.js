import { randomUUID } from 'node:crypto';
import { usualChoices } from '../../../domain/reports.js';
import { HOUR } from '../../../domain/time.js';
import { locate } from '../../data/feed.js';
import { lastReport, reports } from '../../data/reports.js';
import { conflict } from '../../errors.js';
import { writeAs } from '../access.js';
import { throttle } from '../throttle.js';
import { periodOf } from './period.js';

const REPORTS_AN_HOUR = { what: 'reports and previews', max: 600, windowMs: HOUR };

/** Gives `nextAfter(last)`, the row of the report that these fields of `reportSchema` ask for. */
export async function planReport(app, userId, site, { id = randomUUID(), ...fields }) {
  const period = await periodOf(app, site, fields);
  await throttle(app, REPORTS_AN_HOUR, userId);
  return (last) =>
    reports.build({
      ...usualChoices(site, last),
      ...fields,
      ...period,
      id,
      siteId: site.id,
      number: (last?.number ?? 0) + 1,
      status: 'making',
      authorId: userId,
      createdAt: app.now(),
    });
}

/** Takes the site's next number, and leaves the PDF to due work. Sent again with the same `id`, it is the same report. */
export async function issueReport(app, userId, site, fields) {
  const nextAfter = await planReport(app, userId, site, fields);
  return writeAs(app, { userId, siteId: site.id, needed: 'engineer' }, async (transaction) => {
    const { db } = transaction;
    const report = nextAfter(await lastReport(db, site.id));
    const [taken] = await locate(db, [report.id]);
    if (taken?.entity === 'report' && taken.siteId === site.id)
      return reports.toWire(await reports.byId(db, report.id));
    if (taken) throw conflict('This id belongs to another record');
    await transaction.insert(reports, [report]);
    transaction.schedule('makeReport', { reportId: report.id });
    return reports.toWire(report);
  });
}

function changeReport(app, userId, { id, siteId }, change) {
  return writeAs(app, { userId, siteId, needed: 'engineer' }, async (transaction) => {
    const report = await reports.byId(transaction.db, id);
    const changed = { ...report, ...change(report, transaction.now) };
    await transaction.save(reports, [changed]);
    return reports.toWire(changed);
  });
}

export const showOnLink = (app, userId, report, { onLink }) =>
  changeReport(app, userId, report, ({ status }) => {
    if (onLink && status === 'withdrawn') throw conflict('This report was withdrawn. Issue a new one.');
    return { onLink };
  });

/** It leaves the site's links for good. The team keeps its number and its PDF, as the record of what was sent out. */
export const withdrawReport = (app, userId, report) =>
  changeReport(app, userId, report, ({ status }, now) =>
    status === 'withdrawn' ? {} : { status: 'withdrawn', withdrawnBy: userId, withdrawnAt: now },
  );

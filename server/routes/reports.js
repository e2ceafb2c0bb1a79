import { z } from 'zod';
import { flag, numberBetween } from '../../domain/schemas/fields.js';
import { reportSchema } from '../../domain/schemas/reports.js';
import { engineerOf, memberOf } from '../http/access.js';
import { sendPdf } from '../http/download.js';
import { readReport } from '../services/reports/file.js';
import { issueReport, showOnLink, withdrawReport } from '../services/reports/issue.js';
import { previewReport } from '../services/reports/make.js';

const previewSchema = reportSchema.extend({
  firstPage: numberBetween(1, 100_000).int('Must be a whole number').default(1),
});

export function register(http, app) {
  const byEngineer = (entity, summary, body) => ({
    config: engineerOf(entity),
    schema: { summary, ...(body && { body }) },
  });

  http.post(
    '/sites/:id/reports',
    byEngineer('site', 'Issue a numbered report. Safe to repeat with the same id.', reportSchema),
    ({ userId, record, body }) => issueReport(app, userId, record, body),
  );
  http.post(
    '/sites/:id/reports/preview',
    byEngineer('site', 'Pictures of the pages that a report would have', previewSchema),
    ({ userId, record, body }) => previewReport(app, userId, record, body),
  );
  http.get(
    '/reports/:id',
    {
      config: memberOf('report'),
      schema: { summary: "A report's PDF, which never changes; 202 while it is being made" },
    },
    async ({ record }, reply) => {
      const file = await readReport(app, record);
      return file ? sendPdf(reply, file) : reply.code(202).header('retry-after', 1).send({ status: record.status });
    },
  );
  http.patch(
    '/reports/:id',
    byEngineer('report', "Show a report on the site's view links, or take it off", z.object({ onLink: flag })),
    ({ userId, record, body }) => showOnLink(app, userId, record, body),
  );
  http.post('/reports/:id/withdraw', byEngineer('report', 'Withdraw a report'), ({ userId, record }) =>
    withdrawReport(app, userId, record),
  );
}

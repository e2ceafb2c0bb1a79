import { z } from 'zod';
import { MAX_PHOTO_BYTES } from '../../domain/limits.js';
import { id } from '../../domain/schemas/fields.js';
import { searchText } from '../../domain/schemas/sharing.js';
import { anyone } from '../http/access.js';
import { sendPdf } from '../http/download.js';
import { asRefusal } from '../http/errorReplies.js';
import { answerWithPages, sendPage, sendRefusal } from '../http/pages.js';
import { photoQuery, queryCount, readingKey } from '../http/query.js';
import { readParts } from '../http/upload.js';
import { gaugePage, guestForm, guestReceipt, sitePage } from '../pages/render.js';
import { STYLESHEET_PATH, stylesheet } from '../pages/stylesheet.js';
import { requireLink, requireSharedPhoto, requireSharedPlan, requireSharedReport } from '../services/links/access.js';
import { LINK_PATHS } from '../services/linkAddress.js';
import { contribute } from '../services/links/contribute.js';
import { viewGauge, viewSite } from '../services/links/view.js';
import { readPhoto } from '../services/photos/files.js';
import { readReport } from '../services/reports/file.js';

const byId = z.object({ token: z.string(), id });
const siteQuery = z.object({ page: queryCount(1_000_000, 1), q: searchText.optional() });
const gaugeQuery = z.object({ after: readingKey.optional(), only: z.literal('notes').optional() });
const guestUpload = {
  fields: z.object({ value: z.string(), name: z.string().optional(), comment: z.string().optional() }),
  file: 'photo',
};

/** The pages that a link opens. */
export function register(http, app) {
  http.decorateRequest('shared', null);
  answerWithPages(http);

  const through = (kind, summary, schema) => ({
    config: anyone,
    schema: { summary, ...schema },
    async onRequest(request) {
      request.shared = await requireLink(app.db, kind, request.params.token, app.now());
    },
  });
  const view = `${LINK_PATHS.view}/:token`;
  const form = `${LINK_PATHS.contribute}/:token`;

  http.get(view, through('view', "A view link's page", { querystring: siteQuery }), async ({ shared, query }, reply) =>
    sendPage(reply, sitePage(shared, query, await viewSite(app, shared.site, query), app.now())),
  );
  http.get(
    `${view}/gauges/:id`,
    through('view', 'One gauge, through a view link', { params: byId, querystring: gaugeQuery }),
    async ({ shared, params, query }, reply) =>
      sendPage(reply, gaugePage(shared, query, await viewGauge(app, shared.site, params.id, query), app.now())),
  );
  http.get(
    `${view}/photos/:id`,
    through('view', 'A photo, through a view link', { params: byId, querystring: photoQuery }),
    async ({ shared, params, query }, reply) => {
      const jpeg = await readPhoto(app, await requireSharedPhoto(app.db, shared.site, params.id), query.size);
      return reply.type('image/jpeg').send(jpeg);
    },
  );
  http.get(
    `${view}/plans/:id`,
    through('view', 'A plan, through a view link', { params: byId }),
    async ({ shared, params }, reply) =>
      reply.type('image/jpeg').send(await readPhoto(app, await requireSharedPlan(app.db, shared.site, params.id))),
  );
  http.get(
    `${view}/reports/:id`,
    through('view', "A report's PDF, through a view link", { params: byId }),
    async ({ shared, params }, reply) =>
      sendPdf(reply, await readReport(app, await requireSharedReport(app.db, shared.site, params.id))),
  );

  http.get(form, through('contribute', "A contribution link's form"), ({ shared }, reply) =>
    sendPage(reply, guestForm(shared)),
  );
  http.post(
    form,
    through('contribute', 'Send a reading for approval', { upload: guestUpload }),
    async (request, reply) => {
      const { shared } = request;
      const upload = await readParts(request, { fileField: guestUpload.file, maxBytes: MAX_PHOTO_BYTES });
      try {
        return sendPage(reply, guestReceipt(shared, await contribute(app, shared, upload)));
      } catch (error) {
        const refusal = asRefusal(error, request);
        if (refusal.status === 410) throw refusal;
        return sendRefusal(reply, refusal, guestForm(shared, upload.fields, refusal));
      }
    },
  );

  http.get(STYLESHEET_PATH, { config: anyone, schema: { hide: true } }, async (_request, reply) => {
    const css = await stylesheet();
    return reply.type('text/css; charset=utf-8').header('cache-control', 'public, max-age=3600').send(css);
  });
}

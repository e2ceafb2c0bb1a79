import { z } from 'zod';
import { LABEL_SHEETS } from '../../domain/labels.js';
import { oneOf } from '../../domain/schemas/fields.js';
import { memberOf } from '../http/access.js';
import { senderOf } from '../http/allowance.js';
import { sendPdf } from '../http/download.js';
import { labelSheet } from '../services/labels/labelSheet.js';

export function register(http, app) {
  const schema = {
    summary: "A PDF of QR labels for a site's gauges and points that are read by hand",
    querystring: z.object({ paper: oneOf(Object.keys(LABEL_SHEETS)).default('a4') }),
  };
  http.get('/sites/:id/labels', { config: memberOf('site'), schema }, async (request, reply) =>
    sendPdf(reply, await labelSheet(app, request.record, request.query, senderOf(request))),
  );
}

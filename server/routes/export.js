import { z } from 'zod';
import { EXPORT_FORMATS, TABLE_SERIES } from '../../domain/exportFiles.js';
import { id, oneOf } from '../../domain/schemas/fields.js';
import { memberOf } from '../http/access.js';
import { attachment } from '../http/download.js';
import { timeOrDateText } from '../http/query.js';

const yesOrNo = z.stringbool('Must be true or false').optional();

const querystring = z.object({
  format: oneOf(Object.keys(EXPORT_FORMATS)),
  from: timeOrDateText.optional(),
  to: timeOrDateText.optional(),
  gaugeId: id.optional(),
  local: yesOrNo.describe("Use the site's time zone and units, and not UTC and metric"),
  layout: oneOf(['list', 'table']).default('list').describe('A row for each reading, or dates by gauges'),
  series: oneOf(Object.keys(TABLE_SERIES)).default('raw').describe("What a table's cells hold"),
  refuseEmpty: yesOrNo.describe('Answer 409 in place of a file with no readings'),
});

export function register(http, app) {
  const running = new Set();
  const schema = { summary: "A site's approved readings as csv, xlsx or zip", querystring };

  http.get(
    '/sites/:id/export',
    { config: memberOf('site'), schema, exposeHeadRoute: false },
    async (request, reply) => {
      const { exportSite } = await import('../services/export/exportSite.js');
      const { name, stream } = await exportSite(app, request.record, request.query);
      running.add(reply.raw);
      stream.once('close', () => running.delete(reply.raw));
      stream.once('error', (error) => {
        if (!reply.raw.headersSent || reply.raw.destroyed) return;
        request.log.error({ err: error, req: request }, 'an export failed part-way');
        breakOff(reply.raw);
      });
      const { mediaType } = EXPORT_FORMATS[request.query.format];
      return reply
        .type(mediaType.startsWith('text/') ? `${mediaType}; charset=utf-8` : mediaType)
        .headers({ 'content-disposition': attachment(name), 'x-accel-buffering': 'no' })
        .send(stream);
    },
  );

  // A download that has stalled would otherwise keep the server from stopping.
  http.addHook('preClose', async () => running.forEach(breakOff));
}

/** A reset, because to a proxy that speaks HTTP/1.0 an orderly close means that the file is whole. */
function breakOff(response) {
  if (!response.destroyed) response.socket?.resetAndDestroy();
}

import { EXPORT_FORMATS } from '../../domain/exportFiles.js';
import { id, oneOf } from '../../domain/schemas/fields.js';
import { memberOf } from '../http/access.js';
import { attachment } from '../http/download.js';
import { timeRange } from '../http/query.js';

const querystring = timeRange.safeExtend({ format: oneOf(Object.keys(EXPORT_FORMATS)), gaugeId: id.optional() });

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

import { PassThrough } from 'node:stream';
import { bearerToken, signedIn } from '../http/access.js';
import { authenticate } from '../services/accounts/sessions.js';

// Often enough that proxies keep an idle stream open.
const HEARTBEAT_MS = 25_000;

export function register(http, app) {
  const schema = {
    summary: 'Server-sent events, each {siteId}, meaning "sync now"',
    description: 'One with `routine: true` tells only of sensors’ messages that raised no alert.',
  };
  http.get('/events', { config: signedIn, schema, exposeHeadRoute: false }, (request, reply) => {
    const stream = new PassThrough({ highWaterMark: 1024 * 1024 });
    // A client that has stopped reading is dropped, and catches up when it reconnects.
    const write = (text) => stream.writableEnded || stream.write(text) || stream.destroy();
    // On SQLite, nothing else tells this process that the operator's command has ended the session.
    const beat = () =>
      authenticate(app, bearerToken(request)).then(
        () => write(':\n\n'),
        () => stream.end(),
      );
    const heartbeat = setInterval(beat, HEARTBEAT_MS);
    const unsubscribe = app.events.subscribe(request.userId, {
      send: (siteId, routine) => write(`data: ${JSON.stringify({ siteId, ...(routine && { routine }) })}\n\n`),
      end: () => stream.end(),
    });
    stream.once('close', () => {
      clearInterval(heartbeat);
      unsubscribe();
    });
    write(': connected\n\n');
    return reply.type('text/event-stream').headers({ 'x-accel-buffering': 'no', connection: 'close' }).send(stream);
  });

  http.addHook('preClose', async () => app.events.endStreams());
}

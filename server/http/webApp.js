import path from 'node:path';
import { fileURLToPath } from 'node:url';
import serveStatic from '@fastify/static';

const WEB_BUILD = fileURLToPath(new URL('../../web/', import.meta.url));

// The app may be pointed at another Hairline server, and draws its map from Mapbox in a worker.
const POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "media-src 'self' blob:",
  "font-src 'self' data:",
  "worker-src 'self' blob:",
  'connect-src * data: blob:',
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

function setHeaders(response, file) {
  response.setHeader('content-security-policy', POLICY);
  // Mapbox checks a restricted token against the referrer. It gets the origin, and never a screen's address.
  response.setHeader('referrer-policy', 'strict-origin');
  const lasting = HAS_CONTENT_HASH.test(path.basename(file));
  response.setHeader('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** The app's web build lives under /app/, so that its screens' addresses never collide with the API's. */
export async function serveWebApp(http) {
  for (const url of ['/', '/app']) http.get(url, (_request, reply) => reply.redirect('/app/'));
  await http.register(
    async (scope) => {
      await scope.register(serveStatic, { root: WEB_BUILD, cacheControl: false, preCompressed: true, setHeaders });
      scope.setNotFoundHandler((request, reply) => {
        const isScreen = request.method === 'GET' && !path.extname(request.url.split('?')[0]);
        if (!isScreen) return reply.code(404).send({ error: { code: 'not_found', message: 'No such file' } });
        return reply.sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}

import compress from '@fastify/compress';
import cors from '@fastify/cors';
import formbody from '@fastify/formbody';
import Fastify, { LogController } from 'fastify';
import helmet from 'helmet';
import { importFolder } from '../importFolder.js';
import { enforceAccess } from './access.js';
import { serveApiDocs } from './apiDocs.js';
import { answerErrors, sendError } from './errorReplies.js';
import { readJsonBodies } from './jsonBody.js';
import { spoolUploads } from './upload.js';
import { validateWithZod } from './validation.js';
import { serveWebApp } from './webApp.js';

// The strictest policy is the default. A page widens it to what it needs.
const SECURITY_HEADERS = {
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] } },
  strictTransportSecurity: { includeSubDomains: false },
};

// A path can hold a link's token, so logs name the route and never the path.
const describe = (request) => ({ method: request.method, route: request.routeOptions?.url });

/** Each file in routes/ exports `register(http, app)`. */
export async function buildHttp(app) {
  const http = Fastify({
    loggerInstance: app.log.child({}, { serializers: { req: describe } }),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: app.config.trustProxy,
    requestTimeout: 10 * 60_000,
    frameworkErrors: sendError,
  });
  // Every API route with who may call it, for the tests that walk them all.
  http.decorate('routeTable', []);
  validateWithZod(http);
  answerErrors(http);

  const secure = helmet(SECURITY_HEADERS);
  http.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, done));
  // Calls carry a bearer token and no cookie, so another origin gains nothing that it did not have.
  await http.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], exposedHeaders: '*', maxAge: 7200 });
  await http.register(compress, { encodings: ['br', 'gzip'], threshold: 512, globalDecompression: false });
  await http.register(formbody);
  readJsonBodies(http);
  await spoolUploads(http, app);
  await serveApiDocs(http);
  await serveWebApp(http);

  if (app.log.isLevelEnabled('debug')) {
    http.addHook('onResponse', async (request, { statusCode, elapsedTime }) =>
      request.log.debug({ req: request, statusCode, elapsedTime }, 'answered'),
    );
  }

  const routeFiles = await importFolder(new URL('../routes/', import.meta.url));
  await http.register(async (api) => {
    enforceAccess(api, app);
    for (const { register } of Object.values(routeFiles)) await api.register(async (scope) => register(scope, app));
  });
  return http;
}

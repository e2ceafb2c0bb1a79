import fs from 'node:fs';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { z } from 'zod';

const { version } = JSON.parse(fs.readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));

const toJsonSchema = (schema) =>
  schema && z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0', unrepresentable: 'any' });

/**
 * Besides what Fastify checks, a route's schema may hold `upload` (`{fields, file}`, a multipart body) and `describes`
 * (a JSON body that the service checks item by item).
 */
const CALLERS = {
  site: { member: 'everyone on the site', engineer: "the site's engineers and owners", owner: "the site's owners" },
  organisation: { member: 'all its staff', engineer: 'its engineers and admins', owner: 'its admins' },
};
const whoMayCall = ({ entity, role }) => `For ${(CALLERS[entity] ?? CALLERS.site)[role]}.`;

function describeRoute({ schema: { body, describes, upload, querystring, params, ...rest } = {}, url, route }) {
  const access = route.config?.access;
  const schema = {
    ...rest,
    hide: rest.hide || !access,
    tags: [url.split('/')[1]],
    security: rest.security ?? (access?.signedIn ? [{ bearer: [] }] : []),
    description: [rest.description, access?.role && whoMayCall(access)].filter(Boolean).join(' '),
    body: toJsonSchema(describes ?? upload?.fields ?? body),
    querystring: toJsonSchema(querystring),
    params: toJsonSchema(params),
  };
  if (upload) {
    schema.consumes = ['multipart/form-data'];
    schema.body.properties = { ...schema.body.properties, [upload.file]: { type: 'string', format: 'binary' } };
  }
  return { url, schema: Object.fromEntries(Object.entries(schema).filter(([, value]) => value !== undefined)) };
}

export async function serveApiDocs(http) {
  await http.register(swagger, {
    openapi: {
      info: { title: 'Hairline', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  await http.register(swaggerUi, {
    routePrefix: '/docs',
    staticCSP: "default-src 'self'; img-src 'self' data:; style-src 'self' 'unsafe-inline'; frame-ancestors 'none'",
  });
}

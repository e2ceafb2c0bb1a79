import { MAX_PHOTO_BYTES } from '../../domain/limits.js';
import { id } from '../../domain/schemas/fields.js';
import { ENTITIES, entitiesWhere } from '../../domain/sync/entities.js';
import { memberOf, signedIn } from '../http/access.js';
import { photoQuery } from '../http/query.js';
import { readUpload } from '../http/upload.js';
import { readPhoto } from '../services/photos/files.js';
import { uploadFile } from '../services/photos/upload.js';
import { storePlanFiles } from '../services/plans/files.js';

/** Where an entity's file need not be a photo. */
const STORES = { plan: storePlanFiles };

function registerUpload(http, app, entity) {
  const { noun, parent, ancestorFields, schema, file } = ENTITIES[entity];
  const [parentField] = ancestorFields;
  const parentInPath = file.upload.includes(':id');
  const all = schema.create.extend({ id: id.optional(), ...file.fields });
  const upload = { fields: parentInPath ? all.omit({ [parentField]: true }) : all, file: 'file' };
  const summary = `Add a ${noun} to a ${parent}. Safe to repeat with the same id.`;

  http.post(
    file.upload,
    { config: parentInPath ? memberOf(parent) : signedIn, schema: { summary, upload } },
    async (request) => {
      const given = await readUpload(request, { maxBytes: MAX_PHOTO_BYTES });
      return uploadFile(app, request.userId, entity, { [parentField]: request.record?.id, ...given }, STORES[entity]);
    },
  );
}

function registerDownload(http, app, entity) {
  const { noun, file } = ENTITIES[entity];
  const schema = { summary: `A ${noun}, as a JPEG`, querystring: photoQuery };
  http.get(file.download, { config: memberOf(entity), schema }, async ({ record, query }, reply) => {
    const jpeg = await readPhoto(app, record, query.size);
    return reply.type('image/jpeg').send(jpeg);
  });
}

export function register(http, app) {
  for (const entity of entitiesWhere(({ file }) => file?.upload)) {
    registerUpload(http, app, entity);
    registerDownload(http, app, entity);
  }
}

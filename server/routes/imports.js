import { z } from 'zod';
import { MAX_IMPORT_BYTES } from '../../domain/limits.js';
import { id } from '../../domain/schemas/fields.js';
import { importOptions, inspectOptions } from '../../domain/schemas/imports.js';
import { engineerOf, memberOf } from '../http/access.js';
import { readUpload } from '../http/upload.js';
import { listImports } from '../services/imports/list.js';
import { inspectImport, previewImport } from '../services/imports/preview.js';
import { undoImport } from '../services/imports/undo.js';
import { importFile } from '../services/imports/write.js';

export function register(http, app) {
  const postFile = (path, summary, fields, service) =>
    http.post(
      path,
      { config: engineerOf('gauge'), schema: { summary, upload: { fields, file: 'file' } } },
      async (request) => service(app, request.record, await readUpload(request, { maxBytes: MAX_IMPORT_BYTES })),
    );

  postFile(
    '/gauges/:id/import/columns',
    "A file's columns, with a proposal for importing it",
    inspectOptions,
    inspectImport,
  );
  postFile('/gauges/:id/import', 'Import readings from csv, logger text or xlsx', importOptions, (app, gauge, upload) =>
    (upload.dryRun ? previewImport : importFile)(app, gauge, upload),
  );

  http.get(
    '/gauges/:id/imports',
    { config: memberOf('gauge'), schema: { summary: "A gauge's imports and their progress, newest first" } },
    ({ record }) => listImports(app, record),
  );
  http.delete(
    '/gauges/:id/imports/:importId',
    { config: engineerOf('gauge'), schema: { summary: 'Undo an import', params: z.object({ id, importId: id }) } },
    ({ userId, record, params }) => undoImport(app, userId, record, params.importId),
  );
}

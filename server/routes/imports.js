import { z } from 'zod';
import { MAX_IMPORT_BYTES } from '../../domain/limits.js';
import { id } from '../../domain/schemas/fields.js';
import { importOptions, inspectOptions, siteImportOptions, siteInspectOptions } from '../../domain/schemas/imports.js';
import { engineerOf, memberOf } from '../http/access.js';
import { readUpload } from '../http/upload.js';
import { importIntoGauge, importIntoSite } from '../services/imports/importFile.js';
import { inspectForGauge, inspectForSite } from '../services/imports/inspect.js';
import { listImports, listUploads } from '../services/imports/list.js';
import { undoImport, undoUpload } from '../services/imports/undo.js';

// A mapping takes about 400 bytes for each series.
const LIMITS = { maxBytes: MAX_IMPORT_BYTES, maxFieldBytes: 2 * 1024 * 1024 };

export function register(http, app) {
  const postFile = (entity, path, { summary, fields }, service) =>
    http.post(
      `/${entity}s/:id/${path}`,
      { config: engineerOf(entity), schema: { summary, upload: { fields, file: 'file' } } },
      async (request) => service(request, await readUpload(request, LIMITS)),
    );
  const undoing = (summary) => ({ summary, params: z.object({ id, importId: id }) });

  postFile(
    'site',
    'import/columns',
    { summary: "A proposed mapping of a file's series to gauges", fields: siteInspectOptions },
    ({ record }, upload) => inspectForSite(app, record, upload),
  );
  postFile(
    'site',
    'import',
    { summary: 'Import a csv, logger text or xlsx file by a mapping', fields: siteImportOptions },
    ({ userId, record }, upload) => importIntoSite(app, userId, record, upload),
  );
  http.get(
    '/sites/:id/imports',
    { config: memberOf('site'), schema: { summary: "A site's imported files and their progress, newest first" } },
    ({ record }) => listUploads(app, record),
  );
  http.delete(
    '/sites/:id/imports/:importId',
    { config: engineerOf('site'), schema: undoing("Undo a file's import into all its gauges") },
    ({ userId, record, params }) => undoUpload(app, userId, record, params.importId),
  );

  postFile(
    'gauge',
    'import/columns',
    { summary: "A file's columns, with a proposal for one gauge", fields: inspectOptions },
    ({ record }, upload) => inspectForGauge(app, record, upload),
  );
  postFile(
    'gauge',
    'import',
    { summary: 'Import one series of a file into a gauge', fields: importOptions },
    ({ userId, record }, upload) => importIntoGauge(app, userId, record, upload),
  );
  http.get(
    '/gauges/:id/imports',
    { config: memberOf('gauge'), schema: { summary: "A gauge's imports and their progress, newest first" } },
    ({ record }) => listImports(app, record),
  );
  http.delete(
    '/gauges/:id/imports/:importId',
    { config: engineerOf('gauge'), schema: undoing('Undo an import into one gauge') },
    ({ userId, record, params }) => undoImport(app, userId, record, params.importId),
  );
}

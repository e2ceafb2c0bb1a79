import { z } from 'zod';
import { MAX_PHOTO_BYTES } from '../../domain/limits.js';
import { id, time } from '../../domain/schemas/fields.js';
import { memberOf, signedIn } from '../http/access.js';
import { photoQuery } from '../http/query.js';
import { readUpload } from '../http/upload.js';
import { readPhoto } from '../services/photos/files.js';
import { uploadPhoto } from '../services/photos/upload.js';

const upload = { fields: z.object({ id: id.optional(), readingId: id, takenAt: time.optional() }), file: 'file' };

export function register(http, app) {
  http.post('/photos', { config: signedIn, schema: { summary: 'Add a photo to a reading', upload } }, async (request) =>
    uploadPhoto(app, request.userId, await readUpload(request, { maxBytes: MAX_PHOTO_BYTES })),
  );

  http.get(
    '/photos/:id',
    { config: memberOf('photo'), schema: { summary: 'A photo, as a JPEG', querystring: photoQuery } },
    async ({ record, query }, reply) => {
      const jpeg = await readPhoto(app, record, query.size);
      return reply.type('image/jpeg').send(jpeg);
    },
  );
}

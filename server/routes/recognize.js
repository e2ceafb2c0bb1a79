import { z } from 'zod';
import { MAX_PHOTO_BYTES } from '../../domain/limits.js';
import { memberOf } from '../http/access.js';
import { readUpload } from '../http/upload.js';
import { recognizeFrame } from '../services/recognize.js';

const schema = {
  summary: 'Read a G1-family gauge from a camera frame',
  upload: { fields: z.object({}), file: 'file' },
};

export function register(http, app) {
  http.post('/gauges/:id/recognize', { config: memberOf('gauge'), schema }, async (request) => {
    const { file } = await readUpload(request, { maxBytes: MAX_PHOTO_BYTES });
    return recognizeFrame(app, request.record, file);
  });
}

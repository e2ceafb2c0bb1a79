import { badInput, invalidFields, Refusal, tooLarge } from '../errors.js';
import { parseOrRefuse } from './validation.js';

/**
 * Reads a multipart body with one file, in any order. Returns `{fields, file, tooLarge}`, unchecked: `file` is what
 * `keep(part)` gave, by default the bytes, and an empty field counts as not given.
 */
export async function readParts(request, { fileField, maxBytes, keep = (part) => part.toBuffer() }) {
  if (!request.isMultipart()) throw badInput('Send this as multipart/form-data');
  const limits = { fileSize: maxBytes, files: 1, fields: 30, fieldSize: 64 * 1024 };
  const upload = { fields: {}, file: null, tooLarge: false };
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        if (part.value !== '') upload.fields[part.fieldname] = part.value;
      } else if (part.fieldname === fileField) {
        upload.file = await keep(part);
      } else {
        part.file.resume();
      }
    }
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') return { ...upload, file: null, tooLarge: true };
    // An error of the system, such as a full disk, is not the sender's fault.
    if (error instanceof Refusal || error.syscall) throw error;
    throw badInput(`The upload is malformed or was cut short: ${error.message}`);
  }
  return upload;
}

/** Reads and checks the upload that the route's schema declares. Returns its fields with `file`. */
export async function readUpload(request, { maxBytes, keep }) {
  const { fields: schema, file: fileField } = request.routeOptions.schema.upload;
  const upload = await readParts(request, { fileField, maxBytes, keep });
  if (upload.tooLarge) throw tooLarge(`The file is larger than ${maxBytes / 1024 / 1024} MB`);
  const fields = parseOrRefuse(schema, upload.fields);
  if (!upload.file) throw invalidFields({ [fileField]: 'Required' });
  return { ...fields, file: upload.file };
}

import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import multipart from '@fastify/multipart';
import { badInput, diskFull, invalidFields, Refusal, tooLarge } from '../errors.js';
import { freeBytes, MB, RESERVED_BYTES, withScratchFolder } from '../gateways/disk.js';
import { createAllowance, senderOf } from './allowance.js';
import { parseOrRefuse } from './validation.js';

const SPOOLED_BYTES_PER_SENDER = 1024 * MB;

/** Gives each route whose schema declares an `upload` a folder for it, which lasts until its handler has finished. */
export async function spoolUploads(http, { config }) {
  const openAllowance = createAllowance(SPOOLED_BYTES_PER_SENDER);
  await http.register(multipart);
  http.decorateRequest('spool', null);
  http.addHook('onRoute', (route) => {
    if (!route.schema?.upload) return;
    const { handler } = route;
    // In the data folder, because the system's temporary folder is often held in memory.
    route.handler = (request, reply) =>
      withScratchFolder(config.dataDir, async (folder) => {
        request.spool = { folder, allowance: openAllowance(request) };
        try {
          return await handler(request, reply);
        } finally {
          request.spool.allowance.release();
        }
      });
  });
}

async function spool(request, part) {
  const { folder, allowance } = request.spool;
  if ((await freeBytes(folder)) < RESERVED_BYTES) throw diskFull();
  const hash = createHash('sha256');
  const output = createWriteStream(path.join(folder, 'upload'));
  async function* count(chunks) {
    for await (const chunk of chunks) {
      allowance.add(chunk.length);
      hash.update(chunk);
      yield chunk;
    }
  }
  await pipeline(part.file, count, output);
  return {
    path: output.path,
    folder,
    name: (part.filename ?? '').replace(/\p{C}/gu, '').slice(0, 200).toWellFormed(),
    size: output.bytesWritten,
    sha256: hash.digest('hex'),
    sender: senderOf(request),
  };
}

/**
 * Reads a multipart body with one file, in any order. Returns `{fields, file, tooLarge}`, unchecked: `file` is on disk,
 * as `{path, folder, name, size, sha256, sender}`, and an empty field counts as not given.
 */
export async function readParts(request, { fileField, maxBytes, maxFieldBytes = 64 * 1024 }) {
  if (!request.isMultipart()) throw badInput('Send this as multipart/form-data');
  const limits = { fileSize: maxBytes, files: 1, fields: 30, fieldSize: maxFieldBytes };
  const upload = { fields: {}, file: null, tooLarge: false };
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        if (part.value !== '') upload.fields[part.fieldname] = part.value;
      } else if (part.fieldname === fileField) {
        upload.file = await spool(request, part);
      } else {
        part.file.resume();
      }
    }
  } catch (error) {
    // The rest is read and dropped, because most clients hear no answer until they have sent it all.
    request.raw.unpipe().resume();
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') return { ...upload, file: null, tooLarge: true };
    // An error of the system, such as a full disk, is not the sender's fault.
    if (error instanceof Refusal || error.syscall) throw error;
    throw badInput(`The upload is malformed or was cut short: ${error.message}`);
  }
  return upload;
}

/** Reads and checks the upload that the route's schema declares. Returns its fields with `file`. */
export async function readUpload(request, { maxBytes, maxFieldBytes }) {
  const { fields: schema, file: fileField } = request.routeOptions.schema.upload;
  const upload = await readParts(request, { fileField, maxBytes, maxFieldBytes });
  if (upload.tooLarge) throw tooLarge(`The file is larger than ${maxBytes / MB} MB`);
  const fields = parseOrRefuse(schema, upload.fields);
  if (!upload.file) throw invalidFields({ [fileField]: 'Required' });
  return { ...fields, file: upload.file };
}

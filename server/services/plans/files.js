import { execFile } from 'node:child_process';
import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { NOT_A_PLAN } from '../../../domain/schemas/plans.js';
import { badInput, tooLarge } from '../../errors.js';
import { createFairQueue } from '../../fairQueue.js';
import { MB } from '../../gateways/disk.js';
import { storePhotoFiles } from '../photos/files.js';
import { LONGEST_SIDE, startsLikePhoto } from '../photos/formats.js';

const PDF_DRAWER = fileURLToPath(new URL('./drawPdfPage.js', import.meta.url));
// In pages of 64 kB.
const MEMORY_CAP = `--wasm-max-mem-pages=${(384 * MB) / 65_536}`;
// Less than the minute for which a phone waits on a silent call.
const TIME_LIMIT_SECONDS = 45;

const drawInTurn = createFairQueue({ capacity: 1 });

/** Readers accept the header anywhere in the first kilobyte. */
const startsLikePdf = async (file) => (await buffer(createReadStream(file.path, { end: 1023 }))).includes('%PDF-');

/** Gives a page of an uploaded PDF as an upload of its own, in the same folder. */
async function drawPage(app, file, page) {
  const output = path.join(file.folder, 'page.png');
  const args = [MEMORY_CAP, PDF_DRAWER, file.path, page, LONGEST_SIDE, output];
  const run = () => promisify(execFile)(process.execPath, args, { timeout: TIME_LIMIT_SECONDS * 1000 });
  const { stdout } = await drawInTurn({ sender: file.sender }, run).catch((error) => {
    if (error.killed) throw tooLarge('This page takes too long to draw. Save it as a PNG or a JPEG, and choose that.');
    // A phone gives up on a refused plan, so the server's own troubles must not pass for a damaged file.
    if (error.signal || error.syscall) throw error;
    app.log.debug({ err: error }, 'a PDF could not be drawn');
    throw badInput('This PDF is damaged, cut short or too large to draw. Save the page as a PNG or a JPEG.');
  });
  const { problem } = JSON.parse(stdout);
  if (problem) throw badInput(problem);
  return { ...file, path: output };
}

/** As `storePhotoFiles`, for a plan: its file is a picture, or a PDF of which one `page` is kept. */
export async function storePlanFiles(app, planId, file, { page = 1 }) {
  if (await startsLikePhoto(file.path)) return { ...(await storePhotoFiles(app, planId, file)), page: null };
  if (!(await startsLikePdf(file))) throw badInput(NOT_A_PLAN);
  return { ...(await storePhotoFiles(app, planId, await drawPage(app, file, page))), page };
}

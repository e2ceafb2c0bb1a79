import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

// Nearly as small as the default on tables, in half the time.
const COMPRESSION_LEVEL = 3;

/**
 * A zip archive of `{name, content, mtime}` entries, where `content` is what `Readable.from` takes. An entry is asked
 * for only once the one before has been read, and destroying the stream ends the iteration.
 */
export function zipStream(entries) {
  const zip = new ZipFile();
  const output = zip.outputStream;
  let source;

  async function fill() {
    for await (const { name, content, mtime } of entries) {
      if (output.destroyed) return;
      source = Readable.from(content, { objectMode: false });
      zip.addReadStream(source, name, { mtime, compressionLevel: COMPRESSION_LEVEL });
      await finished(source);
    }
    zip.end();
  }

  const fail = (error) => output.destroy(error);
  zip.on('error', fail);
  output.on('close', () => source?.destroy());
  fill().catch(fail);
  return output;
}

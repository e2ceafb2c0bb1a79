import { promisify } from 'node:util';
import { SaxesParser } from 'saxes';
import yauzl from 'yauzl';
import { FileProblem } from './problem.js';

const LONGEST_TEXT = 1024 * 1024;

const damaged = (error) =>
  error instanceof FileProblem ? error : new FileProblem(`The workbook is damaged (${error.message}). Save it again.`);

/**
 * Streams one XML part of a workbook through `open(name, attributes)` and `close(name, text)`, pausing after each
 * chunk. A part that is missing yields nothing. One that unpacks to over `maxBytes`, or to more than is left of
 * the workbook's `bytesLeft`, is refused unread.
 */
export async function* streamPart(workbook, { part, maxBytes }, { open, close }) {
  let zip;
  try {
    zip = await promisify(yauzl.open)(workbook.path, { lazyEntries: true, autoClose: false });
    const entry = await findEntry(zip, part);
    if (!entry) return;
    workbook.bytesLeft -= entry.uncompressedSize;
    if (entry.uncompressedSize > maxBytes || workbook.bytesLeft < 0)
      throw new FileProblem('The workbook is too large unpacked. Save it as .csv.');

    const parser = new SaxesParser({ position: false });
    const local = (name) => name.slice(name.indexOf(':') + 1);
    let text = '';
    let sinceTag = 0;
    parser.on('opentag', ({ name, attributes }) => {
      [text, sinceTag] = ['', 0];
      open(local(name), attributes);
    });
    parser.on('text', (more) => (text += more));
    parser.on('closetag', ({ name }) => close?.(local(name), text));

    const stream = await promisify(zip.openReadStream.bind(zip))(entry);
    const decoder = new TextDecoder();
    for await (const bytes of stream) {
      if ((sinceTag += bytes.length) > LONGEST_TEXT) throw new Error('a cell is far too long');
      parser.write(decoder.decode(bytes, { stream: true }));
      yield;
    }
    parser.close();
  } catch (error) {
    throw damaged(error);
  } finally {
    zip?.close();
  }
}

export async function readPart(workbook, part, handlers) {
  const chunks = streamPart(workbook, part, handlers);
  while (!(await chunks.next()).done);
}

function findEntry(zip, name) {
  return new Promise((resolve, reject) => {
    zip.on('entry', (entry) => (entry.fileName === name ? resolve(entry) : zip.readEntry()));
    zip.on('end', () => resolve(null));
    zip.on('error', reject);
    zip.readEntry();
  });
}

import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import Papa from 'papaparse';
import { FileProblem } from './problem.js';
import { datesAcross, timeColumnOf } from './rowKinds.js';

// On a tie the earlier wins: commas and spaces also occur inside numbers and times.
const DELIMITERS = [';', '\t', '|', ',', ' '];
// What spreadsheets and loggers save. Among so many digits, a few letters would fit some rare encoding better.
const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'cp1252', 'cp1250', 'cp1251', 'cp1253', 'cp1254'];
const CHUNK_BYTES = 128 * 1024;
const LONGEST_ROW = 1024 * 1024;

/** A csv file or a logger's text export. The delimiter is the one that makes most lines into a time and a number. */
export async function textSheet(path) {
  const { encoding } = detect(await buffer(createReadStream(path, { end: CHUNK_BYTES })), {
    detectEncodings: ENCODINGS,
  });
  if (!iconv.encodingExists(encoding)) throw new FileProblem('The file is not text. Save it as .csv or .xlsx.');

  let start = '';
  for await (const text of chunksOf(path, encoding)) if ((start += text).length >= CHUNK_BYTES / 2) break;
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = new Papa.Parser({ delimiter, newline: '\n', preview: 500 }).parse(start);
    const rows = data.map((cells) => cleaned(cells, delimiter));
    return rows.filter((cells) => timeColumnOf(cells) >= 0 || datesAcross(cells)).length;
  });
  // Spaces split nearly anything, so they must do much better than a proper delimiter.
  scores.push(scores.pop() / 2);
  const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))];
  return { name: null, delimiter, batches: () => rowsOf(chunksOf(path, encoding), delimiter) };
}

/** The file's text, with every kind of line end as `\n`. */
async function* chunksOf(path, encoding) {
  const decoder = iconv.getDecoder(encoding);
  let endedInReturn = false;
  for await (const bytes of createReadStream(path, { highWaterMark: CHUNK_BYTES })) {
    const text = decoder.write(bytes);
    yield (endedInReturn && text[0] === '\n' ? text.slice(1) : text).replace(/\r\n?/g, '\n');
    endedInReturn = text.endsWith('\r');
  }
  yield `${decoder.end() ?? ''}`;
}

async function* rowsOf(chunks, delimiter) {
  const parser = new Papa.Parser({ delimiter, newline: '\n' });
  let line = 1;
  let rest = '';
  const badQuotes = () => new FileProblem(`Line ${line} has a quotation mark that is not closed, or is far too long.`);

  function parse(text, moreFollows) {
    const { data, errors, meta } = parser.parse(text, 0, moreFollows);
    const hasQuotes = text.includes('"');
    const rows = [];
    data.forEach((raw, index) => {
      if (errors[0]?.row === index) throw badQuotes();
      const cells = cleaned(raw, delimiter);
      if (cells.some(Boolean)) rows.push({ line, cells });
      line++;
      if (hasQuotes) for (const cell of raw) if (cell.includes('\n')) line += cell.split('\n').length - 1;
    });
    rest = text.slice(meta.cursor);
    return rows;
  }

  for await (const text of chunks) {
    yield parse(rest + text, true);
    if (rest.length > LONGEST_ROW) throw badQuotes();
  }
  yield parse(rest, false);
}

function cleaned(cells, delimiter) {
  // After `, ` the parser takes quotation marks for part of the text.
  const trimmed = cells.map((cell) => (cell[0] === ' ' ? cell.trim().replace(/^"(.*)"$/, '$1') : cell.trim()));
  return delimiter === ' ' ? trimmed.filter(Boolean) : trimmed;
}

import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import ExcelJS from 'exceljs';
import Papa from 'papaparse';
import yauzl from 'yauzl';

// Exports are read back with other libraries than wrote them.

/** The files of a zip archive, by name. */
export async function unzip(bytes) {
  const zip = await promisify(yauzl.fromBuffer)(bytes, { strictFileNames: true });
  const entries = [];
  await new Promise((resolve, reject) =>
    zip
      .on('entry', (entry) => entries.push(entry))
      .on('end', resolve)
      .on('error', reject),
  );
  const open = promisify(zip.openReadStream.bind(zip));
  const files = new Map();
  for (const entry of entries) files.set(entry.fileName, await buffer(await open(entry)));
  return files;
}

/** The rows of a csv file, each keyed by header. */
export const csvRows = (text) => Papa.parse(text.toString(), { header: true, skipEmptyLines: true }).data;

/** `[{name, rows}]` for a workbook, with each row keyed by header. */
export async function workbookSheets(bytes) {
  const { worksheets } = await new ExcelJS.Workbook().xlsx.load(bytes);
  return worksheets.map((sheet) => {
    const [headers, ...lines] = sheet.getSheetValues().slice(1);
    const keyed = (cells) => Object.fromEntries(headers.flatMap((header, column) => [[header, cells[column]]]));
    return { name: sheet.name, rows: lines.map(keyed) };
  });
}

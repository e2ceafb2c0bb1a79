import { guardText } from '../../../domain/exportColumns.js';
import { DAY } from '../../../domain/time.js';
import { offsetText } from './clock.js';

// The parts of an Office Open XML workbook (ECMA-376). exceljs's streaming writer ignores back-pressure, so a slow
// download would pile the whole file up in memory.

const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;

const SERIAL_OF_1970 = 25_569;
const COLUMN_WIDTHS = { takenAt: 27, gauge: 24, comment: 48, photos: 40, gaugeId: 38 };

// Indexes into cellXfs below. A quoted cell stays text even after someone edits it.
const STYLE = { heading: 1, quoted: 2, day: 3, firstTime: 4 };
const DAY_FORMAT = 'yyyy\\-mm\\-dd';
const FIRST_FORMAT_ID = 164;

function stylesXml(offsets) {
  const formats = [DAY_FORMAT, ...offsets.map((offset) => `${DAY_FORMAT}\\ hh:mm:ss&quot;${offsetText(offset)}&quot;`)];
  const eachFormat = (write) => formats.map((code, index) => write(FIRST_FORMAT_ID + index, code)).join('');
  return `${PROLOGUE}<styleSheet xmlns="${MAIN}">
<numFmts count="${formats.length}">${eachFormat((id, code) => `<numFmt numFmtId="${id}" formatCode="${code}"/>`)}</numFmts>
<fonts count="2">
<font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font>
</fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="${STYLE.day + formats.length}">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0" quotePrefix="1"/>
${eachFormat((id) => `<xf numFmtId="${id}" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>`)}
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;
}

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', '\t': '\t', '\n': '\n' };
// What XML cannot carry is written as _xHHHH_, and so is the underscore of text that already looks like that.
const SPECIAL = /[&<>"\p{Cc}\ufffe\uffff]|_(?=x[\da-fA-F]{4}_)/gu;
const coded = (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
const escaped = (text) => text.replace(SPECIAL, (character) => ENTITIES[character] ?? coded(character));

const letters = (column) =>
  (column < 26 ? '' : letters(Math.floor(column / 26) - 1)) + String.fromCharCode(65 + (column % 26));
const reference = (column, line) => letters(column) + line;
const styled = (style) => (style ? ` s="${style}"` : '');
const numberCell = (place, number, style) => `<c r="${place}"${styled(style)}><v>${number}</v></c>`;
const textCell = (place, text, style) =>
  `<c r="${place}"${styled(style)} t="inlineStr"><is><t xml:space="preserve">${escaped(text)}</t></is></c>`;

/** Gives `rowXml`, and the `offsets` from UTC that its rows have used. A time is the wall clock's, and shows its offset. */
export function rowWriter(clock) {
  const offsets = [];

  function timeCell(place, time) {
    const offset = clock.offsetAt(time);
    if (!offsets.includes(offset)) offsets.push(offset);
    return numberCell(place, (time + offset) / DAY + SERIAL_OF_1970, STYLE.firstTime + offsets.indexOf(offset));
  }

  function cell(place, key, value) {
    if (value == null) return '';
    if (key === 'takenAt') return timeCell(place, value);
    if (key === 'day') return numberCell(place, value + SERIAL_OF_1970, STYLE.day);
    if (typeof value === 'number') return numberCell(place, value);
    return textCell(place, value, guardText(value) !== value && STYLE.quoted);
  }

  function rowXml(columns, row, line) {
    const cells = columns.map(({ key }, index) => cell(reference(index, line), key, row[key]));
    return `<row r="${line}">${cells.join('')}</row>`;
  }
  return { rowXml, offsets };
}

/** A sheet up to the end of its heading, which stays in view with the first column. */
export function sheetStart(columns) {
  const widths = columns.map(({ key, header }, index) => {
    const width = COLUMN_WIDTHS[key] ?? header.length + 4;
    return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;
  });
  const headings = columns.map(({ header }, index) => textCell(reference(index, 1), header, STYLE.heading));
  return `${PROLOGUE}<worksheet xmlns="${MAIN}"><sheetViews><sheetView workbookViewId="0">
<pane xSplit="1" ySplit="1" topLeftCell="B2" activePane="bottomRight" state="frozen"/></sheetView></sheetViews>
<cols>${widths.join('')}</cols><sheetData><row r="1">${headings.join('')}</row>`;
}

export const SHEET_END = '</sheetData></worksheet>';

export const sheetPart = (number) => `xl/worksheets/sheet${number}.xml`;

const relationships = (list) =>
  `${PROLOGUE}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${list}</Relationships>`;
const relationship = (id, type, target) => `<Relationship Id="${id}" Type="${RELATIONS}/${type}" Target="${target}"/>`;
const override = (part, type) =>
  `<Override PartName="/${part}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`;

/** Every part but the sheets themselves, as zip entries. */
export function workbookParts(sheetNames, offsets) {
  const eachSheet = (write) => sheetNames.map((name, index) => write(index + 1, name)).join('');
  const parts = {
    '[Content_Types].xml': `${PROLOGUE}<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
${override('xl/workbook.xml', 'sheet.main')}${override('xl/styles.xml', 'styles')}
${eachSheet((number) => override(sheetPart(number), 'worksheet'))}</Types>`,
    '_rels/.rels': relationships(relationship('rId1', 'officeDocument', 'xl/workbook.xml')),
    'xl/workbook.xml': `${PROLOGUE}<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}">
<workbookPr/><bookViews><workbookView/></bookViews><sheets>
${eachSheet((number, name) => `<sheet name="${escaped(name)}" sheetId="${number}" r:id="rId${number}"/>`)}
</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationships(
      eachSheet((number) => relationship(`rId${number}`, 'worksheet', `worksheets/sheet${number}.xml`)) +
        relationship(`rId${sheetNames.length + 1}`, 'styles', 'styles.xml'),
    ),
    'xl/styles.xml': stylesXml(offsets),
  };
  return Object.entries(parts).map(([name, content]) => ({ name, content }));
}

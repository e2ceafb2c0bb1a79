import { guardText } from '../../../domain/exportColumns.js';
import { DAY } from '../../../domain/time.js';

// The parts of an Office Open XML workbook (ECMA-376). exceljs's streaming writer ignores back-pressure, so a slow
// download would pile the whole file up in memory.

const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;

const SERIAL_OF_1970 = 25_569;
const COLUMN_WIDTHS = { takenAt: 22, gauge: 24, comment: 48, photos: 40, gaugeId: 38 };

// Indexes into cellXfs below. A quoted cell stays text even after someone edits it.
const STYLE = { heading: 1, time: 2, quoted: 3 };
const STYLES = `${PROLOGUE}<styleSheet xmlns="${MAIN}">
<numFmts count="1"><numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd\\ hh:mm:ss&quot;Z&quot;"/></numFmts>
<fonts count="2">
<font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font>
</fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="4">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
<xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0" quotePrefix="1"/>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', '\t': '\t', '\n': '\n' };
// What XML cannot carry is written as _xHHHH_, and so is the underscore of text that already looks like that.
const SPECIAL = /[&<>"\p{Cc}\ufffe\uffff]|_(?=x[\da-fA-F]{4}_)/gu;
const coded = (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
const escaped = (text) => text.replace(SPECIAL, (character) => ENTITIES[character] ?? coded(character));

const reference = (column, line) => String.fromCharCode(65 + column) + line;
const styled = (style) => (style ? ` s="${style}"` : '');
const numberCell = (place, number, style) => `<c r="${place}"${styled(style)}><v>${number}</v></c>`;
const textCell = (place, text, style) =>
  `<c r="${place}"${styled(style)} t="inlineStr"><is><t xml:space="preserve">${escaped(text)}</t></is></c>`;

function cell(place, key, value) {
  if (value == null) return '';
  if (key === 'takenAt') return numberCell(place, value / DAY + SERIAL_OF_1970, STYLE.time);
  if (typeof value === 'number') return numberCell(place, value);
  return textCell(place, value, guardText(value) !== value && STYLE.quoted);
}

export function rowXml(columns, row, line) {
  const cells = columns.map(({ key }, index) => cell(reference(index, line), key, row[key]));
  return `<row r="${line}">${cells.join('')}</row>`;
}

/** A sheet up to the end of its heading, which stays in view. */
export function sheetStart(columns) {
  const widths = columns.map(({ key, header }, index) => {
    const width = COLUMN_WIDTHS[key] ?? header.length + 4;
    return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;
  });
  const headings = columns.map(({ header }, index) => textCell(reference(index, 1), header, STYLE.heading));
  return `${PROLOGUE}<worksheet xmlns="${MAIN}"><sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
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
export function workbookParts(sheetNames) {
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
    'xl/styles.xml': STYLES,
  };
  return Object.entries(parts).map(([name, content]) => ({ name, content }));
}

import { createRequire } from 'node:module';
import { openSync } from 'fontkit';
import pdfmake from 'pdfmake';
import { LIGHT } from '../../domain/palette.js';
import { fillDrawing } from './drawing.js';

// Loading this takes time and memory, so only a worker of the `documents` pool imports it.

export const FONT = 'Plex';

const fontFile = (face) =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/ibm-plex-sans/${face}/IBMPlexSans_${face}.ttf`);
const FACES = {
  normal: fontFile('400Regular'),
  bold: fontFile('600SemiBold'),
  italics: fontFile('400Regular_Italic'),
  bolditalics: fontFile('600SemiBold_Italic'),
};
const regular = openSync(FACES.normal);

pdfmake.setFonts({ [FONT]: FACES });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(FACES).includes(path));

const inFont = (text) => [...text].every((letter) => regular.hasGlyphForCodePoint(letter.codePointAt(0)));
const codeOf = (letter) => `[U+${letter.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;

function printableText(text, onCoded) {
  return text
    .normalize()
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[^\n -~]/gu, (letter) => {
      const drawn = [letter, letter.normalize('NFKD')].find(inFont);
      if (/\s/.test(letter)) return drawn ?? ' ';
      if (!drawn) onCoded?.(text);
      return drawn ?? codeOf(letter);
    });
}

/**
 * A copy of `value` whose strings the font can print. It has Latin, Greek and Cyrillic. Any other character would be a
 * blank, so it is written as its code, 北 as [U+5317], and `onCoded` is called with the text that held it.
 */
export function printable(value, onCoded) {
  if (typeof value === 'string') return printableText(value, onCoded);
  if (Array.isArray(value)) return value.map((item) => printable(item, onCoded));
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, printable(inner, onCoded)]));
}

/** The PDF of a pdfmake document definition, in the app's typeface. It can reach no address and no other file. */
export async function renderPdf({ content, defaultStyle, info, ...definition }) {
  const drawings = [];
  const pdf = pdfmake.createPdf(
    {
      version: '1.7',
      language: 'en',
      ...definition,
      content: printable(content),
      info: { creator: 'Hairline', ...info },
      defaultStyle: { font: FONT, color: LIGHT.ink, ...defaultStyle },
      // This asks for no break. It is where pdfmake tells the place of each node.
      pageBreakBefore: (node) => void (node.canvas?.[0].draw && drawings.push(node)),
    },
    { bufferPages: true },
  );
  const document = await pdf.getStream();
  for (const placed of drawings) fillDrawing(document, FACES, placed);
  return pdf.getBuffer();
}

import { fileStem } from './exportFiles.js';

// A QR label holds the address of Add reading for its gauge or point. That names a record and proves nothing: it opens
// only for someone who is signed in and on the site.

const MM = 72 / 25.4;

/** Sheets of sticky labels that stationers keep. Lengths are in points. */
export const LABEL_SHEETS = {
  a4: {
    name: 'A4',
    description: '21 labels of 63.5 × 38.1 mm a sheet',
    page: 'A4',
    ...{ columns: 3, rows: 7, width: 63.5 * MM, height: 38.1 * MM, gap: 2.54 * MM, left: 7.2 * MM, top: 15.15 * MM },
  },
  letter: {
    name: 'US Letter',
    description: '10 labels of 4 × 2 in a sheet',
    page: 'LETTER',
    ...{ columns: 2, rows: 5, width: 288, height: 144, gap: 13.5, left: 11.25, top: 36 },
  },
};

export const labelAddress = (publicUrl, { entity, id }) => `${publicUrl}/app/${entity}s/${id}/reading-form`;

/** The `{entity, id}` that a scanned text names, or null. The host is ignored, so labels outlive a server's move. */
export function readLabel(text) {
  const [, entity, id] = text.toLowerCase().match(/\/app\/(gauge|point)s\/([\da-f-]{36})\/reading-form$/) ?? [];
  return id ? { entity, id } : null;
}

export const labelsFileName = ({ name }) => `${fileStem(name)} labels.pdf`;

import sharp from 'sharp';
import { reportDocument } from './document.js';
import { printable, renderPdf } from './pdf.js';
import { withPrintSizes } from './pictures.js';

const PAGES_A_PREVIEW = 4;
const PREVIEW_SCALE = 2;

async function write(contents) {
  const coded = new Set();
  const shown = printable(await withPrintSizes(contents), (text) => coded.add(text));
  const original = {
    src: Buffer.from(`\ufeff${[...coded].join('\n\n')}\n`),
    name: 'original-text.txt',
    type: 'text/plain',
  };
  const hasCodes = coded.size > 0;
  const pdf = await renderPdf({
    ...reportDocument({ ...shown, hasCodes }),
    files: hasCodes ? { original } : undefined,
  });
  return { pdf, coded: [...coded] };
}

/** Calling it has a thread load this module. */
export function load() {}

export const reportPdf = async (contents) => (await write(contents)).pdf;

/**
 * `{pageCount, pages, unprintable}`: a few pages as `{uri, width, height}`, which any phone can show, and the start of
 * some texts that hold characters which the report can print only as codes.
 */
export async function reportPreview({ contents, firstPage }) {
  const { pdf, coded } = await write({ ...contents, draft: true });
  const { PDFiumLibrary } = await import('@hyzyla/pdfium');
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);
  try {
    const [pageCount, pages] = [document.getPageCount(), []];
    for (let index = firstPage - 1; index < pageCount && pages.length < PAGES_A_PREVIEW; index++) {
      const { data, width, height } = await document.getPage(index).render({ scale: PREVIEW_SCALE, render: 'bitmap' });
      const webp = await sharp(data, { raw: { width, height, channels: 4 } })
        .removeAlpha()
        .webp({ quality: 70, effort: 1 })
        .toBuffer();
      pages.push({ uri: `data:image/webp;base64,${webp.toString('base64')}`, width, height });
    }
    return { pageCount, pages, unprintable: coded.slice(0, 3).map((text) => [...text].slice(0, 40).join('')) };
  } finally {
    document.destroy();
    library.destroy();
  }
}

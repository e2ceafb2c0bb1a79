// A program of its own: `drawPdfPage.js FILE PAGE SIDE OUTPUT` draws a page as a PNG whose longer side is SIDE. Where the
// file cannot give that page, it prints why. The library is WebAssembly, whose memory and time can be capped only with
// its process.
import fs from 'node:fs/promises';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';

async function draw(input, number, side, output) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(await fs.readFile(input)).catch((error) => {
    if (!/password/i.test(error.message)) throw error;
  });
  if (!document) return 'This PDF needs a password. Save or print a copy without one.';
  const count = document.getPageCount();
  if (number > count) return `This PDF has no page ${number}: its last is page ${count}.`;

  const page = document.getPage(number - 1);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scaled = (length) => Math.max(1, Math.round((length * side) / Math.max(originalWidth, originalHeight)));
  const [width, height] = [originalWidth, originalHeight].map(scaled);
  const { data } = await page.render({ width, height, scale: 1, render: 'bitmap' });
  await sharp(data, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .png({ compressionLevel: 1 })
    .toFile(output);
  return null;
}

const [input, number, side, output] = process.argv.slice(2);
process.stdout.write(JSON.stringify({ problem: await draw(input, Number(number), Number(side), output) }));

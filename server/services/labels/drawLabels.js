import QRCode from 'qrcode';
import sharp from 'sharp';
import { shorten } from '../../../domain/exportFiles.js';
import { LABEL_SHEETS } from '../../../domain/labels.js';
import { printable, renderPdf } from '../../report/pdf.js';

/** Of a label's height: the blank that a scanner needs round a code, which also allows for a printer's drift. */
const MARGIN = 0.11;

// Level M still reads with a seventh of the code scuffed.
const CODE = { errorCorrectionLevel: 'M' };

/** Each square is this many pixels wide, so that a viewer which smooths pictures does not blur it. */
const SCALE = 8;

/** As a picture, a code is drawn many times faster than as a thousand squares, and has no seams between them. */
async function codeImage(address) {
  const { size, data } = QRCode.create(address, CODE).modules;
  const pixels = data.map((isDark) => (isDark ? 0 : 255));
  const png = await sharp(pixels, { raw: { width: size, height: size, channels: 1 } })
    .resize({ width: size * SCALE, kernel: 'nearest' })
    .toColourspace('b-w')
    .png()
    .toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}

/** The code at the left and the words at the right. They are cut to what fits even in wide capitals. */
function drawLabel({ label, zone }, image, siteName, { x, y, width, height }) {
  const margin = MARGIN * height;
  const side = height - 2 * margin;
  const fitted = (text, length) => shorten(printable(text).replace(/\s+/g, ' '), length);
  const name = fitted(label, 40);
  const isLong = name.length > 18 || /\S{11}/.test(name);
  const words = [
    { text: name, bold: true, fontSize: height / (isLong ? 13 : 9.5), marginBottom: 3 },
    ...[zone, siteName]
      .filter(Boolean)
      .map((text) => ({ text: fitted(text, isLong ? 28 : 40), fontSize: height / 16 })),
  ];
  const left = x + side + 1.8 * margin;
  return [
    { image, width: side, absolutePosition: { x: x + margin, y: y + margin } },
    { columns: [{ width: x + width - margin / 2 - left, stack: words }], absolutePosition: { x: left, y: y + margin } },
  ];
}

export async function drawLabels({ siteName, labels, paper }) {
  const { page, columns, rows, width, height, gap, left, top } = LABEL_SHEETS[paper];
  const images = await Promise.all(labels.map(({ address }) => codeImage(address)));
  const content = labels.flatMap((label, index) => {
    const place = index % (columns * rows);
    const [x, y] = [left + (place % columns) * (width + gap), top + Math.floor(place / columns) * height];
    const newSheet = index > 0 && place === 0 ? [{ text: '', pageBreak: 'after' }] : [];
    return [...newSheet, ...drawLabel(label, images[index], siteName, { x, y, width, height })];
  });
  return renderPdf({
    info: { title: `Labels for ${siteName}` },
    pageSize: page,
    pageMargins: 0,
    defaultStyle: { color: 'black', lineHeight: 0.85 },
    content,
  });
}

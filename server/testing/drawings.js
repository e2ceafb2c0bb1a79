/**
 * A PDF with one page for each `{size: [width, height], content, rotate}`. `content` is in PDF's own operators, with the
 * origin at the bottom left, and Helvetica as /F1.
 */
export function pdfOf(...pages) {
  const font = '<< /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >>';
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${3 + 2 * index} 0 R`).join(' ')}] >>`,
    ...pages.flatMap(({ size = [842, 595], content = '', rotate = 0 }, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${size.join(' ')}] /Rotate ${rotate} /Resources ${font} ` +
        `/Contents ${4 + 2 * index} 0 R >>`,
      `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    ]),
  ];
  let body = '%PDF-1.4\n';
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [number, object] of objects.entries()) {
    index += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${number + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + index + trailer);
}

const room = (name, x, y, width, height) =>
  `${x} ${y} ${width} ${height} re S BT /F1 16 Tf ${x + 24} ${y + height / 2} Td (${name}) Tj ET`;

/** A page for `pdfOf`. */
export const FLOOR_PLAN = {
  content: [
    '0.2 G 0.3 g 9 w 60 80 722 460 re S 3 w',
    room('Kitchen', 60, 320, 260, 220),
    room('Living room', 60, 80, 380, 240),
    room('Hall', 440, 80, 110, 460),
    room('Study', 550, 300, 232, 240),
    room('Bedroom', 550, 80, 232, 220),
    'BT /F1 11 Tf 60 40 Td (Ground floor, 1:50) Tj ET',
  ].join('\n'),
};

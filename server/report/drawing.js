// pdfmake lays pages out well, but its SVG and its table cells cost several times what drawing them with PDFKit does,
// and a large report has tens of thousands. So pdfmake places an empty space, and it is drawn in afterwards.

const ANCHORS = { start: 0, middle: 0.5, end: 1 };

function createPen(document, faces) {
  const setType = ({ size, bold }) => document.font(bold ? faces.bold : faces.normal, size);
  return {
    /** `d` and `dash` are as in SVG. */
    path({ d, fill, opacity, stroke, width = 1, dash }) {
      document.save();
      if (fill) document.fillColor(fill, opacity);
      if (stroke)
        document
          .strokeColor(stroke)
          .lineWidth(width)
          .lineCap(dash ? 'butt' : 'round');
      if (dash) document.dash(dash.split(' ').map(Number));
      document.path(d);
      if (fill && stroke) document.fillAndStroke();
      else if (fill) document.fill();
      else document.stroke();
      document.restore();
    },
    /** One line, with its baseline at `y`. */
    text({ text, x, y, anchor = 'start', color, ...type }) {
      const left = x - ANCHORS[anchor] * setType(type).widthOfString(text);
      document.fillColor(color).text(text, left, y, { lineBreak: false, baseline: 'alphabetic' });
    },
    widthOf: ({ text, ...type }) => setType(type).widthOfString(text),
    image: ({ buffer, byteOffset, length }, size) =>
      document.image(Buffer.from(buffer, byteOffset, length), 0, 0, size),
    moveBy: (x, y) => document.translate(x, y),
  };
}

/**
 * A node of this size in points, which `draw(pen)` fills in units of `scale` points. Its text must be `printable`.
 * It is drawn once, so it cannot be in a table's repeated header.
 */
export const drawing = ({ width, height, scale = 1 }, draw) => ({
  width,
  canvas: [{ type: 'rect', x: 0, y: 0, w: width, h: height, color: 'white', fillOpacity: 0, scale, draw }],
});

/** Fills a `drawing`, as pdfmake reports it once it is placed, on a PDFKit document that still holds all its pages. */
export function fillDrawing(document, faces, { canvas: [{ scale, draw }], startPosition: { pageNumber, left, top } }) {
  document.switchToPage(pageNumber - 1);
  // A page keeps a buffer for each piece of content added, which for hundreds of charts takes hundreds of megabytes.
  const operations = [];
  document.addContent = (operation) => operations.push(operation) && document;
  draw(createPen(document.save().translate(left, top).scale(scale).lineJoin('round').undash().opacity(1), faces));
  document.restore();
  delete document.addContent;
  document.addContent(operations.join('\n'));
}

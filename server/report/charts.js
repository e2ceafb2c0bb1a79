import { verdictDetails } from '../../domain/analysis/wording.js';
import { DEFAULT_SERIES, gaugeChart } from '../../domain/chart/charts.js';
import { FONT_SIZE, layOutChart } from '../../domain/chart/layout.js';
import { keyMark, seriesMarks } from '../../domain/chart/svg.js';
import { LIGHT } from '../../domain/palette.js';
import { displayUnit } from '../../domain/units.js';
import { captionOf, clientVerdict, levelName } from '../summary/words.js';
import { drawing } from './drawing.js';
import { grid, levelLabel, note, rule } from './parts.js';

// A chart is laid out for a screen's 12-pixel type, and shrunk by `scale`. A page takes so many `rows`, each with
// the height of its `words` left free.
const LOOKS = {
  small: { scale: 0.52, rows: 4, words: 83, series: { ...DEFAULT_SERIES, hiddenExtras: ['expected', 'corrected'] } },
  large: { scale: 0.62, rows: 2, words: 165, series: { ...DEFAULT_SERIES, hiddenExtras: ['expected'] } },
};
const LEGEND_HEIGHT = 18;
const LEVEL_WIDTH = 76;

const asPath = ({ d, color, shade, dash, width }) =>
  shade ? { d, fill: LIGHT[color], opacity: shade } : { d, stroke: LIGHT[color], dash, width };

/** Its footnotes are left out: the diary's own section names every entry, once. */
function drawChart(pen, { lines }, layout) {
  const { plot, marks, labels } = layout;
  pen.moveBy(plot.left, plot.top);
  [...marks, ...seriesMarks(layout)].map(asPath).forEach(pen.path);
  for (const { x, y, dx, dy, color, ...label } of labels) {
    pen.text({ ...label, x: x + dx, y: y + dy, color: LIGHT[color], size: FONT_SIZE });
  }
  pen.moveBy(-plot.left, layout.height - plot.top + 4);
  for (const line of lines) {
    const name = { text: line.label, x: 23, y: 9, color: LIGHT.secondary, size: FONT_SIZE };
    pen.path(asPath(keyMark(line)));
    pen.text(name);
    pen.moveBy(name.x + pen.widthOf(name) + 14, 0);
  }
}

function chartOf({ gauge, buckets, analysis, rules }, { diary, to, fewGauges }, { units, dates, ...page }, width) {
  if (buckets.length === 0) return note(gauge.latest ? '' : 'No readings yet.');
  const { scale, rows, words, series } = fewGauges ? LOOKS.large : LOOKS.small;
  const height = page.height / rows - words;
  // Laid out only as it is drawn, so that one chart at a time is in memory.
  return drawing({ width, height: height + LEGEND_HEIGHT * scale, scale }, (pen) => {
    const chart = gaugeChart(gauge, {
      ...{ buckets, analysis, rules, diary, period: { to } },
      series: { ...series, tempC: fewGauges && buckets.some(({ tempC }) => tempC) },
      unit: (stored) => displayUnit(stored, units),
    });
    drawChart(
      pen,
      chart,
      layOutChart(chart, { width: Math.floor(width / scale), height: Math.floor(height / scale), dates }),
    );
  });
}

function verdictOf(entry, { fewGauges }, page) {
  const verdict = clientVerdict(entry, page);
  if (!verdict) return [];
  const text = [{ text: verdict.name ? `${verdict.name}. ` : '', bold: true }, verdict.sentence];
  if (!fewGauges) return [{ text, fontSize: 7, lineHeight: 0.98, marginTop: 1 }];
  const details = entry.analysis ? verdictDetails(entry.gauge, entry.analysis, page.units, page.dates) : [];
  return [{ text, marginTop: 3 }, note(details.map(({ label, value }) => `${label}: ${value}`).join(' · '), 2)];
}

/** Each gauge's whole history up to the end of the period, with its limits, the diary and its verdict. */
export const gaugeCharts = (contents, page) =>
  grid(
    page.width,
    contents.fewGauges ? 1 : 2,
    contents.entries.filter(({ gauge, buckets }) => buckets.length > 0 || gauge.verdictChoice?.words),
    (entry, width) => [
      rule(width),
      {
        columns: [
          { text: entry.gauge.label, bold: true, fontSize: contents.fewGauges ? 10 : 8.5, width: width - LEVEL_WIDTH },
          { text: '' },
          {
            ...levelLabel(entry.level, contents.level ? levelName(entry) : ''),
            width: 'auto',
            noWrap: true,
            style: 'table',
            marginTop: 1,
          },
        ],
        columnGap: 0,
        lineHeight: 1,
        marginTop: 3,
      },
      note(captionOf(entry), 0),
      chartOf(entry, contents, page, width),
      ...verdictOf(entry, contents, page),
    ],
  );

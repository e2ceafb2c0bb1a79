import { VERDICT_CAUTION, VERDICT_METHOD } from '../../domain/analysis/wording.js';
import { groupBy } from '../../domain/collections.js';
import { gaugeFigures } from '../../domain/figures.js';
import { GAUGE_TYPES, resolutionOf } from '../../domain/gauges.js';
import { countOf, OWN_WORDS } from '../summary/words.js';

function instruments(entries, units) {
  const describe = ({ gauge }) => {
    const resolution = resolutionOf(gauge);
    const step = resolution && gaugeFigures({ ...gauge, resolution }, units).format(resolution);
    return `${gauge.model}${step ? `, read to ${step}` : ''}`;
  };
  return [...groupBy(entries, (entry) => `${entry.gauge.type} ${describe(entry)}`).values()]
    .map((same) => `${countOf(same.length, GAUGE_TYPES[same[0].gauge.type].name.toLowerCase())} (${describe(same[0])})`)
    .join('; ');
}

/** How the figures were got. It speaks only of what this report holds. */
export function method({ entries, hasCodes }, { width, units, dates }) {
  const any = (test) => entries.some(test);
  const symbols = new Set(entries.map(({ gauge }) => gaugeFigures(gauge, units).symbol));
  const paragraphs = {
    Instruments: entries.length > 0 && `${instruments(entries, units)}.`,
    Figures:
      entries.length > 0 &&
      `Units: ${[...symbols].join(', ')}. Times are those of ${dates.timeZone}. Only approved readings up to ` +
        'the end of the period count. Movement is a reading less the gauge’s baseline, with no correction for temperature.' +
        (any(({ gauge }) => gauge.latest?.source === 'sensor')
          ? ' A sensor’s previous reading is its last before the period or, if that has no start, a day before its latest.'
          : '') +
        (any(({ buckets }) => buckets.some(({ count }) => count > 1))
          ? ' Where readings are many, a chart shows their means, in a band from the lowest to the highest.'
          : ''),
    Size:
      any(({ isBrief }) => isBrief) &&
      `Only the first ${entries.findIndex(({ isBrief }) => isBrief)} gauges of the table have a chart, photos and readings here.`,
    Levels:
      any(({ level }) => level) &&
      'A gauge’s level is the worst limit that its current reading passes, of the limits in force on the day of issue. ' +
        'A gauge that is overdue, silent or cannot be judged is never shown as green.',
    Verdicts: any(({ analysis }) => analysis) && `${VERDICT_METHOD} ${VERDICT_CAUTION}`,
    Opinions:
      any(({ gauge }) => gauge.verdictChoice?.words) &&
      `Text marked “${OWN_WORDS}” is the engineer’s own, and stands in place of the computed verdict.`,
    Characters:
      hasCodes &&
      'Characters that this typeface lacks are printed as their Unicode numbers, in square brackets. The text as it ' +
        'was written is attached to this PDF, as original-text.txt.',
  };
  return Object.entries(paragraphs)
    .filter(([, text]) => text)
    .map(([label, text]) => ({
      columns: [
        { text: label, bold: true, width: 62 },
        { text, width: width - 62 },
      ],
      style: 'table',
      unbreakable: true,
      marginBottom: 4,
    }));
}

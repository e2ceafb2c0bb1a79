import { VERDICT_CAUTION, verdictDetails } from '../../domain/analysis/wording.js';
import { gaugeChart, temperatureChart } from '../../domain/chart/charts.js';
import { gaugeFigures } from '../../domain/figures.js';
import { GAUGE_TYPES } from '../../domain/gauges.js';
import { displayUnit } from '../../domain/units.js';
import { captionOf, clientVerdict, countOf, levelName, readingRows, withSymbol } from '../summary/words.js';
import { chartView } from './chartView.js';

const AS_READ = { raw: true, compensated: true, compensation: true };

function chartsOf({ gauge, buckets, analysis, rules, diary }, { units, inFull }) {
  if (buckets.length === 0) return [];
  const shown = { buckets, rules, diary, unit: (stored) => displayUnit(stored, units) };
  if (!inFull) return [gaugeChart(gauge, shown)];
  const main = gaugeChart(gauge, { ...shown, analysis });
  return [
    main,
    main.lines[0].key === 'movement' && gaugeChart(gauge, { ...shown, series: AS_READ }),
    analysis && temperatureChart(gauge, { ...shown, analysis }),
  ].filter(Boolean);
}

/**
 * Adds words and charts to a gauge of services/links/view.js, in the site's `units` and `dates`. `inFull` is for the
 * gauge's own page.
 */
export function gaugeView(entry, { units, dates, inFull = false }) {
  const { gauge, level, analysis, movement, readings, photos } = entry;
  const { symbol, formatChange, formatRate } = gaugeFigures(gauge, units);
  const { latest, rate } = gauge;
  const verdict = clientVerdict(entry, { units, dates });
  return {
    ...{ gauge, level, symbol, photos },
    levelName: levelName(entry),
    latest: latest && {
      takenAt: latest.takenAt,
      figure: withSymbol(readingRows(gauge, [latest], units)[0].figure, symbol),
    },
    readings: readingRows(gauge, readings, units),
    degrees: displayUnit('C', units).symbol,
    compensated: GAUGE_TYPES[gauge.type].compensated,
    caption: captionOf(entry),
    figures: [
      latest && { label: 'Movement', value: formatChange(movement) },
      rate && {
        label: 'Rate per 30 days',
        note: `measured over ${countOf(Math.round(rate.spanDays), 'day')}`,
        value: formatRate(rate),
      },
      ...(inFull && analysis ? verdictDetails(gauge, analysis, units, dates) : []),
    ].filter(Boolean),
    verdict: verdict && { ...verdict, caution: analysis && VERDICT_CAUTION },
    charts: chartsOf(entry, { units, inFull }).map((chart) => chartView(chart, dates)),
  };
}

import { VERDICT_CAUTION, VERDICT_NAMES, verdictDetails, verdictSentence } from '../../domain/analysis/wording.js';
import { gaugeChart, temperatureChart } from '../../domain/chart/charts.js';
import { GAUGE_TYPES } from '../../domain/gauges.js';
import { displayUnit } from '../../domain/units.js';
import { chartView } from './chartView.js';

const AS_READ = { raw: true, compensated: true, compensation: true };

export const countOf = (number, noun) => `${number.toLocaleString('en-GB')} ${noun}${number === 1 ? '' : 's'}`;

function chartsOf({ gauge, buckets, analysis, diary }, { units, inFull }) {
  if (buckets.length === 0) return [];
  const shown = { buckets, diary, unit: (stored) => displayUnit(stored, units) };
  if (!inFull || !analysis) return [gaugeChart(gauge, shown)];
  return [
    gaugeChart(gauge, { ...shown, analysis }),
    gaugeChart(gauge, { ...shown, series: AS_READ }),
    temperatureChart(gauge, { ...shown, analysis }),
  ].filter(Boolean);
}

/**
 * Adds words and charts to a gauge of services/links/view.js, in the site's `units` and `dates`. `inFull` is for the
 * gauge's own page.
 */
export function gaugeView(
  { gauge, latest, buckets, analysis, diary, zone, ...rest },
  { units, dates, inFull = false },
) {
  const unit = displayUnit(gauge.unit, units);
  const { name, compensated } = GAUGE_TYPES[gauge.type];
  const { rate } = gauge;
  return {
    ...rest,
    gauge,
    latest,
    unit,
    degrees: displayUnit('C', units),
    compensated,
    caption: [zone, `${name} ${gauge.model}`, gauge.status === 'archived' && 'Archived'].filter(Boolean).join(' · '),
    figures: [
      latest && { label: 'Movement', value: unit.formatChange(latest.movement) },
      rate && {
        label: 'Rate per 30 days',
        note: `measured over ${countOf(Math.round(rate.spanDays), 'day')}`,
        value: unit.formatChange(rate.per30Days),
      },
      ...(inFull && analysis ? verdictDetails(gauge, analysis, units, dates) : []),
    ].filter(Boolean),
    verdict: analysis && {
      name: analysis.verdict === 'too-early' ? null : VERDICT_NAMES[analysis.verdict],
      sentence: verdictSentence(gauge, analysis, units, dates),
      caution: VERDICT_CAUTION,
    },
    charts: chartsOf({ gauge, buckets, analysis, diary }, { units, inFull }).map((chart) => chartView(chart, dates)),
  };
}

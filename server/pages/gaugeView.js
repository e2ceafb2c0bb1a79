import { VERDICT_CAUTION, VERDICT_NAMES, verdictDetails, verdictSentence } from '../../domain/analysis/wording.js';
import { GAUGE_TYPES } from '../../domain/gauges.js';
import { toMs } from '../../domain/time.js';
import { displayUnit } from '../../domain/units.js';
import { layOutChart } from './chart.js';
import { countOf } from './format.js';

const celsius = displayUnit('C');

function bucketPoints(buckets, pick) {
  return buckets.map((bucket) => {
    const spread = pick(bucket);
    return { x: toMs(bucket.at), y: spread?.mean, low: spread?.min, high: spread?.max };
  });
}

const valueChart = (buckets, { symbol }) =>
  layOutChart({
    title: `Readings, ${symbol}`,
    series: [
      { label: 'As read', colour: 'rawSeries', points: bucketPoints(buckets, (bucket) => bucket) },
      {
        label: 'Compensated',
        colour: 'compensatedSeries',
        points: bucketPoints(buckets, ({ compensated }) => compensated),
      },
    ],
  });

function analysisCharts(analysis, { symbol }) {
  if (!analysis) return [];
  const daily = (field) =>
    analysis.points.filter((point) => point[field] != null).map((point) => ({ x: toMs(point.at), y: point[field] }));
  const withTemperature = analysis.points.filter(({ tempC }) => tempC != null);
  return [
    analysis.verdict !== 'too-early' &&
      layOutChart({
        title: `With the fitted seasonal effect taken out, ${symbol}`,
        series: [
          { label: 'Fitted', colour: 'fittedSeries', points: daily('corrected') },
          { label: 'Trend', colour: 'temperatureSeries', points: daily('trend'), dashed: true },
        ],
      }),
    withTemperature.length > 1 &&
      layOutChart({
        title: `Value (${symbol}) against temperature (${celsius.symbol})`,
        overTime: false,
        series: [
          {
            label: 'One dot a day',
            colour: 'rawSeries',
            scatter: true,
            points: withTemperature.map(({ tempC, value }) => ({ x: tempC, y: value })),
          },
        ],
      }),
  ];
}

/** Adds words and charts to a gauge of services/links/view.js. `inFull` is for the gauge's own page. */
export function gaugeView({ gauge, latest, buckets, analysis, zone, ...rest }, { inFull = false } = {}) {
  const unit = displayUnit(gauge.unit);
  const { name, compensated } = GAUGE_TYPES[gauge.type];
  const { rate } = gauge;
  return {
    ...rest,
    gauge,
    latest,
    unit,
    celsius,
    compensated,
    caption: [zone, `${name} ${gauge.model}`, gauge.status === 'archived' && 'Archived'].filter(Boolean).join(' · '),
    facts: [
      latest && { label: 'Movement', value: unit.formatChange(latest.movement) },
      rate && {
        label: 'Rate per 30 days',
        note: `measured over ${countOf(Math.round(rate.spanDays), 'day')}`,
        value: unit.formatChange(rate.per30Days),
      },
      ...(inFull && analysis ? verdictDetails(gauge, analysis) : []),
    ].filter(Boolean),
    verdict: analysis && {
      name: analysis.verdict === 'too-early' ? null : VERDICT_NAMES[analysis.verdict],
      sentence: verdictSentence(gauge, analysis),
      caution: VERDICT_CAUTION,
    },
    charts: [valueChart(buckets, unit), ...(inFull ? analysisCharts(analysis, unit) : [])].filter(Boolean),
  };
}

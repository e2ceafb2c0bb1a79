import { z } from 'zod';
import { DEFAULT_SERIES } from '../../domain/chart/charts.js';
import { number } from '../../domain/schemas/fields.js';
import { DAY } from '../../domain/time.js';
import { endOfDay, startOfDay } from './days.js';

export const RANGES = [
  { value: 'week', label: 'Week', days: 7 },
  { value: 'month', label: 'Month', days: 31 },
  { value: 'year', label: 'Year', days: 366 },
  { value: 'all', label: 'All' },
  { value: 'dates', label: 'Dates' },
];

export const DEFAULT_CHART_SETTINGS = {
  ...DEFAULT_SERIES,
  range: 'all',
  from: null,
  to: null,
  yAxis: 'auto',
  min: null,
  max: null,
};

/**
 * Settings that were stored before movement was a series. Merely choosing a range stored them, so they take the new
 * default unless the series or the axis were chosen too.
 */
export function upgradeChartSettings(stored) {
  if ('movement' in stored) return stored;
  const wasDefault = stored.raw && stored.compensated && stored.yAxis === 'auto';
  return { ...stored, movement: wasDefault, ...(wasDefault && { raw: false, compensated: false }) };
}

const fixedAxis = z
  .object({ min: number, max: number })
  .refine(({ min, max }) => min < max, { path: ['max'], error: 'Must be above the minimum' });

export const chartSettingsSchema = z.looseObject({}).check(({ value: settings, issues }) => {
  const refuse = (name, message) => issues.push({ code: 'custom', input: settings, path: [name], message });
  const { movement, raw, compensated, tempC, humidityPct, range, from, to, yAxis } = settings;
  if (!movement && !raw && !compensated && !tempC && !humidityPct) refuse('series', 'Choose at least one series.');
  if (range === 'dates' && from && to && from > to) refuse('to', 'Is before the first day');
  if (yAxis === 'fixed')
    fixedAxis.safeParse(settings).error?.issues.forEach(({ path, message }) => refuse(path[0], message));
});

/** A range as a chart's period. It starts at a midnight, so that it is the same all day and can be cached. */
export function periodOf({ range, from, to }, now) {
  if (range === 'dates') return { from: from ?? undefined, ...(to ? { to: endOfDay(to) } : { reaches: now }) };
  const { days } = RANGES.find(({ value }) => value === range);
  return days ? { from: startOfDay(now - days * DAY), reaches: now } : {};
}

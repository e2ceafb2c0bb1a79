import { z } from 'zod';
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
  compensation: true,
  raw: true,
  compensated: true,
  tempC: false,
  humidityPct: false,
  hiddenExtras: [],
  range: 'all',
  from: null,
  to: null,
  yAxis: 'auto',
  min: null,
  max: null,
};

const fixedAxis = z
  .object({ min: number, max: number })
  .refine(({ min, max }) => min < max, { path: ['max'], error: 'Must be above the minimum' });

export const chartSettingsSchema = z.looseObject({}).check(({ value: settings, issues }) => {
  const refuse = (name, message) => issues.push({ code: 'custom', input: settings, path: [name], message });
  const { raw, compensated, tempC, humidityPct, range, from, to, yAxis } = settings;
  if (!raw && !compensated && !tempC && !humidityPct) refuse('series', 'Choose at least one series.');
  if (range === 'dates' && from && to && from > to) refuse('to', 'Is before the first day');
  if (yAxis === 'fixed')
    fixedAxis.safeParse(settings).error?.issues.forEach(({ path, message }) => refuse(path[0], message));
});

/** The `from` and `to` of a range. It starts at a midnight, so that it is the same all day and can be cached. */
export function periodOf({ range, from, to }, now) {
  if (range === 'dates') return { from: from ?? undefined, to: to ? endOfDay(to) : undefined };
  const { days } = RANGES.find(({ value }) => value === range);
  return days ? { from: startOfDay(now - days * DAY) } : {};
}

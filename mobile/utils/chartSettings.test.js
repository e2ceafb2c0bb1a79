import { periodOf, upgradeChartSettings } from './chartSettings.js';

test('a range of dates includes its last day', () => {
  const { to } = periodOf({ range: 'dates', from: null, to: new Date(2026, 2, 29).toISOString() });
  expect(Date.parse(to)).toBe(new Date(2026, 2, 30).getTime() - 1);
});

test('stored settings without movement gain it, unless their series or axis were chosen', () => {
  const stored = { raw: true, compensated: true, range: 'year', yAxis: 'auto' };
  expect(upgradeChartSettings(stored)).toMatchObject({ movement: true, raw: false, range: 'year' });
  expect(upgradeChartSettings({ ...stored, yAxis: 'fixed' })).toMatchObject({ movement: false, raw: true });
  expect(upgradeChartSettings({ ...stored, raw: false })).toMatchObject({ movement: false, compensated: true });
});

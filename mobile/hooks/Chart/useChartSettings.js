import { useMemo, useState } from 'react';
import { DEFAULT_CHART_SETTINGS, periodOf, upgradeChartSettings } from '../../utils/chartSettings.js';
import { usePreference } from '../Settings/usePreference.js';

/** `[settings, setSettings]` of one gauge's chart, remembered on this device. */
export function useChartSettings(gaugeId) {
  const [stored, setSettings] = usePreference(`chart:${gaugeId}`, DEFAULT_CHART_SETTINGS);
  return [useMemo(() => upgradeChartSettings(stored), [stored]), setSettings];
}

/** The period that a chart shows: that of its settings, or a `zoom`, which lasts until another range is chosen. */
export function useChartPeriod({ range, from, to }) {
  const [openedAt] = useState(Date.now);
  const chosen = useMemo(() => periodOf({ range, from, to }, openedAt), [range, from, to, openedAt]);
  const [zoomed, setZoomed] = useState(null);
  const zoom = zoomed?.within === chosen ? zoomed.period : null;
  return { period: zoom ?? chosen, zoom, setZoom: (period) => setZoomed({ within: chosen, period }) };
}

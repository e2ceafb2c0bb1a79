import { DEFAULT_CHART_SETTINGS } from '../../utils/chartSettings.js';
import { usePreference } from '../Settings/usePreference.js';

/** `[settings, setSettings]` of one gauge's chart, remembered on this device. */
export const useChartSettings = (gaugeId) => usePreference(`chart:${gaugeId}`, DEFAULT_CHART_SETTINGS);

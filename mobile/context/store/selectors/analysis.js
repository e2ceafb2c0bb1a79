import { analyse } from '../../../../domain/analysis/analyse.js';
import { counts } from './details.js';
import { selectGauge } from './gauges.js';
import { createMemo } from './memo.js';
import { selectReadings } from './readings.js';

const remember = createMemo();

/** The verdict on these readings of `selectReadings`. A fit is slow, so every screen that shows it shares one. */
export const analysisOf = (gauge, readings) => remember(readings, [], () => analyse(gauge, readings.filter(counts)));

/** The verdict on a gauge's typed readings, unsent ones included. They must be loaded. */
export const selectAnalysis = (state, gaugeId) =>
  analysisOf(selectGauge(state, gaugeId), selectReadings(state, gaugeId));

import { hasVerdict } from '../../domain/analysis/limits.js';
import { selectAnalysis } from '../context/store/selectors/analysis.js';
import { cacheSlot } from './cache.js';
import { loadGauges } from './details.js';

// The phone does not hold all of a sensor's or an import's readings, so their verdict is fetched, and kept for offline use.

export const analysisPath = (gaugeId) => `/gauges/${gaugeId}/analysis`;

/** As many of its days as a chart can show. */
export const ANALYSIS_PARAMS = { points: 300 };

const slotOf = (account, gaugeId) => cacheSlot(account, analysisPath(gaugeId), JSON.stringify(ANALYSIS_PARAMS));

export async function keepAnalysis(account, gauge) {
  if (!hasVerdict(gauge)) return;
  const analysis = await account.client().call('GET', analysisPath(gauge.id), undefined, { params: ANALYSIS_PARAMS });
  await slotOf(account, gauge.id).write(analysis);
}

/** A gauge's verdict as far as the phone knows it without a call, or null. */
export async function analysisAtHand(account, gauge) {
  if (gauge.denseCount > 0) return slotOf(account, gauge.id).read();
  await loadGauges(account, [gauge.id]);
  return selectAnalysis(account.getState(), gauge.id);
}

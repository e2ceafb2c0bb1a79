import { placeAlerts } from '../../context/store/selectors/alerts.js';
import { syncRound } from './round.js';

/** Syncs once, and returns the new alerts unless a screen is there to announce them. */
export async function syncHeadless(engine) {
  await engine.start();
  const arrived = [];
  const stopCollecting = engine.hasAlertHandlers() ? null : engine.onNewAlerts((alerts) => arrived.push(...alerts));
  try {
    if (engine.account?.token) await syncRound(engine.account);
  } catch (error) {
    // An alert is announced only once, so a photo that failed afterwards must not cost it.
    if (arrived.length === 0) throw error;
  } finally {
    stopCollecting?.();
  }
  const state = engine.store.getState();
  return { alerts: placeAlerts(state, arrived), preferences: state.preferences };
}

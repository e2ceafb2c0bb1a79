import { useEffect, useEffectEvent } from 'react';
import { useEngine } from '../Sync/useEngine.js';

/** Calls `handler(alerts)` with the open alerts that a sync has just brought, but not with a site's history. */
export function useNewAlerts(handler) {
  const engine = useEngine();
  const onAlerts = useEffectEvent(handler);
  useEffect(() => engine.onNewAlerts((alerts) => onAlerts(alerts)), [engine]);
}

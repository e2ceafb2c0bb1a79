import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { selectRecord } from '../../context/store/selectors/records.js';
import { useOpenAccount } from '../Sync/useEngine.js';
import { useReconnections } from '../Sync/useServer.js';
import { useTask } from '../ui/useTask.js';

const UNKNOWN = { tempC: null, humidityPct: null, origin: null };

// The form is usable meanwhile, and the server fills the blanks after the sync in any case.
const TIMEOUT = 10_000;

/** Temperature and humidity at a gauge, at `time` or now, to fill the reading form. */
export function useConditions(gaugeId, time, { enabled = true } = {}) {
  const account = useOpenAccount();
  const canAsk = useSelector((state) => state.sync.connected && !selectRecord(state, 'gauge', gaugeId)?.isNew);
  const load = useCallback(
    async () =>
      account.client().call('GET', `/gauges/${gaugeId}/conditions`, undefined, { params: { time }, timeout: TIMEOUT }),
    [account, gaugeId, time],
  );
  const { data, error, running } = useTask(enabled && canAsk ? load : null, useReconnections());

  if (data && (data.tempC !== null || data.humidityPct !== null)) return { ...data, status: 'ready' };
  if (running) return { ...UNKNOWN, status: 'loading' };
  return {
    ...UNKNOWN,
    status: !canAsk || ['offline', 'expired'].includes(error?.code) ? 'offline' : 'unavailable',
  };
}

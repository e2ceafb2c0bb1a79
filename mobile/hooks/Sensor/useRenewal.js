import { useCallback, useState } from 'react';
import { useServer } from '../Sync/useServer.js';
import { useTask } from '../ui/useTask.js';

/** No reply, a proxy's error, or a network that left the server in doubt, says nothing of whether the year was bought. */
const isDecided = ({ code, status, details }) => (code === 'sensor_network' ? !details?.undecided : status < 500);

/**
 * `outcome` is null until a try goes wrong. Then it is `failed` with the server's `message`, `unknown`,
 * or `renewed` once the date has moved after all. With `isDue`, the network is asked whether it was renewed there.
 */
export function useRenewal(sensor, isDue) {
  const { call } = useServer();
  const path = `/sensors/${sensor.id}`;
  const [trouble, setTrouble] = useState(null);
  const askNetwork = useCallback(() => call('POST', `${path}/subscription`), [call, path]);
  useTask(isDue ? askNetwork : null);
  const isSettled = trouble && sensor.subscriptionEnd !== trouble.from;

  /** Gives the new end, or null. Naming the date that it renews from makes any repeat of the request harmless. */
  async function renewFrom(from) {
    const send = () => call('POST', `${path}/renew`, { from });
    try {
      const reply = await send().catch((error) => (isDecided(error) ? Promise.reject(error) : send()));
      setTrouble(null);
      return reply.sensor.subscriptionEnd;
    } catch (error) {
      setTrouble({
        from,
        outcome: isDecided(error) ? 'failed' : 'unknown',
        message: error.status ? error.message : null,
      });
      return null;
    }
  }

  return {
    outcome: isSettled ? 'renewed' : (trouble?.outcome ?? null),
    message: trouble?.message,
    renew: () => renewFrom(sensor.subscriptionEnd),
    tryAgain: () => renewFrom(trouble.from),
  };
}

import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { appEngine } from './appEngine.js';
import { EngineContext } from './EngineContext.js';

// A server on the local network needs no internet, so only the lack of any network counts as offline.
const hasNetwork = ({ isConnected }) => isConnected !== false;

function followDevice(engine) {
  const device = { connected: true, foreground: AppState.currentState !== 'background' };
  function update(patch) {
    Object.assign(device, patch);
    engine.goLive(device);
  }
  update({});
  getNetworkStateAsync().then((network) => hasNetwork(network) || update({ connected: false }), console.warn);
  const subscriptions = [
    addNetworkStateListener((network) => update({ connected: hasNetwork(network) })),
    AppState.addEventListener('change', (state) => state === 'inactive' || update({ foreground: state === 'active' })),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Opens the app's storage and keeps it in sync. A test may pass its own `engine`, already started. */
export function StoreProvider({ engine = appEngine, fallback = null, renderError, children }) {
  const isOwn = engine === appEngine;
  const [{ ready, error }, setStatus] = useState({ ready: !isOwn, error: null });

  useEffect(() => {
    if (ready || error) return;
    engine.start().then(
      () => setStatus({ ready: true, error: null }),
      (cause) => setStatus({ ready: false, error: cause }),
    );
  }, [engine, ready, error]);

  useEffect(() => (ready && isOwn ? followDevice(engine) : undefined), [engine, ready, isOwn]);

  if (error) return renderError(error, () => setStatus({ ready: false, error: null }));
  if (!ready) return fallback;
  return (
    <EngineContext.Provider value={engine}>
      <Provider store={engine.store} stabilityCheck="never">
        {children}
      </Provider>
    </EngineContext.Provider>
  );
}

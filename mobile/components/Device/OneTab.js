import { useDisplaced } from '../../hooks/Device/useWebApp.js';
import { EmptyState } from '../ui/index.js';

/** On a plain http:// address, only the newest tab shows the app. */
export function OneTab({ children }) {
  if (!useDisplaced()) return children;
  return (
    <EmptyState
      icon="copy-outline"
      title="Hairline is open in another tab"
      message="Without HTTPS, a browser cannot stop two tabs from overwriting each other’s work, so only one runs at a time."
      action={{ title: 'Use it here', onPress: () => window.location.reload() }}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useSyncSummary } from '../../hooks/Sync/useSyncStatus.js';
import { goHome } from '../../navigation/goHome.js';
import { EmptyState, Loading, Screen } from '../ui/index.js';

/** Stands in for a screen whose record is not on this device: not yet, or no longer. */
export function Missing({ noun }) {
  const navigation = useNavigation();
  const { online, synced, progress, expired } = useSyncSummary();
  if (online && !expired && (!synced || progress)) return <Loading message={`Downloading this ${noun}`} />;
  return (
    <Screen>
      <EmptyState
        icon="help-circle-outline"
        title={`This ${noun} is not here`}
        message={synced ? 'It was deleted, or is no longer shared with you.' : 'Connect to download it.'}
        action={{ title: 'Go to my sites', onPress: () => goHome(navigation) }}
      />
    </Screen>
  );
}

import { useNavigation, useRoute } from '@react-navigation/native';
import { useStrandedDrafts } from '../../hooks/Form/useStrandedDrafts.js';
import { useSyncSummary } from '../../hooks/Sync/useSyncStatus.js';
import { goHome } from '../../navigation/goHome.js';
import { EmptyState, Loading, Screen } from '../ui/index.js';
import { StrandedDraft } from './StrandedDraft.js';

/** Stands in for a screen whose record is not on this device: not yet, or no longer. What was typed for it is shown. */
export function Missing({ noun }) {
  const navigation = useNavigation();
  const { online, synced, progress, expired } = useSyncSummary();
  const stranded = useStrandedDrafts();
  const ids = Object.values(useRoute().params ?? {});
  const drafts = stranded.drafts?.filter(({ key }) => key.split(':').some((id) => ids.includes(id)));
  if (online && !expired && (!synced || progress)) return <Loading message={`Downloading this ${noun}`} />;
  return (
    <Screen>
      {drafts?.map((draft) => (
        <StrandedDraft key={draft.key} draft={draft} stranded={stranded} />
      ))}
      <EmptyState
        icon="help-circle-outline"
        title={`This ${noun} is not here`}
        message={
          synced ? 'It was deleted, or its site is closed or no longer shared with you.' : 'Connect to download it.'
        }
        action={{ title: 'Go to my sites', onPress: () => goHome(navigation) }}
      />
    </Screen>
  );
}

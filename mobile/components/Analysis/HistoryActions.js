import { useNavigation } from '@react-navigation/native';
import { hasVerdict } from '../../../domain/analysis/limits.js';
import { useActor } from '../../hooks/Sharing/useActor.js';
import { ListItem } from '../ui/index.js';

export function HistoryActions({ gauge }) {
  const navigation = useNavigation();
  const { mayManage } = useActor(gauge.siteId);
  if (!mayManage) return null;
  const open = (screen) => () => navigation.navigate(screen, { gaugeId: gauge.id });
  return (
    <>
      <ListItem
        icon="cloud-upload-outline"
        title="Import history"
        subtitle="From a spreadsheet or a logger"
        onPress={open('Import')}
      />
      {hasVerdict(gauge) && gauge.latest && gauge.status === 'active' ? (
        <ListItem
          icon="swap-horizontal-outline"
          title="Replace gauge"
          subtitle="Broken or re-zeroed: carry on with no jump"
          onPress={open('ReplaceGauge')}
        />
      ) : null}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useApproval } from '../../hooks/Sharing/useApproval.js';
import { plural } from '../../utils/format.js';
import { Banner } from '../ui/index.js';

export function ApprovalBanner({ gauge }) {
  const navigation = useNavigation();
  const { mayDecide } = useApproval(gauge);
  return (
    <Banner
      tone="warning"
      icon="hourglass-outline"
      title="Approval queue"
      message={`${plural(gauge.pendingCount, 'guest reading waits', 'guest readings wait')} for ${mayDecide ? 'you' : 'the owner or an engineer'}.`}
      action={{ title: 'Review', onPress: () => navigation.navigate('Approval', { gaugeId: gauge.id }) }}
    />
  );
}

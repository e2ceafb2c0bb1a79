import { useApproval } from '../../hooks/Sharing/useApproval.js';
import { useToast } from '../../hooks/Modal/useFeedback.js';
import { Button, Inline } from '../ui/index.js';

/** For the owner, on a guest's reading. A decision can be changed later from the reading's page. */
export function ApprovalButtons({ gauge, reading }) {
  const { mayDecide, decide } = useApproval(gauge);
  const toast = useToast();
  if (!mayDecide || reading.source !== 'guest') return null;
  const deciding = (approval) => () => decide(reading, approval).then(() => toast(`Reading ${approval}`));
  return (
    <Inline gap="md">
      {reading.approval !== 'rejected' && (
        <Button grow variant="secondary" icon="close" title="Reject" onPress={deciding('rejected')} />
      )}
      {reading.approval !== 'approved' && (
        <Button grow icon="checkmark" title="Approve" onPress={deciding('approved')} />
      )}
    </Inline>
  );
}

import { useState } from 'react';
import { useToast } from '../../hooks/Modal/useFeedback.js';
import { useApproval } from '../../hooks/Sharing/useApproval.js';
import { useAction } from '../../hooks/ui/useAction.js';
import { SwitchField } from '../Form/index.js';
import { Button, Inline } from '../ui/index.js';

/** For whoever manages the site, on a guest's reading. A decision can also be changed later from the reading's page. */
export function ApprovalButtons({ gauge, reading }) {
  const { mayDecide, decide } = useApproval(gauge);
  const toast = useToast();
  const approved = reading.approval === 'approved';
  // Until the reading is approved, the choice waits here and is saved with the approval.
  const [willShare, setWillShare] = useState(false);
  const shared = approved ? Boolean(reading.commentShared) : willShare;
  const [toggleShared] = useAction(() =>
    approved ? decide(reading, { commentShared: !shared }) : setWillShare(!shared),
  );
  if (!mayDecide || reading.source !== 'guest') return null;

  const deciding = (approval) => async () => {
    const sharing = approval === 'approved' && shared !== Boolean(reading.commentShared) && { commentShared: shared };
    await decide(reading, { approval, ...sharing });
    const undo = () => decide(reading, { approval: reading.approval });
    toast(`Reading ${approval}`, { action: { title: 'Undo', onPress: undo } });
  };
  return (
    <>
      {reading.comment ? (
        <SwitchField
          label="Show the comment to clients"
          hint="On share links and in reports. The team always sees it."
          value={shared}
          onChange={toggleShared}
        />
      ) : null}
      <Inline gap="md">
        {reading.approval !== 'rejected' && (
          <Button grow variant="secondary" icon="close" title="Reject" onPress={deciding('rejected')} />
        )}
        {!approved && <Button grow icon="checkmark" title="Approve" onPress={deciding('approved')} />}
      </Inline>
    </>
  );
}

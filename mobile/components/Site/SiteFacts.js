import { useAssignees } from '../../hooks/Site/useAssignees.js';
import { useSchedule } from '../../hooks/Site/useSchedule.js';
import { siteCaption } from '../../utils/siteWords.js';
import { Banner, Chip, Inline, Text } from '../ui/index.js';
import { DueChip } from './DueChip.js';

/** Whatever has been filled in about the job: whose it is, when it is due, and how to get in. */
export function SiteFacts({ site }) {
  const { nextVisit } = useSchedule(site.id);
  const assignee = useAssignees(site.id).find(({ userId }) => userId === site.assigneeId);
  const caption = siteCaption(site);
  return (
    <>
      {Boolean(caption || nextVisit || assignee) && (
        <Inline>
          {caption ? <Text variant="caption">{caption}</Text> : null}
          <DueChip nextVisit={nextVisit} />
          {assignee && <Chip icon="person-outline" label={assignee.displayName} />}
        </Inline>
      )}
      {site.accessNotes ? <Banner tone="neutral" icon="key-outline" message={site.accessNotes} /> : null}
    </>
  );
}

import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useAssignees, useSchedule } from '../../hooks/Site/useSchedule.js';
import { siteCaption } from '../../utils/siteWords.js';
import { Banner, Chip, Inline, Text, Touchable } from '../ui/index.js';
import { DueChip } from './SiteChips.js';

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
      {site.accessNotes ? <AccessNotes notes={site.accessNotes} /> : null}
    </>
  );
}

/** Long notes must not push the gauges off the screen, so they open in full when pressed. */
function AccessNotes({ notes }) {
  const { notify } = useDialog();
  return (
    <Touchable onPress={() => notify({ title: 'Access notes', message: notes })}>
      <Banner tone="neutral" icon="key-outline">
        <Text variant="caption" tone="ink" numberOfLines={2}>
          {notes}
        </Text>
      </Banner>
    </Touchable>
  );
}

import { isClosed } from '../../../domain/sites.js';
import { plural } from '../../utils/format.js';
import { useDialog } from '../Modal/useFeedback.js';
import { useLinks } from '../Sharing/useLinks.js';
import { useRecords } from '../Sync/useRecords.js';
import { useSave } from '../Sync/useSave.js';
import { useServer } from '../Sync/useServer.js';

const either = (end, keep) => [
  { title: end, value: 'end', variant: 'secondary' },
  { title: keep, value: 'keep', variant: 'secondary' },
];

const aboutSensors = (count) => ({
  title: `${plural(count, 'sensor is', 'sensors are')} still linked`,
  message:
    'Unlinking frees a sensor for another site. One that stays linked goes on recording, and its alerts are still mailed, but you see them in the app only if you reopen the site.',
  options: either('Unlink sensors', 'Keep recording'),
});

const aboutLinks = (count) => ({
  title: `${plural(count, 'link is', 'links are')} still live`,
  message:
    'A view link that you keep goes on showing the record. A guest’s link takes no readings while the site is closed. A revoked link cannot be brought back.',
  options: either('Revoke links', 'Keep links'),
});

function lastQuestion({ name, openAlerts, pendingCount, mayOwn }) {
  const sentences = [
    'It leaves everyone’s lists and devices. Its record stays on the server, and it can be reopened.',
    openAlerts > 0 && `It has ${plural(openAlerts, 'open alert')}.`,
    pendingCount > 0 && `It has ${plural(pendingCount, 'reading')} to approve.`,
    !mayOwn && 'Any view links keep working until an owner revokes them.',
  ];
  return { title: `Close ${name}?`, message: sentences.filter(Boolean).join(' '), confirmTitle: 'Close site' };
}

/** `close()` asks first, and resolves with whether it closed the site. Only ending sensors or links needs a connection. */
export function useClosing(site) {
  const { choose, confirm } = useDialog();
  const { save } = useSave();
  const { call } = useServer();
  const sensors = useRecords('sensor', { siteId: site.id });
  const { links, revoke } = useLinks(site.id);
  const liveLinks = links.filter(({ state }) => state === 'live');

  /** Those of `records` to end, or null to stop. */
  async function chosenToEnd(records, question) {
    const answer = records.length > 0 ? await choose(question(records.length)) : 'keep';
    return answer && (answer === 'end' ? records : []);
  }

  return {
    async close() {
      const toUnlink = await chosenToEnd(sensors, aboutSensors);
      const toRevoke = toUnlink && (await chosenToEnd(liveLinks, aboutLinks));
      if (!toRevoke || !(await confirm(lastQuestion(site)))) return false;
      for (const sensor of toUnlink) await call('DELETE', `/sensors/${sensor.id}`);
      for (const link of toRevoke) await revoke(link);
      await save('site', { status: 'closed' }, site.id);
      return true;
    },
    reopen: () => save('site', { status: 'active' }, site.id),
    isReopening: site.closed && !isClosed(site),
  };
}

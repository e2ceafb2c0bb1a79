import { useNavigation } from '@react-navigation/native';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useRound } from '../../hooks/Reading/useRound.js';
import { useRecords } from '../../hooks/Sync/useRecords.js';
import { useVisitActions } from '../../hooks/Visit/useVisitActions.js';
import { useIsUnderWay, useOwnVisit, useVisits } from '../../hooks/Visit/useVisits.js';
import { formatClock, formatDate } from '../../utils/format.js';
import { Button } from '../ui/index.js';

const START_NEW = { title: 'Start a new visit', value: 'new' };

/** Starts, resumes or joins a visit. A site with one gauge has no use for it. */
export function VisitButton({ site }) {
  const navigation = useNavigation();
  const { choose } = useDialog();
  const { start, join, finish } = useVisitActions(site.id);
  const members = useRecords('member', { siteId: site.id });
  const isUnderWay = useIsUnderWay();
  const { part: own } = useOwnVisit(site.id);
  const current = useVisits(site.id).find(({ parts }) => parts.some(isUnderWay));
  const { stops } = useRound(site.id);
  const open = () => navigation.navigate('Visit', { siteId: site.id });
  if (own && isUnderWay(own)) return <Button grow icon="walk" title="Resume visit" onPress={open} />;
  if (stops.length < 2) return null;

  const askOfOwn = () =>
    choose({
      title: `Your visit of ${formatDate(own.startedAt)} was not finished`,
      message: 'Its readings are kept either way.',
      options: [START_NEW, { title: 'Carry on with it', value: 'same', variant: 'secondary' }],
    });
  const starter = members.find(({ userId }) => userId === current?.authorIds[0])?.displayName ?? 'A colleague';
  const askOfCurrent = () =>
    choose({
      title: `${starter} began a visit at ${formatClock(current.startedAt)}`,
      message: 'Join it to read the gauges that are left. Starting a new one ends it.',
      options: [
        { title: 'Join it', value: 'same' },
        { ...START_NEW, variant: 'secondary' },
      ],
    });

  async function begin() {
    const ofOwn = own && !current ? await askOfOwn() : 'new';
    if (ofOwn === 'same') return open();
    const ofCurrent = current ? await askOfCurrent() : 'new';
    if (!ofOwn || !ofCurrent) return;
    if (own) await finish(own);
    await (ofCurrent === 'same' ? join(current) : start(current?.parts.filter(isUnderWay)));
    open();
  }
  return <Button grow icon="walk" title={current ? 'Join visit' : 'Start a visit'} onPress={begin} />;
}

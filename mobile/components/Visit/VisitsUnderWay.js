import { useNavigation } from '@react-navigation/native';
import { useActor } from '../../hooks/Sharing/useActor.js';
import { useRecord, useRecords } from '../../hooks/Sync/useRecords.js';
import { useIsUnderWay } from '../../hooks/Visit/useVisits.js';
import { formatClock } from '../../utils/format.js';
import { Banner } from '../ui/index.js';

/** The way back into the user's visit from the first screen, as after a restart. */
export function VisitsUnderWay() {
  const own = useRecords('visit', { authorId: useActor().userId });
  return own.filter(useIsUnderWay()).map((part) => <Resume key={part.id} part={part} />);
}

function Resume({ part: { siteId, startedAt } }) {
  const navigation = useNavigation();
  const site = useRecord('site', siteId);
  return (
    <Banner
      icon="walk"
      title={`You are on a visit to ${site?.name}`}
      message={`Since ${formatClock(startedAt)}`}
      action={{ title: 'Resume visit', onPress: () => navigation.navigate('Visit', { siteId }) }}
    />
  );
}

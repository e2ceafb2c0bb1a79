import { useNavigation } from '@react-navigation/native';
import { ReadingFigures } from '../Reading/ReadingFigures.js';
import { SummaryCard } from '../ui/index.js';
import { AttentionChips } from './AttentionChips.js';
import { SiteRow } from './SiteRow.js';

export const routeToFound = ({ entity, id }) =>
  entity === 'site' ? ['Site', { siteId: id }] : ['Gauge', { gaugeId: id }];

/** A site, or a gauge of `useGaugeFinder`. */
export function FoundRow({ found }) {
  const navigation = useNavigation();
  if (found.entity === 'site') return <SiteRow site={found} />;
  return (
    <SummaryCard
      title={found.label}
      caption={found.siteName}
      figures={found.latest && <ReadingFigures gauge={found} reading={found.latest} />}
      onPress={() => navigation.navigate(...routeToFound(found))}
    >
      <AttentionChips record={found} />
    </SummaryCard>
  );
}

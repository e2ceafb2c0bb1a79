import { useNavigation } from '@react-navigation/native';
import { useGauge } from '../../hooks/Gauge/useGauges.js';
import { ReadingFigures } from '../Reading/ReadingFigures.js';
import { SummaryCard } from '../ui/index.js';
import { AttentionChips } from './SiteChips.js';
import { SiteRow } from './SiteRow.js';

export const routeToFound = ({ entity, id }) =>
  entity === 'site' ? ['Site', { siteId: id }] : ['Gauge', { gaugeId: id }];

/** A site, or a gauge of `useGaugeFinder`. */
export const FoundRow = ({ found }) =>
  found.entity === 'site' ? <SiteRow site={found} /> : <FoundGauge found={found} />;

function FoundGauge({ found }) {
  const navigation = useNavigation();
  const gauge = useGauge(found.id);
  if (!gauge) return null;
  return (
    <SummaryCard
      title={gauge.label}
      caption={found.siteName}
      figures={gauge.latest && <ReadingFigures gauge={gauge} reading={gauge.latest} />}
      onPress={() => navigation.navigate(...routeToFound(found))}
    >
      <AttentionChips record={gauge} />
    </SummaryCard>
  );
}

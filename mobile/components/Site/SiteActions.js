import { useNavigation } from '@react-navigation/native';
import { readingRoute, useRound } from '../../hooks/Reading/useRound.js';
import { Button, Inline } from '../ui/index.js';

/** A site's main buttons. Its children stand between them. */
export function SiteActions({ site, children }) {
  const navigation = useNavigation();
  const { stops } = useRound(site.id);
  return (
    <Inline gap="md">
      {site.mayManage && (
        <Button
          grow
          icon="add"
          title="Add gauge"
          variant={stops.length > 1 ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('GaugeForm', { siteId: site.id })}
        />
      )}
      {children}
      {stops.length > 1 && (
        <Button grow icon="walk" title="Start a round" onPress={() => navigation.navigate(...readingRoute(stops[0]))} />
      )}
    </Inline>
  );
}

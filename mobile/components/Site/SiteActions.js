import { useNavigation } from '@react-navigation/native';
import { useRound } from '../../hooks/Reading/useRound.js';
import { Button, Inline } from '../ui/index.js';
import { VisitButton } from '../Visit/VisitButton.js';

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
      <VisitButton site={site} />
    </Inline>
  );
}

import { useNavigation } from '@react-navigation/native';
import { ListItem } from '../ui/index.js';

export function ExportAction({ site, gauge }) {
  const navigation = useNavigation();
  return (
    <ListItem
      icon="share-outline"
      title="Export"
      subtitle="Excel, CSV, or ZIP with photos"
      onPress={() => navigation.navigate('Export', { siteId: site.id, ...(gauge && { gaugeId: gauge.id }) })}
    />
  );
}

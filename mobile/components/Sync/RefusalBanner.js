import { useNavigation } from '@react-navigation/native';
import { Banner } from '../ui/index.js';

export function RefusalBanner({ record }) {
  const navigation = useNavigation();
  if (!record?.refusal) return null;
  const action = { title: 'Resolve', onPress: () => navigation.popTo('Tabs', { screen: 'Sync' }) };
  return <Banner tone="danger" title="The server refused this" message={record.refusal.message} action={action} />;
}

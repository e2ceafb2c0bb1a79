import { useNavigation } from '@react-navigation/native';
import { usePush } from '../../hooks/Alerts/usePush.js';

/** Raises notifications for new alerts, and opens the inbox when one is tapped. */
export function AlertNotifier() {
  const navigation = useNavigation();
  usePush(() => navigation.navigate('Tabs', { screen: 'Alerts' }, { pop: true }));
  return null;
}

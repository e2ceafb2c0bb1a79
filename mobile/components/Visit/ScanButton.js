import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../ui/index.js';

export function ScanButton() {
  const navigation = useNavigation();
  return <IconButton icon="qr-code-outline" label="Scan a label" onPress={() => navigation.navigate('Scan')} />;
}

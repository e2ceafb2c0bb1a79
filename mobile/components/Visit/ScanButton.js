import { useNavigation } from '@react-navigation/native';
import { useMayHaveLabels } from '../../hooks/Visit/useLabelScan.js';
import { IconButton } from '../ui/index.js';

export function ScanButton() {
  const navigation = useNavigation();
  if (!useMayHaveLabels()) return null;
  return <IconButton icon="qr-code-outline" label="Scan a label" onPress={() => navigation.navigate('Scan')} />;
}

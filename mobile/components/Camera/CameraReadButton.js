import { useNavigation } from '@react-navigation/native';
import { Button } from '../ui/index.js';

export function CameraReadButton({ gaugeId }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('CameraRead', { gaugeId });
  return <Button title="Camera read" icon="scan-outline" variant="secondary" grow onPress={open} />;
}

import { useNavigation } from '@react-navigation/native';
import { supportsCameraRead } from '../../../domain/gauges.js';
import { Button } from '../ui/index.js';

export function CameraReadButton({ gauge, from }) {
  const navigation = useNavigation();
  if (!supportsCameraRead(gauge)) return null;
  const open = () => navigation.navigate('CameraRead', { gaugeId: gauge.id, ...(from && { from }) });
  return <Button title="Camera read" icon="scan-outline" variant="secondary" grow onPress={open} />;
}

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { CameraReadButton } from '../Camera/CameraReadButton.js';
import { Button, Inline } from '../ui/index.js';

export const GaugeActions = memo(function GaugeActions({ gaugeId, withCamera }) {
  const navigation = useNavigation();
  return (
    <Inline gap="md">
      {withCamera && <CameraReadButton gaugeId={gaugeId} />}
      <Button grow icon="add" title="Add reading" onPress={() => navigation.navigate('ReadingForm', { gaugeId })} />
    </Inline>
  );
});

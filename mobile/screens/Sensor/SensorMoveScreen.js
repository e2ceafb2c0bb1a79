import { useNavigation } from '@react-navigation/native';
import { FormScreen } from '../../components/Form/index.js';
import { MoveTimes } from '../../components/Sensor/MoveTimes.js';
import { SensorGate } from '../../components/Sync/Gates.js';
import { Button, EmptyState, Loading } from '../../components/ui/index.js';
import { useToast } from '../../hooks/Modal/useFeedback.js';
import { useLastMove, useMoveCorrection } from '../../hooks/Sensor/useSensorMove.js';

export function SensorMoveScreen({ route }) {
  return <SensorGate sensorId={route.params.sensorId}>{(found) => <LastMove {...found} />}</SensorGate>;
}

function LastMove({ sensor, channels }) {
  const { data: moves, error } = useLastMove(sensor, channels);
  if (moves?.length > 0) return <CorrectionForm moves={moves} />;
  if (!moves && !error) return <Loading />;
  return <EmptyState icon="swap-horizontal" title="No move to show" message={error?.message} />;
}

function CorrectionForm({ moves }) {
  const navigation = useNavigation();
  const toast = useToast();
  function onDone(message) {
    toast(message);
    navigation.goBack();
  }
  const form = useMoveCorrection({ moves, onDone });
  return (
    <FormScreen form={form}>
      <MoveTimes form={form} />
      <Button
        variant="secondary"
        icon="arrow-undo-outline"
        title="Take back the move"
        onPress={() => form.submit('undo')}
      />
    </FormScreen>
  );
}

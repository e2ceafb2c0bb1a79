import { supportsCameraRead } from '../../../domain/gauges.js';
import { FrameReview } from '../../components/Camera/FrameReview.js';
import { NoCamera } from '../../components/Camera/NoCamera.js';
import { Viewfinder } from '../../components/Camera/Viewfinder.js';
import { GaugeGate } from '../../components/Gauge/GaugeGate.js';
import { useCameraRead } from '../../hooks/Camera/useCameraRead.js';

export function CameraReadScreen({ navigation, route }) {
  const { gaugeId } = route.params;
  const openForm = (prefill) => navigation.popTo('ReadingForm', { gaugeId, prefill });
  return <GaugeGate gaugeId={gaugeId}>{(gauge) => <CameraRead gauge={gauge} openForm={openForm} />}</GaugeGate>;
}

function CameraRead({ gauge, openForm }) {
  const { attempt, read, discard } = useCameraRead(gauge);

  if (!supportsCameraRead(gauge)) {
    const message = 'The camera reads G1, G1.1 and G1.2 gauges only.';
    return <NoCamera title={`The camera cannot read a ${gauge.model}`} message={message} onManual={() => openForm()} />;
  }
  if (!attempt) return <Viewfinder gauge={gauge} onCapture={read} onManual={() => openForm()} />;

  const { photo, result } = attempt;
  return (
    <FrameReview
      gauge={gauge}
      attempt={attempt}
      onRetake={discard}
      onManual={() => openForm({ photo })}
      onConfirm={() => openForm({ photo, value: result.value, source: 'camera', confidence: result.confidence })}
    />
  );
}

import { supportsCameraRead } from '../../../domain/gauges.js';
import { CameraGate, NoCamera } from '../../components/Camera/CameraGate.js';
import { FrameReview } from '../../components/Camera/FrameReview.js';
import { LiveCamera } from '../../components/Camera/LiveCamera.js';
import { GaugeGate } from '../../components/Sync/Gates.js';
import { useCameraRead } from '../../hooks/Camera/useCameraRead.js';

export function CameraReadScreen({ navigation, route }) {
  const { gaugeId, from } = route.params;
  const openForm = (prefill) =>
    from === 'Visit'
      ? navigation.popTo('Visit', { prefill }, { merge: true })
      : navigation.popTo('ReadingForm', { gaugeId, prefill });
  return <GaugeGate gaugeId={gaugeId}>{(gauge) => <CameraRead gauge={gauge} openForm={openForm} />}</GaugeGate>;
}

function CameraRead({ gauge, openForm }) {
  const { attempt, read, discard } = useCameraRead(gauge);

  if (!supportsCameraRead(gauge)) {
    const message = 'The camera reads G1, G1.1 and G1.2 gauges only.';
    return <NoCamera title={`The camera cannot read a ${gauge.model}`} message={message} onManual={() => openForm()} />;
  }
  if (!attempt) {
    return (
      <CameraGate name="Camera read" does="photographs the gauge to find its value" onManual={() => openForm()}>
        {(onFail) => <LiveCamera gauge={gauge} onCapture={read} onManual={() => openForm()} onFail={onFail} />}
      </CameraGate>
    );
  }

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

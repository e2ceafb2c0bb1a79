import { View } from 'react-native';
import { CameraReadButton } from '../../components/Camera/CameraReadButton.js';
import { FormScreen } from '../../components/Form/index.js';
import { GaugeGate } from '../../components/Gauge/GaugeGate.js';
import { DeleteReading } from '../../components/Reading/DeleteReading.js';
import { DetailFields } from '../../components/Reading/DetailFields.js';
import { EntryTime } from '../../components/Reading/EntryTime.js';
import { FigureField } from '../../components/Reading/FigureField.js';
import { ReadingGate } from '../../components/Reading/ReadingGate.js';
import { RoundForm } from '../../components/Reading/RoundForm.js';
import { RefusalBanner } from '../../components/Sync/RefusalBanner.js';
import { Inline, Text } from '../../components/ui/index.js';
import { useCameraPrefill } from '../../hooks/Camera/useCameraPrefill.js';
import { useFigures } from '../../hooks/Gauge/useFigures.js';
import { useToast } from '../../hooks/Modal/useFeedback.js';
import { useReadingEdit } from '../../hooks/Reading/useReadingEdit.js';
import { useReadingForm } from '../../hooks/Reading/useReadingForm.js';
import { useStop } from '../../hooks/Reading/useRound.js';
import { buzzSaved } from '../../utils/haptics.js';

export function ReadingFormScreen({ navigation, route }) {
  const { gaugeId, readingId } = route.params;
  if (!readingId)
    return <GaugeGate gaugeId={gaugeId}>{(gauge) => <AddReading key={gauge.id} gauge={gauge} />}</GaugeGate>;
  return (
    <ReadingGate gaugeId={gaugeId} readingId={readingId}>
      {(gauge, reading) => <EditReading key={reading.id} gauge={gauge} reading={reading} navigation={navigation} />}
    </ReadingGate>
  );
}

function AddReading({ gauge }) {
  const { formatRead } = useFigures(gauge);
  const stop = useStop(gauge);
  const entry = useReadingForm({
    gauges: { value: gauge },
    onSaved: (intent, { value }) => stop.leave(intent, `Saved ${formatRead(value)} on ${gauge.label}`),
  });
  const { form } = entry;
  useCameraPrefill(form);
  return (
    <RoundForm form={form} stop={stop}>
      <FigureField
        autoFocus
        label="Value"
        name="value"
        form={form}
        gauge={gauge}
        onSubmitEditing={() => form.submit()}
      />
      <EntryTime form={form} />
      <DetailFields entry={entry} gauge={gauge} />
      <Inline>
        <CameraReadButton gauge={gauge} />
      </Inline>
    </RoundForm>
  );
}

function EditReading({ gauge, reading, navigation }) {
  const { formatRead } = useFigures(gauge);
  const toast = useToast();
  function onSaved(saved) {
    if (navigation.isFocused()) navigation.goBack();
    buzzSaved();
    toast(`Saved ${formatRead(saved)} on ${gauge.label}`);
  }
  const entry = useReadingEdit({ gauge, reading, onSaved });
  const { form } = entry;
  return (
    <FormScreen form={form}>
      <RefusalBanner record={reading} />
      <Text variant="heading">{gauge.label}</Text>
      <FigureField
        label="Value"
        name="value"
        form={form}
        gauge={gauge}
        reading={reading}
        onSubmitEditing={() => form.submit()}
      />
      <DetailFields entry={entry} gauge={gauge} reading={reading} />
      <DeleteReading reading={reading} />
    </FormScreen>
  );
}

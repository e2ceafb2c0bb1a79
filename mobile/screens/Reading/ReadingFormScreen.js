import { FormScreen } from '../../components/Form/index.js';
import { GaugeGate } from '../../components/Sync/Gates.js';
import { AddReading } from '../../components/Reading/AddReading.js';
import { DeleteReading } from '../../components/Reading/DeleteReading.js';
import { DetailFields } from '../../components/Reading/DetailFields.js';
import { FigureField } from '../../components/Reading/FigureField.js';
import { ReadingGate } from '../../components/Reading/ReadingGate.js';
import { RefusalBanner } from '../../components/Sync/RefusalBanner.js';
import { Text } from '../../components/ui/index.js';
import { useReadingEdit } from '../../hooks/Reading/useReadingEdit.js';
import { useSavedNotice } from '../../hooks/Reading/useSavedNotice.js';

export function ReadingFormScreen({ navigation, route }) {
  const { gaugeId, readingId } = route.params;
  if (!readingId)
    return <GaugeGate gaugeId={gaugeId}>{(gauge) => <AddReading key={gauge.id} stop={gauge} />}</GaugeGate>;
  return (
    <ReadingGate gaugeId={gaugeId} readingId={readingId}>
      {(gauge, reading) => <EditReading key={reading.id} gauge={gauge} reading={reading} navigation={navigation} />}
    </ReadingGate>
  );
}

function EditReading({ gauge, reading, navigation }) {
  const saySaved = useSavedNotice();
  function onSaved(saved) {
    if (navigation.isFocused()) navigation.goBack();
    saySaved(gauge, saved);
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

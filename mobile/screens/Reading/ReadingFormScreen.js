import { View } from 'react-native';
import { GAUGE_TYPES } from '../../../domain/gauges.js';
import { CameraReadButton } from '../../components/Camera/CameraReadButton.js';
import { DateField, DecimalField, FormScreen, TextField } from '../../components/Form/index.js';
import { GaugeGate } from '../../components/Gauge/GaugeGate.js';
import { PhotoField } from '../../components/Photo/PhotoField.js';
import { ConditionFields } from '../../components/Reading/ConditionFields.js';
import { DeleteReading } from '../../components/Reading/DeleteReading.js';
import { EntryPreview } from '../../components/Reading/EntryPreview.js';
import { Missing } from '../../components/Sync/Missing.js';
import { RefusalBanner } from '../../components/Sync/RefusalBanner.js';
import { Button, Inline, Loading, Stack, Text } from '../../components/ui/index.js';
import { useCameraPrefill } from '../../hooks/Camera/useCameraPrefill.js';
import { useToast } from '../../hooks/Modal/useFeedback.js';
import { useReadingForm } from '../../hooks/Reading/useReadingForm.js';
import { useReading } from '../../hooks/Reading/useReadings.js';
import { useRound } from '../../hooks/Reading/useRound.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { buzzSaved } from '../../utils/haptics.js';

export function ReadingFormScreen({ navigation, route }) {
  const { gaugeId, readingId } = route.params;
  const Form = readingId ? EditReading : ReadingForm;
  return (
    <GaugeGate gaugeId={gaugeId}>
      {(gauge) => <Form key={gauge.id} gauge={gauge} readingId={readingId} navigation={navigation} />}
    </GaugeGate>
  );
}

function EditReading({ gauge, readingId, navigation }) {
  const { reading, loading } = useReading(gauge.id, readingId);
  if (!reading) return loading ? <Loading /> : <Missing noun="reading" />;
  return <ReadingForm gauge={gauge} reading={reading} navigation={navigation} />;
}

function ReadingForm({ gauge, reading, navigation }) {
  const unit = useUnits().unit(gauge.unit);
  const toast = useToast();
  const { stops, zoneOf } = useRound(gauge.siteId);
  const stop = reading ? -1 : stops.findIndex(({ id }) => id === gauge.id);
  const next = stop >= 0 && stops[stop + 1];

  function onSaved(intent, value) {
    if (intent === 'next') navigation.setParams({ gaugeId: next.id });
    else if (navigation.isFocused()) navigation.goBack();
    buzzSaved();
    toast(`Saved ${unit.format(value)} on ${gauge.label}`);
  }

  const { form, conditions, photos, setValue, removePhoto } = useReadingForm({ gauge, reading, onSaved });
  useCameraPrefill(form);

  const place = [
    zoneOf(gauge),
    stop >= 0 && stops.length > 1 && `gauge ${stop + 1} of ${stops.length}`,
    next && `next: ${next.label}`,
  ]
    .filter(Boolean)
    .join(' · ');
  const onward = next && (
    <Button
      variant="secondary"
      icon="play-skip-forward-outline"
      title="Save and next gauge"
      onPress={() => void form.submit('next')}
    />
  );
  return (
    <FormScreen form={form} footer={onward}>
      <RefusalBanner record={reading} />
      <Stack gap="sm">
        <View>
          <Text variant="heading">{gauge.label}</Text>
          {place ? <Text variant="caption">{place}</Text> : null}
        </View>
        <DecimalField
          large
          label="Value"
          unit={unit}
          signed={GAUGE_TYPES[gauge.type].min < 0}
          autoFocus={!reading}
          onSubmitEditing={() => form.submit()}
          {...form.field('value')}
          onChange={setValue}
        />
        <EntryPreview gauge={gauge} values={form.values} />
      </Stack>
      <ConditionFields form={form} gauge={gauge} reading={reading} conditions={conditions} />
      <PhotoField photos={photos} onAdd={form.draft.addPhoto} onRemove={removePhoto} error={form.errors.photos} />
      <TextField
        label="Comment"
        multiline
        placeholder="What has changed around the crack?"
        {...form.field('comment')}
      />
      <DateField label="Taken at" withTime emptyText={reading ? undefined : 'Now'} {...form.field('takenAt')} />
      {reading ? (
        <DeleteReading reading={reading} />
      ) : (
        <Inline>
          <CameraReadButton gauge={gauge} />
        </Inline>
      )}
    </FormScreen>
  );
}

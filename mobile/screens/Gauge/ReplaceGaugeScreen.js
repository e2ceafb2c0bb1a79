import { isSameCalibration } from '../../../domain/calibration.js';
import { DateField, DecimalField, FormScreen, SwitchField, TextField } from '../../components/Form/index.js';
import { CalibrationFields, useCalibrationSummary } from '../../components/Gauge/CalibrationFields.js';
import { EarlierReplacements } from '../../components/Gauge/EarlierReplacements.js';
import { Fold } from '../../components/Gauge/Fold.js';
import { GaugeGate } from '../../components/Sync/Gates.js';
import { EntryTime } from '../../components/Reading/EntryTime.js';
import { Stack, Text } from '../../components/ui/index.js';
import { useFigures } from '../../hooks/Gauge/useGauges.js';
import { useReplacementForm } from '../../hooks/Gauge/useReplacementForm.js';
import { useToast } from '../../hooks/Modal/useFeedback.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { formatDate } from '../../utils/format.js';
import { COMMENT_HINT } from '../../utils/readingEntry.js';

/** The route may propose the new instrument's `zero` and `factor`. */
export function ReplaceGaugeScreen({ navigation, route }) {
  const { gaugeId, zero, factor } = route.params;
  const calibration = factor && { zero: Number(zero), factor: Number(factor) };
  return (
    <GaugeGate gaugeId={gaugeId}>
      {(gauge) => <ReplaceGauge gauge={gauge} calibration={calibration} navigation={navigation} />}
    </GaugeGate>
  );
}

function ReplaceGauge({ gauge, calibration, navigation }) {
  const { unit } = useUnits();
  const toast = useToast();
  function onSaved() {
    toast(`${gauge.label} carries on from the new gauge`);
    navigation.popTo('Gauge', { gaugeId: gauge.id });
  }
  const { form, standIn } = useReplacementForm({ gauge, calibration, onSaved });
  const { unreadable, factor } = form.values;
  const old = useFigures(gauge);
  const fitted = useFigures({ unit: gauge.unit, factor: Number(factor) || 1 });
  const summary = useCalibrationSummary(gauge.unit, form.values);
  const last = standIn && `${old.formatRead(standIn)} on ${formatDate(standIn.takenAt)}`;
  return (
    <FormScreen form={form}>
      <Stack gap="sm">
        <Text variant="heading">{gauge.label}</Text>
        <Text tone="secondary">
          Read the old gauge once more, then the new or re-zeroed one. The step between them does not count as movement.
        </Text>
      </Stack>
      <Stack gap="xs">
        {!unreadable && (
          <DecimalField
            signed
            label="Closing reading"
            hint={last ? `On the old gauge, which read ${last}.` : 'On the old gauge.'}
            unit={old.readUnit()}
            {...form.field('closing')}
          />
        )}
        <SwitchField
          label="The old gauge cannot be read"
          hint={
            unreadable
              ? `Its last reading${last ? `, ${last},` : ''} stands in. Any movement since then is lost.`
              : undefined
          }
          {...form.field('unreadable')}
        />
      </Stack>
      <DecimalField
        signed
        label="Opening reading"
        hint="On the new gauge, as fitted."
        unit={fitted.readUnit()}
        {...form.field('opening')}
      />
      <EntryTime form={form} />
      <Fold
        title="Calibration of the new gauge"
        summary={summary}
        needed={Boolean(form.errors.zero ?? form.errors.factor) || !isSameCalibration(gauge, form.values)}
      >
        <CalibrationFields form={form} unit={gauge.unit} />
      </Fold>
      <DecimalField signed label="Temperature" hint="Optional." unit={unit('C')} {...form.field('tempC')} />
      <TextField
        label="Comment"
        multiline
        placeholder="Why was it replaced?"
        hint={COMMENT_HINT}
        {...form.field('comment')}
      />
      <DateField label="Replaced at" withTime emptyText="When typed" {...form.field('takenAt')} />
      <EarlierReplacements gauge={gauge} />
    </FormScreen>
  );
}

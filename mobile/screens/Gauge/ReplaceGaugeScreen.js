import { checkReplacement } from '../../../domain/replacement.js';
import { DateField, DecimalField, FormScreen, TextField } from '../../components/Form/index.js';
import { GaugeGate } from '../../components/Gauge/GaugeGate.js';
import { Button, Card, Inline, ListItem, Stack, Text } from '../../components/ui/index.js';
import { useDraftForm } from '../../hooks/Form/useDraftForm.js';
import { useDialog, useToast } from '../../hooks/Modal/useFeedback.js';
import { useReplacements } from '../../hooks/Gauge/useReplacements.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { formatDate } from '../../utils/format.js';

const BLANK = { closing: null, opening: null, tempC: null, comment: '', takenAt: null };

export function ReplaceGaugeScreen({ navigation, route }) {
  return (
    <GaugeGate gaugeId={route.params.gaugeId}>
      {(gauge) => <ReplaceGauge gauge={gauge} navigation={navigation} />}
    </GaugeGate>
  );
}

function ReplaceGauge({ gauge, navigation }) {
  const { unit } = useUnits();
  const toast = useToast();
  const { replace } = useReplacements(gauge);
  const form = useDraftForm(`replacement:${gauge.id}`, {
    initial: BLANK,
    check: (values) => checkReplacement(gauge, values, Date.now()),
    async onSubmit(fields, { draft }) {
      await replace(fields);
      await draft.clear();
      toast(`${gauge.label} carries on from the new gauge`);
      navigation.goBack();
    },
  });
  const value = { signed: true, unit: unit(gauge.unit) };
  return (
    <FormScreen form={form}>
      <Stack gap="sm">
        <Text variant="heading">{gauge.label}</Text>
        <Text tone="secondary">
          Read the old gauge once more, then the new or re-zeroed one. The step between them does not count as movement.
        </Text>
      </Stack>
      <Stack gap={null}>
        <DecimalField label="Closing reading" hint="On the old gauge." {...value} {...form.field('closing')} />
        {gauge.latest && form.values.closing === null && form.values.takenAt === null ? (
          <Inline>
            <Button
              variant="text"
              title={`Unreadable? Use the last, ${value.unit.format(gauge.latest.value)}`}
              onPress={() => form.set({ closing: gauge.latest.value })}
            />
          </Inline>
        ) : null}
      </Stack>
      <DecimalField label="Opening reading" hint="On the new gauge, as fitted." {...value} {...form.field('opening')} />
      <DecimalField signed label="Temperature" hint="Optional." unit={unit('C')} {...form.field('tempC')} />
      <TextField label="Comment" multiline placeholder="Why was it replaced?" {...form.field('comment')} />
      <DateField label="Replaced at" withTime emptyText="Now" {...form.field('takenAt')} />
      {gauge.replacements?.length > 0 && <EarlierReplacements gauge={gauge} />}
    </FormScreen>
  );
}

function EarlierReplacements({ gauge }) {
  const { format } = useUnits().unit(gauge.unit);
  const { confirm } = useDialog();
  const { undo } = useReplacements(gauge);
  async function askAndUndo(step) {
    const message = 'Its closing and opening readings are deleted, and any later readings count as the old gauge’s.';
    if (await confirm({ title: 'Undo this replacement?', message, confirmTitle: 'Undo', destructive: true }))
      await undo(step);
  }
  return (
    <Card title="Earlier replacements">
      {gauge.replacements.map((step) => (
        <ListItem
          key={step.openingId}
          title={formatDate(step.at)}
          subtitle={`From ${format(step.closing)} to ${format(step.opening)}`}
          right={
            <Button
              variant="dangerText"
              title="Undo"
              label={`Undo the replacement of ${formatDate(step.at)}`}
              onPress={() => askAndUndo(step)}
            />
          }
        />
      ))}
    </Card>
  );
}

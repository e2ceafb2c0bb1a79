import {
  DecimalField,
  FieldPair,
  FormScreen,
  SelectField,
  SwitchField,
  TextField,
} from '../../components/Form/index.js';
import { GaugeGate } from '../../components/Sync/Gates.js';
import { zoneOptions } from '../../components/Gauge/PlacementFields.js';
import { Banner, Text } from '../../components/ui/index.js';
import { useToast } from '../../hooks/Modal/useFeedback.js';
import { checkWith, useForm } from '../../hooks/Form/useForm.js';
import { useGauges } from '../../hooks/Gauge/useGauges.js';
import { useRecords } from '../../hooks/Sync/useRecords.js';
import { useSave } from '../../hooks/Sync/useSave.js';
import { useZones } from '../../hooks/Site/useSites.js';
import { goHome } from '../../navigation/goHome.js';
import { plural } from '../../utils/format.js';
import { copiesOf, labelsOf, nextInSeries, patternSchema } from '../../utils/gaugePattern.js';

const checkPattern = checkWith(patternSchema);

export function GaugeCopiesScreen({ navigation, route }) {
  return (
    <GaugeGate gaugeId={route.params.gaugeId}>
      {(gauge) => <GaugeCopies gauge={gauge} navigation={navigation} />}
    </GaugeGate>
  );
}

function GaugeCopies({ gauge, navigation }) {
  const { saveMany, newId } = useSave();
  const toast = useToast();
  const zones = useZones(gauge.siteId);
  const thresholds = useRecords('threshold', { gaugeId: gauge.id });
  const taken = useGauges(gauge.siteId).map(({ label }) => label);

  const form = useForm({
    initial: { ...nextInSeries(gauge.label, taken), count: 5, zoneId: gauge.zoneId ?? null, withThresholds: true },
    check(values) {
      const checked = checkPattern(values);
      const clash = checked.fields && labelsOf(checked.fields).find((label) => taken.includes(label));
      return clash ? { errors: { first: `${clash} exists` } } : checked;
    },
    async onSubmit(pattern) {
      await saveMany(copiesOf(gauge, thresholds, pattern, newId));
      toast(`${plural(pattern.count, 'gauge')} added`);
      goHome(navigation, { name: 'Site', params: { siteId: gauge.siteId } });
    },
  });

  const pattern = checkPattern(form.values).fields;
  const labels = pattern ? labelsOf(pattern) : [];
  return (
    <FormScreen form={form} saveTitle="Add gauges">
      <Text>Each new gauge has the type, model and compensation of {gauge.label}, and starts with no readings.</Text>
      <TextField label="Labels start with" {...form.field('stem')} />
      <FieldPair>
        <DecimalField label="First number" inputMode="numeric" {...form.field('first')} />
        <DecimalField label="How many" inputMode="numeric" {...form.field('count')} />
      </FieldPair>
      {zones.length > 0 && <SelectField label="Zone" options={zoneOptions(zones)} {...form.field('zoneId')} />}
      {thresholds.length > 0 && (
        <SwitchField
          label={thresholds.length > 1 ? `Copy its ${thresholds.length} thresholds` : 'Copy its threshold'}
          hint="With the same limits and recipients."
          {...form.field('withThresholds')}
        />
      )}
      {pattern && (
        <Banner
          icon="copy"
          title={plural(labels.length, 'new gauge')}
          message={labels.length > 3 ? `${labels[0]}, ${labels[1]} … ${labels.at(-1)}` : labels.join(', ')}
        />
      )}
    </FormScreen>
  );
}

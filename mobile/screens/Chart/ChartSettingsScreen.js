import { hasMovement } from '../../../domain/chart/charts.js';
import { fittedLines } from '../../../domain/chart/lines.js';
import { expansionPerDegree } from '../../../domain/compensation.js';
import { GAUGE_TYPES } from '../../../domain/gauges.js';
import {
  ChoiceField,
  DateField,
  DecimalField,
  FieldPair,
  FormScreen,
  SwitchField,
} from '../../components/Form/index.js';
import { GaugeGate } from '../../components/Sync/Gates.js';
import { Card, Text } from '../../components/ui/index.js';
import { useChartSettings } from '../../hooks/Chart/useChartSettings.js';
import { useAnalysis } from '../../hooks/Analysis/useAnalysis.js';
import { checkWith, useForm } from '../../hooks/Form/useForm.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { chartSettingsSchema, RANGES } from '../../utils/chartSettings.js';

const Y_AXES = [
  { value: 'auto', label: 'Automatic' },
  { value: 'fixed', label: 'Fixed' },
];

export function ChartSettingsScreen({ navigation, route }) {
  const { gaugeId, range } = route.params;
  return (
    <GaugeGate gaugeId={gaugeId}>
      {(gauge) => <ChartSettings gauge={gauge} byDates={range === 'dates'} navigation={navigation} />}
    </GaugeGate>
  );
}

function ChartSettings({ gauge, byDates, navigation }) {
  const unit = useUnits().unit(gauge.unit);
  const [settings, setSettings] = useChartSettings(gauge.id);
  const form = useForm({
    initial: {
      ...settings,
      ...(byDates && { range: 'dates' }),
      ...(settings.movement && !hasMovement(gauge) && { movement: false, raw: true }),
    },
    check: checkWith(chartSettingsSchema),
    async onSubmit(chosen) {
      await setSettings(chosen);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form}>
      <Card title="Date range">
        <ChoiceField bare label="Date range" options={RANGES} {...form.field('range')} />
        {form.values.range === 'dates' && (
          <DateField label="First day" emptyText="From the start" {...form.field('from')} />
        )}
        {form.values.range === 'dates' && <DateField label="Last day" emptyText="Until now" {...form.field('to')} />}
      </Card>
      <SeriesCard gauge={gauge} form={form} />
      <Card title="Y-axis">
        <ChoiceField bare columns={2} label="Y-axis" options={Y_AXES} {...form.field('yAxis')} />
        {form.values.yAxis === 'fixed' && (
          <FieldPair>
            <DecimalField signed label="Minimum" unit={unit} {...form.field('min')} />
            <DecimalField signed label="Maximum" unit={unit} {...form.field('max')} />
          </FieldPair>
        )}
        {form.values.yAxis === 'fixed' && form.values.movement ? (
          <Text variant="caption">These are limits of movement, where the baseline is 0.</Text>
        ) : null}
      </Card>
    </FormScreen>
  );
}

function SeriesCard({ gauge, form }) {
  const { analysis } = useAnalysis(gauge);
  const { unit } = useUnits();
  const { hiddenExtras, compensation, movement } = form.values;
  const fitted = analysis && movement ? fittedLines(gauge, analysis, unit) : [];
  const expands = GAUGE_TYPES[gauge.type].compensated;
  const show = (key, shown) =>
    form.set({ hiddenExtras: shown ? hiddenExtras.filter((other) => other !== key) : [...hiddenExtras, key] });
  return (
    <Card title="Series">
      {expands && (
        <SwitchField
          label="Thermal compensation"
          hint={
            expansionPerDegree(gauge) === null
              ? 'This gauge needs a base length first.'
              : 'Off shows the values as they were read.'
          }
          {...form.field('compensation')}
        />
      )}
      {hasMovement(gauge) && (
        <SwitchField
          label="Movement"
          hint="From the baseline, with no jump at a replacement."
          {...form.field('movement')}
        />
      )}
      <SwitchField
        label="Raw"
        {...form.field('raw')}
        onChange={(raw) => form.set(expands ? { raw } : { raw, compensated: false })}
      />
      {expands && compensation && <SwitchField label="Compensated" {...form.field('compensated')} />}
      <SwitchField label="Temperature" {...form.field('tempC')} />
      {gauge.type !== 'hygro' && <SwitchField label="Humidity" {...form.field('humidityPct')} />}
      {fitted.map(({ key, label }) => (
        <SwitchField
          key={key}
          label={label}
          value={!hiddenExtras.includes(key)}
          onChange={(shown) => show(key, shown)}
        />
      ))}
    </Card>
  );
}

import { GAUGE_TYPES } from '../../../domain/gauges.js';
import { DecimalField, FieldPair, FormScreen, TextField } from '../../components/Form/index.js';
import { CompensationFields } from '../../components/Gauge/CompensationFields.js';
import { GaugeGate } from '../../components/Gauge/GaugeGate.js';
import { InstrumentFields } from '../../components/Gauge/InstrumentFields.js';
import { PlacementFields } from '../../components/Gauge/PlacementFields.js';
import { RetireGauge } from '../../components/Gauge/RetireGauge.js';
import { SiteGate } from '../../components/Site/SiteGate.js';
import { Card, Text } from '../../components/ui/index.js';
import { useGaugeForm } from '../../hooks/Gauge/useGaugeForm.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { formatDate } from '../../utils/format.js';

export function GaugeFormScreen({ navigation, route }) {
  const { siteId, gaugeId } = route.params;
  const onSaved = (id) => navigation.popTo('Gauge', { gaugeId: id });
  if (!gaugeId) return <SiteGate siteId={siteId}>{() => <GaugeForm siteId={siteId} onSaved={onSaved} />}</SiteGate>;
  return (
    <GaugeGate gaugeId={gaugeId}>
      {(gauge) => <GaugeForm siteId={gauge.siteId} gauge={gauge} onSaved={onSaved} />}
    </GaugeGate>
  );
}

function GaugeForm({ siteId, gauge, onSaved }) {
  const { unit } = useUnits();
  const form = useGaugeForm({ siteId, gauge, onSaved });
  const type = GAUGE_TYPES[form.values.type];
  const measure = { unit: unit(type.unit), signed: type.min < 0 };
  return (
    <FormScreen form={form}>
      <TextField label="Label" placeholder="e.g. Crack above the door" autoFocus={!gauge} {...form.field('label')} />
      <InstrumentFields form={form} gauge={gauge} />
      <PlacementFields form={form} siteId={siteId} />
      {type.compensated && <CompensationFields form={form} />}
      {!gauge && (
        <Card title="First reading">
          <FieldPair>
            <DecimalField label="Initial reading" {...measure} {...form.field('firstValue')} />
            <DecimalField label="Temperature now" signed unit={unit('C')} {...form.field('firstTempC')} />
          </FieldPair>
          <Text variant="caption">Movement is measured from the first reading. You can also take it later.</Text>
        </Card>
      )}
      {gauge?.baseline && (
        <Card title="Movement">
          <DecimalField
            label="Baseline"
            hint={`Movement is measured from this value, of ${formatDate(gauge.baseline.takenAt)}.`}
            {...measure}
            {...form.field('baselineValue')}
          />
        </Card>
      )}
      {gauge && <RetireGauge gauge={gauge} />}
    </FormScreen>
  );
}

import { GAUGE_TYPES } from '../../../domain/gauges.js';
import { AXIS_NAMES, isDerived } from '../../../domain/points.js';
import { DecimalField, FieldPair, FormScreen, TextField } from '../../components/Form/index.js';
import { CalibrationFields } from '../../components/Gauge/CalibrationFields.js';
import { CompensationFields } from '../../components/Gauge/CompensationFields.js';
import { Fold } from '../../components/Gauge/Fold.js';
import { GaugeGate, SiteGate } from '../../components/Sync/Gates.js';
import { InstrumentChoice, InstrumentFields } from '../../components/Gauge/InstrumentFields.js';
import { PlacementFields } from '../../components/Gauge/PlacementFields.js';
import { RetireGauge } from '../../components/Gauge/RetireGauge.js';
import { StudDiagram } from '../../components/Point/StudDiagram.js';
import { EntryTime } from '../../components/Reading/EntryTime.js';
import { Card, Text } from '../../components/ui/index.js';
import { useFigures } from '../../hooks/Gauge/useGauges.js';
import { useGaugeForm } from '../../hooks/Gauge/useGaugeForm.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { useRecord } from '../../hooks/Sync/useRecords.js';
import { formatDate } from '../../utils/format.js';
import { ALL_FIRST_FIELDS, CONNECTED, firstFields, hasOwnBaseline, OTHER } from '../../utils/gaugeEntry.js';

const ALWAYS_SHOWN = ['label', 'instrument', 'firstTempC', ...ALL_FIRST_FIELDS];
const INSTRUMENT_FIELDS = ['type', 'kind', 'model', 'serial', 'layout', 'resolution'];

/** A new gauge is pinned at the route's `planId`, `x` and `y`. With `back`, saving returns to the screen before. */
export function GaugeFormScreen({ navigation, route }) {
  const { siteId, gaugeId, planId, x, y, back } = route.params;
  const pin = planId && { planId, x: Number(x), y: Number(y) };
  const onSaved = (screen, params) => (back ? navigation.goBack() : navigation.popTo(screen, params));
  if (!gaugeId)
    return <SiteGate siteId={siteId}>{() => <GaugeForm siteId={siteId} pin={pin} onSaved={onSaved} />}</SiteGate>;
  return (
    <GaugeGate gaugeId={gaugeId}>
      {(gauge) => <GaugeForm siteId={gauge.siteId} gauge={gauge} onSaved={onSaved} />}
    </GaugeGate>
  );
}

function GaugeForm({ siteId, gauge, pin, onSaved }) {
  const form = useGaugeForm({ siteId, gauge, pin, onSaved });
  const summary = useSummary(form.values);
  const type = GAUGE_TYPES[form.values.type];
  const isUnlisted = [CONNECTED, OTHER].includes(form.values.instrument);
  const isRead = !(gauge && isDerived(gauge));
  const shown = [...ALWAYS_SHOWN, ...(isUnlisted ? INSTRUMENT_FIELDS : [])];

  const settings = (
    <>
      <PlacementFields form={form} siteId={siteId} />
      {type.compensated && <CompensationFields form={form} />}
      {isRead && !isUnlisted && <InstrumentFields form={form} gauge={gauge} />}
      {isRead && (
        <Card title="Calibration">
          <CalibrationFields form={form} unit={type.unit} />
        </Card>
      )}
    </>
  );
  return (
    <FormScreen form={form}>
      <TextField
        label="Label"
        placeholder="e.g. Crack above the door"
        hint="Shown on share links and in reports."
        autoFocus={!gauge}
        {...form.field('label')}
      />
      {isRead && <InstrumentChoice form={form} gauge={gauge} />}
      {isRead && isUnlisted && <InstrumentFields form={form} gauge={gauge} />}
      {gauge ? (
        <>
          {settings}
          {hasOwnBaseline(gauge) && <BaselineField form={form} gauge={gauge} />}
          <RetireGauge gauge={gauge} onStatus={form.submit} />
        </>
      ) : (
        <>
          <FirstReadingFields form={form} type={type} />
          <Fold
            title="More settings"
            summary={summary}
            needed={Object.keys(form.errors).some((name) => !shown.includes(name))}
          >
            {settings}
          </Fold>
        </>
      )}
    </FormScreen>
  );
}

/** "No zone · outdoors · base length 140.00 mm" */
function useSummary({ type, zoneId, zoneName, indoor, baseLengthMm }) {
  const { format } = useUnits().unit('mm');
  const zone = useRecord('zone', zoneId)?.name ?? (zoneName.trim() || 'No zone');
  const base = typeof baseLengthMm === 'number' ? `base length ${format(baseLengthMm)}` : 'no base length';
  return [zone, indoor ? 'indoors' : 'outdoors', ...(GAUGE_TYPES[type].compensated ? [base] : [])].join(' · ');
}

function FirstReadingFields({ form, type }) {
  const { unit } = useUnits();
  const { readUnit } = useFigures({ unit: type.unit, factor: Number(form.values.factor) || 1 });
  return (
    <Card title="First reading">
      {form.values.layout === 'three-stud' && <StudDiagram />}
      <FieldPair>
        {firstFields(form.values).map((name) => (
          <DecimalField
            key={name}
            label={AXIS_NAMES[name] ?? 'Initial reading'}
            unit={readUnit()}
            signed={type.min < 0}
            {...form.field(name)}
          />
        ))}
        <DecimalField label="Temperature now" signed unit={unit('C')} {...form.field('firstTempC')} />
      </FieldPair>
      <EntryTime form={form} />
      <Text variant="caption">
        Type what the instrument shows. Movement is measured from it. You can also take it later.
      </Text>
    </Card>
  );
}

function BaselineField({ form, gauge }) {
  return (
    <Card title="Movement">
      <DecimalField
        signed
        label="Baseline"
        hint={`Movement is measured from this figure, of ${formatDate(gauge.baseline.takenAt)}. To measure from another reading, open that reading.`}
        unit={useFigures(gauge).readUnit(gauge.baseline)}
        {...form.field('baselineFigure')}
      />
    </Card>
  );
}

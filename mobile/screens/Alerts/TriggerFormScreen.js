import { useState } from 'react';
import { GAUGE_TYPES } from '../../../domain/gauges.js';
import { coversGauge } from '../../../domain/levels.js';
import { seriesOfType } from '../../../domain/thresholds.js';
import { RuleFields } from '../../components/Alerts/RuleFields.js';
import { ChoiceField, FormScreen, SelectField } from '../../components/Form/index.js';
import { SiteGate } from '../../components/Sync/Gates.js';
import { Missing } from '../../components/Sync/Missing.js';
import { RefusalBanner } from '../../components/Sync/RefusalBanner.js';
import { useRuleForm } from '../../hooks/Alerts/useRuleForm.js';
import { useTriggers } from '../../hooks/Alerts/useRules.js';
import { useGauges } from '../../hooks/Gauge/useGauges.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { useZones } from '../../hooks/Site/useSites.js';
import { useRecord } from '../../hooks/Sync/useRecords.js';
import { plural } from '../../utils/format.js';

export function TriggerFormScreen({ navigation, route }) {
  const { siteId, triggerId } = route.params;
  const rule = useRecord('trigger', triggerId);
  if (triggerId && !rule) return <Missing noun="trigger level" />;
  const leave = () => navigation.popTo('Triggers', { siteId });
  return <SiteGate siteId={siteId}>{() => <Form siteId={siteId} rule={rule} leave={leave} />}</SiteGate>;
}

/** Levels come in pairs, so after an amber one the form starts as its red. */
function nextTrigger(last, gauges) {
  if (last?.level !== 'amber') return { level: 'amber', type: gauges[0]?.type ?? 'crack', zoneId: null };
  const { type, zoneId, series, op, recipients } = last;
  return { level: 'red', type, zoneId, series, op, recipients };
}

function Form({ siteId, rule, leave }) {
  const [gauges, zones, triggers] = [useGauges(siteId), useZones(siteId), useTriggers(siteId)];
  const [proposed] = useState(() => nextTrigger(triggers.at(-1), gauges));
  const form = useRuleForm('trigger', { parent: { siteId }, rule, proposed, onSaved: leave });
  const { type, zoneId, series } = form.values;
  const unit = useUnits().unit(GAUGE_TYPES[type].unit);
  const covered = gauges.filter((gauge) => coversGauge({ siteId, type, zoneId }, gauge));

  function changeType(chosen) {
    // A limit in millimetres must not turn into one in degrees.
    const limits = GAUGE_TYPES[chosen].unit === GAUGE_TYPES[type].unit ? {} : { value: null, resetMargin: null };
    form.set({ type: chosen, series: seriesOfType(chosen).includes(series) ? series : 'movement', ...limits });
  }

  return (
    <FormScreen form={form}>
      {rule && <RefusalBanner record={rule} />}
      {zones.length > 0 && (
        <SelectField
          label="Where"
          options={[{ value: null, label: 'Whole site' }, ...zones.map(({ id, name }) => ({ value: id, label: name }))]}
          {...form.field('zoneId')}
        />
      )}
      <ChoiceField
        label="Type of gauge"
        columns={2}
        options={Object.entries(GAUGE_TYPES).map(([value, { name }]) => ({ value, label: name }))}
        hint={`Covers ${plural(covered.length, 'gauge')} now, and any added later.`}
        {...form.field('type')}
        onChange={changeType}
      />
      <RuleFields form={form} rule={rule} siteId={siteId} type={type} unit={unit} covered={covered} onDeleted={leave} />
    </FormScreen>
  );
}

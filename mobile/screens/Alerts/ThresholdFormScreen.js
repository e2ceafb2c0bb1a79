import { RuleFields } from '../../components/Alerts/RuleFields.js';
import { FormScreen } from '../../components/Form/index.js';
import { GaugeGate } from '../../components/Sync/Gates.js';
import { Missing } from '../../components/Sync/Missing.js';
import { RefusalBanner } from '../../components/Sync/RefusalBanner.js';
import { useRuleForm } from '../../hooks/Alerts/useRuleForm.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { useRecord } from '../../hooks/Sync/useRecords.js';

export function ThresholdFormScreen({ navigation, route }) {
  const { gaugeId, thresholdId } = route.params;
  const rule = useRecord('threshold', thresholdId);
  if (thresholdId && !rule) return <Missing noun="threshold" />;
  const leave = () => navigation.popTo('Thresholds', { gaugeId });
  return <GaugeGate gaugeId={gaugeId}>{(gauge) => <Form gauge={gauge} rule={rule} leave={leave} />}</GaugeGate>;
}

function Form({ gauge, rule, leave }) {
  const form = useRuleForm('threshold', { parent: { gaugeId: gauge.id }, rule, onSaved: leave });
  const unit = useUnits().unit(gauge.unit);
  return (
    <FormScreen form={form}>
      {rule && <RefusalBanner record={rule} />}
      <RuleFields
        form={form}
        rule={rule}
        siteId={gauge.siteId}
        type={gauge.type}
        unit={unit}
        gauge={gauge}
        onDeleted={leave}
      />
    </FormScreen>
  );
}

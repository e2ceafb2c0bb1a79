import {
  COMPARISONS,
  currentValue,
  formatSeriesValue,
  judgeLatest,
  RULE_SERIES,
  seriesOfType,
  SHORT_SPAN_DAYS,
  whyUnjudged,
} from '../../../domain/thresholds.js';
import { MailNotice } from '../../components/Account/MailNotice.js';
import { RecipientsField } from '../../components/Alerts/RecipientsField.js';
import { ChoiceField, DecimalField, FormScreen, SwitchField } from '../../components/Form/index.js';
import { GaugeGate } from '../../components/Gauge/GaugeGate.js';
import { Missing } from '../../components/Sync/Missing.js';
import { RefusalBanner } from '../../components/Sync/RefusalBanner.js';
import { Button } from '../../components/ui/index.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useRecord } from '../../hooks/Sync/useRecords.js';
import { useSave } from '../../hooks/Sync/useSave.js';
import { useThresholdForm } from '../../hooks/Alerts/useThresholdForm.js';
import { useAudience } from '../../hooks/Alerts/useThresholds.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';

const SERIES_HINTS = {
  movement: 'The change since the gauge’s baseline.',
  raw: 'The value as read on the gauge.',
  compensated: 'The value with thermal expansion taken out.',
  rate: `The change per 30 days. Over less than ${SHORT_SPAN_DAYS} days, the change itself must pass the limit.`,
};
const COMPARISON_OPTIONS = Object.entries(COMPARISONS).map(([value, { name }]) => ({ value, label: name }));

function seriesOptions(gauge, unit) {
  return seriesOfType(gauge.type).map((series) => {
    const now = currentValue(series, gauge);
    const figure = now === null ? 'no value' : formatSeriesValue(series, now, unit);
    return { value: series, label: `${RULE_SERIES[series].name}\n${figure}` };
  });
}

export function ThresholdFormScreen({ navigation, route }) {
  const { gaugeId, thresholdId } = route.params;
  const rule = useRecord('threshold', thresholdId);
  if (thresholdId && !rule) return <Missing noun="threshold" />;
  const leave = () => navigation.popTo('Thresholds', { gaugeId });
  return <GaugeGate gaugeId={gaugeId}>{(gauge) => <Form gauge={gauge} rule={rule} leave={leave} />}</GaugeGate>;
}

function Form({ gauge, rule, leave }) {
  const form = useThresholdForm(gauge, rule, leave);
  const audience = useAudience(gauge.siteId);
  const unit = useUnits().unit(gauge.unit);
  const { series, op, value } = form.values;
  const blind = whyUnjudged(series, gauge);
  const crossed = typeof value === 'number' && judgeLatest({ series, op, value }, gauge).state === 'outside';
  const suffix = unit.symbol + (RULE_SERIES[series].per ?? '');
  return (
    <FormScreen form={form}>
      {rule && <RefusalBanner record={rule} />}
      <ChoiceField
        label="Series, with its value now"
        columns={2}
        options={seriesOptions(gauge, unit)}
        hint={SERIES_HINTS[series] + (blind ? ` It cannot be checked now: ${blind}.` : '')}
        {...form.field('series')}
      />
      <ChoiceField label="Alert when it is" columns={3} options={COMPARISON_OPTIONS} {...form.field('op')} />
      <DecimalField
        label="Limit"
        unit={unit}
        suffix={suffix}
        signed={op !== 'absGt'}
        hint={crossed ? 'The latest reading is already past this limit.' : null}
        {...form.field('value')}
      />
      <DecimalField
        label="Reset margin"
        unit={unit}
        suffix={suffix}
        placeholder="0"
        hint="After an alert, a reading must come back this far inside the limit before there is another."
        {...form.field('resetMargin')}
      />
      <RecipientsField form={form} audience={audience} />
      <MailNotice so="Alerts show only in the app." />
      {rule && <SwitchField label="Switched on" {...form.field('enabled')} />}
      {rule && <DeleteThreshold rule={rule} draft={form.draft} onDeleted={leave} />}
    </FormScreen>
  );
}

function DeleteThreshold({ rule, draft, onDeleted }) {
  const { remove } = useSave();
  const { confirm } = useDialog();

  async function deleteRule() {
    const question = { title: 'Delete this threshold?', message: 'Its past alerts stay in the inbox.' };
    if (!(await confirm({ ...question, confirmTitle: 'Delete', destructive: true }))) return;
    await draft.clear();
    await remove('threshold', rule);
    onDeleted();
  }

  return <Button variant="dangerText" icon="trash-outline" title="Delete threshold" onPress={deleteRule} />;
}

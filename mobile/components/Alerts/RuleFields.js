import { LEVELS } from '../../../domain/levels.js';
import { ENTITIES } from '../../../domain/sync/entities.js';
import {
  COMPARISONS,
  currentValue,
  formatSeriesValue,
  judgeLatest,
  proposeResetMargin,
  RULE_SERIES,
  seriesOfType,
  SHORT_SPAN_DAYS,
  whyUnjudged,
} from '../../../domain/thresholds.js';
import { useAudience } from '../../hooks/Alerts/useRules.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useReadings } from '../../hooks/Reading/useReadings.js';
import { useSave } from '../../hooks/Sync/useSave.js';
import { plural } from '../../utils/format.js';
import { ChoiceField, DecimalField, SwitchField, TextField } from '../Form/index.js';
import { Banner, Button } from '../ui/index.js';
import { AlertMailNotice } from './AlertMailNotice.js';
import { RecipientsField } from './RecipientsField.js';

const SERIES_HINTS = {
  movement: 'The change since the gauge’s baseline.',
  raw: 'The value as read on the gauge.',
  compensated: 'The value with thermal expansion taken out.',
  rate: `The change per 30 days. Over less than ${SHORT_SPAN_DAYS} days, the change itself must pass the limit.`,
};
const LEVEL_HINTS = {
  amber: 'A warning. It is mailed once.',
  red: 'Mailed again daily, three times at most, until someone acknowledges it.',
};
const LEVEL_OPTIONS = ['amber', 'red'].map((value) => ({ value, label: LEVELS[value].name }));
const COMPARISON_OPTIONS = Object.entries(COMPARISONS).map(([value, { name }]) => ({ value, label: name }));

function seriesLabel(series, gauge, unit) {
  if (!gauge) return RULE_SERIES[series].name;
  const now = currentValue(series, gauge);
  return `${RULE_SERIES[series].name}\n${now === null ? 'no value' : formatSeriesValue(series, now, unit)}`;
}

function alreadyPast(rule, covered, gauge) {
  const past =
    typeof rule.value === 'number' ? covered.filter((one) => judgeLatest(rule, one).state === 'outside') : [];
  if (past.length === 0) return null;
  if (gauge) return 'The latest reading is already past this limit.';
  return `Already past this limit: ${past.length > 3 ? plural(past.length, 'gauge') : past.map(({ label }) => label).join(', ')}.`;
}

/**
 * What the forms of a threshold and of a trigger share. A threshold's has its `gauge`, and a trigger's the gauges
 * `covered`. `rule` is the stored rule, when one is being edited.
 */
export function RuleFields({ form, rule, siteId, type, unit, gauge, covered = [gauge], onDeleted }) {
  const audience = useAudience(siteId);
  const { level, series, op, value } = form.values;
  const blind = gauge && whyUnjudged(series, gauge);
  const suffix = unit.symbol + (RULE_SERIES[series].per ?? '');
  const withSensor = covered.find(({ sensorId }) => sensorId);
  return (
    <>
      <ChoiceField
        label="Level"
        columns={2}
        options={LEVEL_OPTIONS}
        hint={LEVEL_HINTS[level]}
        {...form.field('level')}
      />
      <ChoiceField
        label={gauge ? 'Series, with its value now' : 'Series'}
        columns={2}
        options={seriesOfType(type).map((one) => ({ value: one, label: seriesLabel(one, gauge, unit) }))}
        hint={SERIES_HINTS[series] + (blind ? ` It cannot be checked now: ${blind}.` : '')}
        {...form.field('series')}
      />
      <ChoiceField label="Alert when it is" columns={3} options={COMPARISON_OPTIONS} {...form.field('op')} />
      <DecimalField
        label="Limit"
        unit={unit}
        suffix={suffix}
        signed={op !== 'absGt'}
        hint={alreadyPast({ series, op, value }, covered, gauge)}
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
      {withSensor && !form.values.resetMargin && <ProposedMargin form={form} gauge={withSensor} unit={unit} />}
      <TextField
        label="Action agreed"
        multiline
        placeholder="Optional"
        hint="What is to be done at this level. The team, the recipients and the client can read it."
        {...form.field('action')}
      />
      <RecipientsField form={form} audience={audience} />
      <AlertMailNotice />
      {rule && <SwitchField label="Switched on" {...form.field('enabled')} />}
      {rule && <DeleteRule rule={rule} draft={form.draft} onDeleted={onDeleted} />}
    </>
  );
}

function ProposedMargin({ form, gauge, unit }) {
  const resetMargin = proposeResetMargin(form.values, gauge, useReadings(gauge.id).readings);
  if (!resetMargin) return null;
  const figure = unit.format(resetMargin);
  return (
    <Banner
      icon="pulse"
      message={`The noise of the sensor on ${gauge.label} could cross the limit again and again. A margin of ${figure} covers it.`}
      action={{ title: 'Use it', label: `Use a margin of ${figure}`, onPress: () => form.set({ resetMargin }) }}
    />
  );
}

function DeleteRule({ rule, draft, onDeleted }) {
  const { remove } = useSave();
  const { confirm } = useDialog();
  const { noun } = ENTITIES[rule.entity];

  async function deleteRule() {
    const question = { title: `Delete this ${noun}?`, message: 'Its past alerts stay in the inbox.' };
    if (!(await confirm({ ...question, confirmTitle: 'Delete', destructive: true }))) return;
    await draft.clear();
    await remove(rule.entity, rule);
    onDeleted();
  }

  return <Button variant="dangerText" icon="trash-outline" title={`Delete ${noun}`} onPress={deleteRule} />;
}

import { useState } from 'react';
import { checkFields, RECORD_SCHEMAS } from '../../../domain/schemas/records.js';
import { blankToNull, changedFields, startingValues } from '../../utils/records.js';
import { useDraftForm } from '../Form/useDraftForm.js';
import { useSave } from '../Sync/useSave.js';

// Movement is proposed because a raw value depends on where the gauge happened to be fitted.
const BLANK = {
  level: 'red',
  series: 'movement',
  op: 'absGt',
  value: null,
  resetMargin: null,
  action: null,
  recipients: [],
  enabled: true,
};

/** The list with one more address, once, as `{recipients}`, or an `{error}`. */
function withRecipient(recipients, address) {
  const { recipients: schema } = RECORD_SCHEMAS.threshold.create.shape;
  const one = schema.element.safeParse(address);
  const all = one.success ? schema.safeParse([...new Set([...recipients, one.data])]) : one;
  return all.success ? { recipients: all.data } : { error: all.error.issues[0].message };
}

/**
 * The form of `rule`, a threshold or a trigger, or of a new one with any `proposed` values. `parent` is its `{gaugeId}` or
 * `{siteId}`. An address that was typed but not yet added is saved too.
 */
export function useRuleForm(entity, { parent, rule, proposed, onSaved }) {
  const { save } = useSave();
  const [refusal, setRefusal] = useState(null);

  const form = useDraftForm(`${entity}:${parent.gaugeId ?? parent.siteId}:${rule?.id ?? 'new'}`, {
    initial: { ...startingValues({ ...BLANK, ...proposed }, rule), newRecipient: '' },
    editing: Boolean(rule),
    check({ newRecipient, ...values }) {
      const { recipients, error } = newRecipient.trim() ? withRecipient(values.recipients, newRecipient) : values;
      if (error) return { errors: { newRecipient: error } };
      return checkFields(
        entity,
        { ...values, ...parent, recipients, action: blankToNull(values.action) },
        { current: rule },
      );
    },
    async onSubmit(fields, { changes: { newRecipient, ...changes }, draft }) {
      const changed = changedFields(fields, newRecipient ? { ...changes, recipients: true } : changes);
      await save(entity, rule ? changed : fields, rule?.id ?? draft.id);
      await draft.clear();
      onSaved();
    },
  });
  const { recipients, newRecipient } = form.values;

  return {
    ...form,
    /** Why the last address was not added. It lapses when the list or the typed text changes. */
    recipientError: refusal?.count === recipients.length && refusal.typed === newRecipient ? refusal.error : null,
    addRecipient(address) {
      const { recipients: longer, error } = withRecipient(recipients, address);
      setRefusal(error ? { error, count: recipients.length, typed: newRecipient } : null);
      if (longer) form.set({ recipients: longer, newRecipient: address === newRecipient ? '' : newRecipient });
    },
    removeRecipient: (address) =>
      form.set({ recipients: recipients.filter((other) => other !== address), newRecipient }),
  };
}

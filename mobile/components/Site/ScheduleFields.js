import { useAssignees } from '../../hooks/Site/useSchedule.js';
import { DecimalField, SelectField } from '../Form/index.js';

/** Sets a form's `visitEveryDays` and `assigneeId`. A `site` that is new or has one person needs no assignee. */
export function ScheduleFields({ form, site }) {
  const people = useAssignees(site?.id);
  return (
    <>
      <DecimalField
        label="Visit every"
        suffix="days"
        inputMode="numeric"
        placeholder="Optional"
        hint="Sites then shows when the next visit is due."
        {...form.field('visitEveryDays')}
      />
      {people.length > 1 && (
        <SelectField
          label="Assigned to"
          options={[
            { value: null, label: 'Nobody' },
            ...people.map(({ userId, displayName }) => ({ value: userId, label: displayName })),
          ]}
          hint="Their device keeps the site offline when a visit is due."
          {...form.field('assigneeId')}
        />
      )}
    </>
  );
}

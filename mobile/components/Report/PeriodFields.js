import { ChoiceField, DateField, FieldPair, SelectField } from '../Form/index.js';

/** What a report covers: a visit, the time since the `last` report, everything, or chosen days. */
export function PeriodFields({ form, last, visits, dates }) {
  const periods = [
    visits.length > 0 && { value: 'visit', label: 'A visit', hint: 'With all that happened since the visit before.' },
    last && { value: 'since', label: `Since no. ${last.number}`, hint: `From ${dates.formatDate(last.to)} until now.` },
    { value: 'all', label: 'All so far', hint: 'From the first reading until now.' },
    { value: 'dates', label: 'Dates', hint: `Both days count, in ${dates.timeZone} time. Figures are as at the end.` },
  ].filter(Boolean);
  const { period } = form.values;
  const hint = periods.find(({ value }) => value === period)?.hint;
  return (
    <>
      <ChoiceField
        label="Period"
        options={periods}
        columns={periods.length > 3 ? 2 : undefined}
        hint={hint}
        {...form.field('period')}
      />
      {period === 'visit' && (
        <SelectField
          label="Visit"
          options={visits.map(({ id, startedAt }) => ({ value: id, label: dates.formatDateTime(startedAt) }))}
          {...form.field('visitId')}
        />
      )}
      {period === 'dates' && (
        <FieldPair>
          <DateField label="First day" emptyText="From the start" {...form.field('from')} />
          <DateField label="Last day" emptyText="Until now" {...form.field('to')} />
        </FieldPair>
      )}
    </>
  );
}

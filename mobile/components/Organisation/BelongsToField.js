import { ChoiceField } from '../Form/index.js';

/** For a new site. Someone with no organisation is not asked. */
export function BelongsToField({ organisations, ...field }) {
  if (organisations.length === 0) return null;
  const options = [
    ...organisations.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: 'Only me' },
  ];
  const hint = field.value ? 'All its staff will be on this site.' : 'Nobody else sees it until you invite them.';
  return <ChoiceField label="Belongs to" options={options} hint={hint} {...field} />;
}

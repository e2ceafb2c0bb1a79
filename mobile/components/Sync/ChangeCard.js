import { errorsOf, FieldError } from '../../../domain/schemas/fieldError.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { useRestore } from '../../hooks/Sync/useRestore.js';
import { formatAgo, plural } from '../../utils/format.js';
import { PhotoStrip } from '../Photo/PhotoStrip.js';
import { Banner, Button, Card, Chip, Inline, ListItem, Row } from '../ui/index.js';
import { typedFieldsOf } from './changeFields.js';

const ACTIONS = { create: 'Added', upload: 'Added', edit: 'Edited', delete: 'Deleted' };

export function WaitingChange({ item }) {
  const { unit } = useUnits();
  const value = typedFieldsOf(item, unit).find(({ name }) => name === 'value');
  const subtitle = [
    value?.format(value.value),
    `${ACTIONS[item.action]} ${formatAgo(item.at)}`,
    item.needsNewerServer
      ? 'kept safe here until the server is upgraded, as this one would drop part of it'
      : item.blocked && 'held by another change',
  ];
  return (
    <Card>
      <ListItem
        title={item.title}
        subtitle={subtitle.filter(Boolean).join(' · ')}
        right={<Chip tone="warning" label="waiting" />}
      />
    </Card>
  );
}

const DISCARD = {
  title: 'Discard this for good?',
  message: 'The server does not have it. Whatever depends on it is discarded too.',
  confirmTitle: 'Discard',
  destructive: true,
};

function refusalOf({ missing, error }, mayRestore, unit) {
  if (missing === 'open site') return 'Its site has been closed. Reopen the site to carry on.';
  if (missing === 'site' && !mayRestore) return 'Its site has been deleted, or is no longer shared with you.';
  if (missing) return `Its ${missing} has been deleted.${mayRestore ? '' : ' The site’s owner can restore it.'}`;
  const coded = Object.values(errorsOf(error)).find((each) => each instanceof FieldError);
  return coded ? coded.wordedIn(unit(coded.params.unit)) : error.message;
}

/**
 * Work that waits for its user. It shows all that was entered, so that nothing is discarded unseen, and leads with
 * restoring what is missing if the user can, or else with the first of `actions`. A `question` replaces the refusal.
 */
export function StuckCard({ item, question, actions, onDiscard }) {
  const { unit } = useUnits();
  const { confirm } = useDialog();
  const restore = useRestore(item);
  const offered = [restore && { title: `Restore the ${item.missing}`, onPress: restore }, ...actions].filter(Boolean);
  const held = Object.entries(item.held ?? {}).map(([noun, count]) =>
    plural(count, noun, `${noun.replace(/y$/, 'ie')}s`),
  );
  return (
    <Card title={item.title}>
      <Banner tone={question ? 'warning' : 'danger'} message={question ?? refusalOf(item, restore !== null, unit)} />
      {item.siteName ? <Row label="Site" value={item.siteName} /> : null}
      {typedFieldsOf({ ...item, fields: { ...item.unchanged, ...item.fields } }, unit).map(
        ({ name, label, value, format }) => (
          <Row key={name} label={label} value={format(value)} />
        ),
      )}
      {held.length > 0 && <Row label="Waiting with it" value={held.join(', ')} />}
      <PhotoStrip photos={item.photos} />
      <Inline>
        {offered.map((action, index) => (
          <Button key={action.title} grow variant={index === 0 ? 'primary' : 'secondary'} {...action} />
        ))}
        {onDiscard && (
          <Button
            grow
            variant="dangerText"
            title="Discard"
            onPress={async () => (await confirm(DISCARD)) && onDiscard()}
          />
        )}
      </Inline>
    </Card>
  );
}

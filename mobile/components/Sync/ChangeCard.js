import { useUnits } from '../../hooks/Settings/useUnits.js';
import { formatAgo } from '../../utils/format.js';
import { Banner, Button, Card, Chip, Inline, ListItem, Row } from '../ui/index.js';
import { typedFieldsOf } from './changeFields.js';

const ACTIONS = { create: 'Added', edit: 'Edited', delete: 'Deleted' };

export function WaitingChange({ item }) {
  const { unit } = useUnits();
  const value = typedFieldsOf(item, unit).find(({ name }) => name === 'value');
  const subtitle = [
    value?.format(value.value),
    `${ACTIONS[item.action]} ${formatAgo(item.at)}`,
    item.blocked && 'held by a refused change',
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

/** A change that waits for the user. It shows all that was typed, so that nothing is discarded unseen. */
export function StuckChange({ item, problem, actions }) {
  const { unit } = useUnits();
  return (
    <Card title={item.title}>
      <Banner {...problem} />
      {typedFieldsOf(item, unit).map(({ name, label, value, format }) => (
        <Row key={name} label={label} value={format(value)} />
      ))}
      <Inline>
        {actions.filter(Boolean).map((action) => (
          <Button key={action.title} grow variant="secondary" {...action} />
        ))}
      </Inline>
    </Card>
  );
}

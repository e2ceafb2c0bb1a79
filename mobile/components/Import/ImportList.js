import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { formatDate, plural } from '../../utils/format.js';
import { Button, Card, Chip, ListItem } from '../ui/index.js';

const STATES = {
  running: { label: 'Importing…', tone: 'accent' },
  undoing: { label: 'Undoing…', tone: 'warning' },
  undone: { label: 'Undone' },
};

function summaryOf({ imported, createdAt, status, options: { valueColumn, offset, scale } }) {
  return [
    `${plural(imported, 'reading')} from ${valueColumn}`,
    offset !== 0 && `offset ${offset}`,
    scale !== 1 && `scale ${Number(scale.toPrecision(6))}`,
    formatDate(createdAt),
    status === 'interrupted' && 'Cut short: import the file again to add the rest',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ImportList({ imports, undo }) {
  const { confirm } = useDialog();
  if (imports.length === 0) return null;
  async function askAndUndo({ id, imported, fileName }) {
    const message = `This removes the ${plural(imported, 'reading')} that came from ${fileName}, including any that were edited or given photos since.`;
    if (await confirm({ title: 'Undo this import?', message, confirmTitle: 'Undo', destructive: true })) await undo(id);
  }
  return (
    <Card title="Imports">
      {imports.map((entry) => (
        <ListItem
          key={entry.id}
          title={entry.fileName}
          subtitle={summaryOf(entry)}
          right={
            STATES[entry.status] ? (
              <Chip {...STATES[entry.status]} />
            ) : (
              <Button
                variant="dangerText"
                title="Undo"
                label={`Undo ${entry.fileName}`}
                onPress={() => askAndUndo(entry)}
              />
            )
          }
        />
      ))}
    </Card>
  );
}

import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { formatDate, plural } from '../../utils/format.js';
import { Button, Card, Chip, ListItem } from '../ui/index.js';

const STATES = {
  running: { label: 'Importing…', tone: 'accent' },
  undoing: { label: 'Undoing…', tone: 'warning' },
  undone: { label: 'Undone' },
};

function summaryOf({ imported, corrected, gaugeIds, createdAt, status }) {
  return [
    `${plural(imported, 'reading')} on ${plural(gaugeIds.length, 'gauge')}`,
    corrected > 0 && plural(corrected, 'correction'),
    formatDate(createdAt),
    status === 'interrupted' && 'Cut short: import the file again to add the rest',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ImportList({ imports, undo }) {
  const { confirm } = useDialog();
  if (imports.length === 0) return null;
  async function askAndUndo({ id, imported, corrected, gaugeIds, fileName }) {
    const message = [
      `This removes the ${plural(imported, 'reading')} that ${fileName} added to ${plural(gaugeIds.length, 'gauge')}, including any that were edited or given photos since.`,
      corrected > 0 && `It takes back ${plural(corrected, 'correction')}.`,
      'A gauge that it made goes too, unless it has been read since.',
    ]
      .filter(Boolean)
      .join(' ');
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

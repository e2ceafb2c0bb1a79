import { DateField } from '../Form/index.js';
import { Card, Text } from '../ui/index.js';

export function MoveTimes({ form, emptyText }) {
  return (
    <Card title="When it was moved">
      <DateField label="Removed at" withTime emptyText={emptyText} {...form.field('removedAt')} />
      <DateField label="Installed at" withTime emptyText={emptyText} {...form.field('installedAt')} />
      <Text variant="caption">
        Measurements taken between the two are kept, but are not charted and raise no alert.
      </Text>
    </Card>
  );
}

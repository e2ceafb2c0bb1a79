import { formatCount } from '../../utils/format.js';
import { ProgressBar, Stack, Text } from '../ui/index.js';

/** Sending the file, the server reading it, and then storing the readings of the `running` import. */
export function ImportProgress({ sent, running }) {
  if (sent === null) return null;
  const [value, stage] = running
    ? [running.processed / running.total, `Storing ${formatCount(running.processed)} of ${formatCount(running.total)}…`]
    : [sent, sent < 1 ? 'Sending the file…' : 'Reading the file…'];
  return (
    <Stack gap="xs">
      <ProgressBar value={value} label={stage} />
      <Text variant="caption">{stage}</Text>
    </Stack>
  );
}

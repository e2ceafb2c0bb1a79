import { View } from 'react-native';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useReplies } from '../../hooks/Sharing/useReplies.js';
import { RADIUS, SPACE, themed } from '../../styles/theme.js';
import { formatDateTime } from '../../utils/format.js';
import { TextField } from '../Form/index.js';
import { RefusalBanner } from '../Sync/RefusalBanner.js';
import { SyncChip } from '../Sync/SyncChip.js';
import { Banner, Button, Card, IconButton, Inline, Stack, Text } from '../ui/index.js';

export function Replies({ gauge, reading, nameOf }) {
  const styles = useStyles();
  const { confirm } = useDialog();
  const { form, mayRemove, remove } = useReplies(gauge, reading);

  async function askToRemove(reply) {
    if (await confirm({ title: 'Delete this reply?', confirmTitle: 'Delete', destructive: true })) await remove(reply);
  }

  return (
    <Card title="Replies">
      {reading.replies.map((reply) => (
        <View key={reply.id} style={styles.reply}>
          <Stack gap="xs" style={styles.words}>
            <Inline>
              <Text variant="label">{nameOf(reply.authorId)}</Text>
              <Text variant="caption">{formatDateTime(reply.createdAt)}</Text>
              <SyncChip record={reply} />
            </Inline>
            <Text selectable>{reply.text}</Text>
            <RefusalBanner record={reply} />
          </Stack>
          {mayRemove(reply) && (
            <IconButton icon="trash-outline" tone="secondary" label="Delete reply" onPress={() => askToRemove(reply)} />
          )}
        </View>
      ))}
      {form.draft.ready && (
        <>
          <TextField multiline label="Your reply" hint="Only the team sees replies." {...form.field('text')} />
          {form.message && !form.errors.text ? <Banner tone="danger" message={form.message} /> : null}
          <Button
            title="Send reply"
            busy={form.busy}
            disabled={!form.values.text.trim()}
            onPress={() => void form.submit()}
          />
        </>
      )}
    </Card>
  );
}

const useStyles = themed((colors) => ({
  reply: { flexDirection: 'row', alignItems: 'flex-start', borderRadius: RADIUS.field, backgroundColor: colors.page },
  words: { flex: 1, padding: SPACE.md },
}));

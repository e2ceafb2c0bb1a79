import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH } from '../../styles/theme.js';
import { Icon, Stack, Text, Touchable } from '../ui/index.js';

/** Fields that most people leave as they are. `needed` opens them, as when one has an error. */
export function Fold({ title, summary, needed, children }) {
  const [open, setOpen] = useState(false);
  if (needed && !open) setOpen(true);
  return (
    <Stack gap="lg">
      <View>
        <Touchable aria-label={title} aria-expanded={open} onPress={() => setOpen(!open)} style={styles.head}>
          <Text variant="strong" tone="accent" style={styles.title}>
            {title}
          </Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={20} />
        </Touchable>
        {summary && !open ? <Text variant="caption">{summary}</Text> : null}
      </View>
      {open && children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
});

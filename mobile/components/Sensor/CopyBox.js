import { Platform, View } from 'react-native';
import { useCopy } from '../../hooks/ui/useCopy.js';
import { RADIUS, SPACE, themed } from '../../styles/theme.js';
import { IconButton, Stack, Text } from '../ui/index.js';

/** A text that goes into another system letter for letter. */
export function CopyBox({ label, text }) {
  const styles = useStyles();
  const copy = useCopy();
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      <View style={styles.box}>
        <Text selectable style={styles.text}>
          {text}
        </Text>
        <IconButton icon="copy-outline" label={`Copy: ${label}`} onPress={() => copy(label, text)} />
      </View>
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.field, backgroundColor: colors.page },
  text: {
    flex: 1,
    minWidth: 0,
    padding: SPACE.md,
    paddingRight: 0,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 13,
    lineHeight: 18,
  },
}));

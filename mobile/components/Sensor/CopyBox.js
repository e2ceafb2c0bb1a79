import { setStringAsync } from 'expo-clipboard';
import { Platform, View } from 'react-native';
import { useToast } from '../../hooks/useFeedback.js';
import { RADIUS, SPACE, themed } from '../../styles/theme.js';
import { IconButton, Stack, Text } from '../ui/index.js';

/** A text that goes into another system letter for letter. */
export function CopyBox({ label, text }) {
  const styles = useStyles();
  const toast = useToast();
  async function copy() {
    if (!(await setStringAsync(text))) throw new Error('It could not be copied. Select the text and copy it by hand.');
    toast(`${label} copied`);
  }
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      <View style={styles.box}>
        <Text selectable style={styles.text}>
          {text}
        </Text>
        <IconButton icon="copy-outline" label={`Copy: ${label}`} onPress={copy} />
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

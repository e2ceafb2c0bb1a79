import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { useToast } from '../../hooks/useFeedback.js';
import { RADIUS, SPACE, themed } from '../../styles/theme.js';
import { Button, Inline, Text } from '../ui/index.js';

export function LinkAddress({ url }) {
  const toast = useToast();
  async function copy() {
    if (!(await setStringAsync(url))) throw new Error('The link could not be copied. Select it and copy it by hand.');
    toast('Link copied');
  }
  return (
    <>
      <Text selectable variant="caption" tone="ink" style={useStyles().address}>
        {url}
      </Text>
      <Inline gap="md">
        <Button grow icon="copy-outline" title="Copy link" onPress={copy} />
        {Platform.OS !== 'web' && (
          <Button
            grow
            variant="secondary"
            icon="share-outline"
            title="Share"
            onPress={() => Share.share({ message: url })}
          />
        )}
      </Inline>
    </>
  );
}

const useStyles = themed((colors) => ({
  address: { padding: SPACE.md, borderRadius: RADIUS.field, backgroundColor: colors.neutralTint },
}));

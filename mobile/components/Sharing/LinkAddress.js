import { Platform, Share } from 'react-native';
import { useCopy } from '../../hooks/ui/useCopy.js';
import { RADIUS, SPACE, themed } from '../../styles/theme.js';
import { Button, Inline, Text } from '../ui/index.js';

export function LinkAddress({ url }) {
  const copy = useCopy();
  return (
    <>
      <Text selectable variant="caption" tone="ink" style={useStyles().address}>
        {url}
      </Text>
      <Inline gap="md">
        <Button grow icon="copy-outline" title="Copy link" onPress={() => copy('Link', url)} />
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

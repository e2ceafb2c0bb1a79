import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/theme.js';
import { plural } from '../../utils/format.js';
import { SyncChip } from '../Sync/SyncChip.js';
import { Card, Chip, Icon, Inline, Text } from '../ui/index.js';
import { AttentionChips } from './AttentionChips.js';

export const SiteRow = memo(function SiteRow({ site }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Site', { siteId: site.id })} style={styles.row}>
      <View style={styles.texts}>
        <Text variant="strong" tone="accent">
          {site.name}
        </Text>
        {site.address ? (
          <Text variant="caption" numberOfLines={2}>
            {site.address}
          </Text>
        ) : null}
        <Inline style={styles.chips}>
          <Chip icon="speedometer-outline" label={plural(site.gaugeCount, 'gauge')} />
          <AttentionChips record={site} />
          {site.role === 'member' && <Chip tone="accent" icon="people-outline" label="Shared with you" />}
          <SyncChip record={site} />
        </Inline>
      </View>
      <Icon name="chevron-forward" tone="placeholder" size={18} />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  chips: { marginTop: SPACE.sm },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useGauge } from '../../hooks/Gauge/useGauges.js';
import { SPACE } from '../../styles/theme.js';
import { Card, Icon, Text } from '../ui/index.js';

/** A line of a site's activity or search results. It opens its reading or gauge, while that gauge exists. */
export function LogRow({ item: { gaugeId, readingId }, icon, title, lines = [], caption, children }) {
  const navigation = useNavigation();
  const open = () =>
    readingId ? navigation.navigate('Reading', { gaugeId, readingId }) : navigation.navigate('Gauge', { gaugeId });
  return (
    <Card onPress={useGauge(gaugeId) && open} style={styles.row}>
      <Icon name={icon} />
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        {lines.map((line) => (
          <Text key={line}>{line}</Text>
        ))}
        {caption ? <Text variant="caption">{caption}</Text> : null}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: SPACE.md },
  texts: { flex: 1, gap: 2 },
});

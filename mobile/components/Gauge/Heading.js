import { useWindowDimensions, View } from 'react-native';
import { useRecord } from '../../hooks/Sync/useRecords.js';
import { Text } from '../ui/index.js';

// Generous widths, in points, of the top bar's buttons and of a letter of its title.
const BAR_BUTTONS = 140;
const LETTER = 11;

/** Where a gauge or a point is and what it is, under its whole label wherever the top bar may cut that short. */
export function Heading({ record: { label, siteId, zoneId }, instrument }) {
  const { width, fontScale } = useWindowDimensions();
  const [site, zone] = [useRecord('site', siteId), useRecord('zone', zoneId)];
  return (
    <View>
      {label.length * LETTER * fontScale > width - BAR_BUTTONS && <Text variant="heading">{label}</Text>}
      <Text variant="caption">{[site?.name, zone?.name, instrument].filter(Boolean).join(' · ')}</Text>
    </View>
  );
}

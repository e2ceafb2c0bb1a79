import { memo } from 'react';
import { View } from 'react-native';
import { gaugesAt, isDue } from '../../../domain/stops.js';
import { useCountedReadings } from '../../hooks/Reading/useReadings.js';
import { formatDate } from '../../utils/format.js';
import { PhotoTile, Whereabouts } from '../Plan/Whereabouts.js';
import { Beside, ProgressBar, Stack, Text } from '../ui/index.js';

/** How far the visit has come, which stop this is, and how to find it. */
export const StopHeading = memo(function StopHeading({ stop, stops, next }) {
  const photographed = useCountedReadings(gaugesAt(stop)[0].id).find(({ photos }) => photos.length > 0);
  const place = <Text variant="label" tone="secondary">{`${stops.indexOf(stop) + 1} of ${stops.length}`}</Text>;
  return (
    <Stack gap="sm">
      <ProgressBar label="Stops done" value={1 - stops.filter(isDue).length / stops.length} />
      <View>
        <Beside aside={place}>
          <Text variant="heading" role="heading" aria-level={2} aria-live="polite">
            {stop.label}
          </Text>
        </Beside>
        <Text variant="caption">
          {[stop.zone, next ? `Next: ${next.label}` : 'Last stop'].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Whereabouts of={stop}>
        {photographed && (
          <PhotoTile
            title={formatDate(photographed.takenAt)}
            label="Open the last photo"
            photo={photographed.photos.at(-1)}
          />
        )}
      </Whereabouts>
    </Stack>
  );
});

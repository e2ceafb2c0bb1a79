import { memo } from 'react';
import { View } from 'react-native';
import { gaugesAt, isDue } from '../../../domain/stops.js';
import { useLastPhoto } from '../../hooks/Reading/useReadings.js';
import { formatDate } from '../../utils/format.js';
import { PhotoTile, Whereabouts } from '../Plan/Whereabouts.js';
import { Beside, ProgressBar, Stack, Text } from '../ui/index.js';

/** How far the visit has come, and which stop this is. */
export const StopHeading = memo(function StopHeading({ stop, stops, next }) {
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
    </Stack>
  );
});

/** How to find a stop, with the last photo that was taken there. */
export const StopPictures = memo(function StopPictures({ stop }) {
  const last = useLastPhoto(gaugesAt(stop)[0].id);
  return (
    <Whereabouts of={stop}>
      {last && (
        <PhotoTile
          title={formatDate(last.takenAt)}
          label={`Open the last photo, of ${formatDate(last.takenAt)}`}
          photo={last}
        />
      )}
    </Whereabouts>
  );
});

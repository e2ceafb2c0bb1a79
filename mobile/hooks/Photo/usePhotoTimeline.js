import { useMemo } from 'react';
import { byTakenAt } from '../../../domain/time.js';
import { useReadings } from '../Reading/useReadings.js';

/** Every photo of a gauge's approved readings, newest first, each with its `reading`. All are known offline. */
export function usePhotoTimeline(gaugeId) {
  const { readings, loading } = useReadings(gaugeId);
  const photos = useMemo(
    () =>
      readings
        .filter(({ approval }) => approval === 'approved')
        .flatMap((reading) => reading.photos.map((photo) => ({ ...photo, reading })))
        .sort((a, b) => byTakenAt(b, a)),
    [readings],
  );
  return { photos, loading };
}

import { groupBy } from '../../../../domain/collections.js';
import { photoDate } from '../../../../domain/photos.js';
import { toMs } from '../../../../domain/time.js';
import { counts, selectDetails } from './details.js';
import { selectGauge, withDerived } from './gauges.js';
import { createMemo, NONE } from './memo.js';
import { selectRecord } from './records.js';

const rememberList = createMemo();
const rememberReading = createMemo();

const UPLOAD_STATES = { synced: 'uploaded', local: 'queued', refused: 'failed' };

const shownPhoto = (photo, reading) => ({
  ...photo,
  ...photoDate(photo.followsReading ? null : photo.takenAt, reading),
  uploadState: UPLOAD_STATES[photo.syncState],
  error: photo.refusal,
});

const inOrderTaken = (a, b) => toMs(a.takenAt) - toMs(b.takenAt) || toMs(a.createdAt) - toMs(b.createdAt);

/** Everything about a gauge that a reading's derived values depend on. */
const derivationOf = ({ type, alphaPerC, baseLengthMm, refTempC, baseline, replacements, zero, factor }) =>
  JSON.stringify([type, alphaPerC, baseLengthMm, refTempC, baseline, replacements, zero, factor]);

/** A gauge's readings, newest first, each with its derived values, photos and replies. */
export function selectReadings(state, gaugeId) {
  const gauge = selectGauge(state, gaugeId);
  if (!gauge) return NONE;
  const details = selectDetails(state, selectRecord(state, 'gauge', gaugeId));

  return rememberList(details, [gauge], () => {
    const derivation = derivationOf(gauge);
    const photosOf = groupBy(details.photos, ({ readingId }) => readingId);
    const repliesOf = groupBy(details.replies, ({ readingId }) => readingId);
    return details.readings.map((reading) => {
      const photos = photosOf.get(reading.id) ?? NONE;
      const replies = repliesOf.get(reading.id) ?? NONE;
      return rememberReading(reading, [derivation, ...photos, ...replies], () => ({
        ...withDerived(gauge, reading),
        photos: photos.map((photo) => shownPhoto(photo, reading)).sort(inOrderTaken),
        replies: [...replies].sort((a, b) => toMs(a.createdAt) - toMs(b.createdAt)),
      }));
    });
  });
}

export const selectLastPhoto = (state, gaugeId) =>
  selectReadings(state, gaugeId)
    .find((reading) => counts(reading) && reading.photos.length > 0)
    ?.photos.at(-1);

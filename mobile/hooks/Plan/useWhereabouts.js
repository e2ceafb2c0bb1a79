import { shallowEqual, useSelector } from 'react-redux';
import { toMs } from '../../../domain/time.js';
import { selectGroup } from '../../context/store/selectors/records.js';
import { useRecord } from '../Sync/useRecords.js';

// A gauge keeps one photo, but has two while a new one waits to be sent. That one counts, whatever the clock said.
const newestFirst = (a, b) => Boolean(b.isNew) - Boolean(a.isNew) || toMs(b.createdAt) - toMs(a.createdAt);

const selectPhotos = (state, gauges) =>
  gauges.flatMap(({ id }) => selectGroup(state, 'locationPhoto', 'gaugeId', id)).sort(newestFirst);

/** How to find a gauge, or a point by its `gauges`: a location `photo`, a `pin` on a `plan`, and `directions`. */
export function useWhereabouts(record) {
  const gauges = record.read ?? [record];
  const first = (field) => gauges.find((gauge) => gauge[field])?.[field] ?? null;
  const photos = useSelector((state) => selectPhotos(state, gauges), shallowEqual);
  const [photo = null] = photos;
  const plan = useRecord('plan', first('pin')?.planId);
  const directions = first('directions');
  return { gauges, photos, photo, plan, pin: first('pin'), directions, isKnown: Boolean(photo || plan || directions) };
}

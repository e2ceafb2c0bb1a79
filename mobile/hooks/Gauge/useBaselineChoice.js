import { chosenBaseline } from '../../../domain/baseline.js';
import { baselineReading } from '../../../domain/movement.js';
import { isDerived, SET_SPAN } from '../../../domain/points.js';
import { toMs } from '../../../domain/time.js';
import { formatDate, plural } from '../../utils/format.js';
import { nearestReading } from '../../utils/readingEntry.js';
import { useDialog, useToast } from '../Modal/useFeedback.js';
import { useReadingsLookup } from '../Reading/useReadings.js';
import { useRecords } from '../Sync/useRecords.js';
import { useSave } from '../Sync/useSave.js';

/** Moves a gauge's baseline. The other axes of its point go along, since they are measured from one visit. */
export function useBaselineChoice(gauge) {
  const { saveMany } = useSave();
  const { confirm } = useDialog();
  const toast = useToast();
  const readingsOf = useReadingsLookup();
  const axes = useRecords('gauge', { siteId: gauge.siteId }).filter(
    (other) => other.id === gauge.id || (gauge.pointId && other.pointId === gauge.pointId && !isDerived(other)),
  );
  const write = ({ id }, baseline) => ({ entity: 'gauge', id, fields: { baseline } });

  async function writesFrom(reading) {
    const writes = [write(gauge, chosenBaseline(reading))];
    for (const axis of axes.filter(({ id }) => id !== gauge.id)) {
      const own = nearestReading(await readingsOf(axis.id), reading);
      if (own && Math.abs(toMs(own.takenAt) - toMs(reading.takenAt)) <= SET_SPAN)
        writes.push(write(axis, chosenBaseline(own)));
    }
    return writes;
  }

  async function askAndSave(takenAt, writes) {
    const question = {
      title: `Measure from ${formatDate(takenAt)}?`,
      message: `This changes the movement of ${plural(gauge.readingCount, 'reading')}${writes.length > 1 ? ' on each axis of the point' : ''}, but no value. To undo it, make the reading of ${formatDate(gauge.baseline.takenAt)} the baseline again.`,
      confirmTitle: 'Move the baseline',
    };
    if (!(await confirm(question))) return;
    await saveMany(writes, { whole: true });
    toast('Baseline moved');
  }

  return {
    measureFrom: async (reading) => askAndSave(reading.takenAt, await writesFrom(reading)),
    measureFromEarliest: () =>
      askAndSave(
        gauge.firstTakenAt,
        axes.map((axis) => write(axis, null)),
      ),
    keep: async () => saveMany(await writesFrom(baselineReading(gauge)), { whole: true }),
  };
}

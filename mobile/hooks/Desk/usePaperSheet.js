import { useEffect, useMemo } from 'react';
import { gaugesAt } from '../../../domain/stops.js';
import { toMs } from '../../../domain/time.js';
import { startOfDay } from '../../utils/days.js';
import { formatDate, plural } from '../../utils/format.js';
import { checkDetails, refusing, withOrigins } from '../../utils/readingEntry.js';
import { idsFrom } from '../../utils/records.js';
import { useDraftForm } from '../Form/useDraftForm.js';
import { useDialog } from '../Modal/useFeedback.js';
import { useEntryChecks } from '../Reading/useEntryChecks.js';
import { useEntryQuestions } from '../Reading/useEntryQuestions.js';
import { useReadingsLookup } from '../Reading/useReadings.js';
import { useRound } from '../Reading/useRound.js';
import { typedStudMovement } from '../Reading/useStopForm.js';
import { useClock } from '../Sync/useClock.js';
import { useRecord } from '../Sync/useRecords.js';
import { useSave } from '../Sync/useSave.js';

/** What can be typed on each line. */
export const SHEET_COLUMNS = ['asRead', 'tempC', 'comment'];

export const cellName = (column, gauge) => `${column}:${gauge.id}`;

/** The field whose temperature a gauge takes when its line has none. */
export const sharedTempName = ({ indoor }) => (indoor ? 'indoorC' : 'outdoorC');

const gaugesOf = (stop) => gaugesAt(stop).filter(({ status }) => status === 'active');

/**
 * One visit's readings of a site's `gauges`, typed from paper. Blank lines are left out, a point needs all its axes or
 * none, and each figure passes the checks and questions of the reading form. It is saved as a finished visit.
 */
export function usePaperSheet(siteId, onSaved) {
  const { stops, zoneOf } = useRound(siteId);
  const gauges = useMemo(() => stops.flatMap(gaugesOf), [stops]);
  const { errorOf, agreedEntry } = useEntryChecks(siteId);
  const { acceptsStuds } = useEntryQuestions();
  const { confirm } = useDialog();
  const readingsOf = useReadingsLookup();
  const { saveMany } = useSave();
  const clock = useClock();

  function checkLine(values, gauge) {
    const [asRead, ownTemp, comment] = SHEET_COLUMNS.map((column) => values[cellName(column, gauge)]);
    const tempName = ownTemp === null ? sharedTempName(gauge) : cellName('tempC', gauge);
    const { takenAt, [tempName]: tempC } = values;
    const { fields, errors } = checkDetails({ tempC, takenAt, comment }, clock.now());
    const problems = {
      takenAt: errors?.takenAt,
      [cellName('asRead', gauge)]: errorOf(gauge, asRead, toMs(takenAt) ?? clock.now()),
      [tempName]: errors?.tempC,
      [cellName('comment', gauge)]: errors?.comment,
    };
    return { gauge, asRead, details: fields, ...refusing(problems) };
  }

  function check(values) {
    const isTyped = (gauge) => SHEET_COLUMNS.some((column) => values[cellName(column, gauge)] !== null);
    const typed = stops
      .filter((stop) => gaugesOf(stop).some(isTyped))
      .map((stop) => ({ stop, lines: gaugesOf(stop).map((gauge) => checkLine(values, gauge)) }));
    const errors = Object.assign(
      { takenAt: !values.takenAt && 'Required', form: typed.length === 0 && 'Type at least one value.' },
      ...typed.flatMap(({ lines }) => lines.map((line) => line.errors)),
    );
    return refusing(errors) ?? { fields: { typed, takenAt: values.takenAt } };
  }

  /** Two people may pick up the same sheet. */
  async function isNewSheet(lines, takenAt) {
    const [from, histories] = [startOfDay(takenAt), await Promise.all(lines.map(({ gauge }) => readingsOf(gauge.id)))];
    const count = histories.filter((readings) => readings.some((one) => startOfDay(one.takenAt) === from)).length;
    if (count === 0) return true;
    return confirm({
      title: `${plural(count, 'gauge was', 'gauges were')} already read on ${formatDate(takenAt)}`,
      message: 'This sheet may have been typed up before. Saving adds a second reading to each.',
      confirmTitle: 'Save anyway',
      cancelTitle: 'Check again',
    });
  }

  async function onSubmit({ typed, takenAt }, { draft }) {
    const allLines = typed.flatMap(({ lines }) => lines);
    if (!(await isNewSheet(allLines, takenAt))) return;
    const writes = [{ entity: 'visit', id: draft.id, fields: { siteId, startedAt: takenAt, endedAt: takenAt } }];
    for (const { stop, lines } of typed) {
      for (const { gauge, asRead, details } of lines) {
        const given = { id: idsFrom(draft.id)(gauge.id), asRead, takenAt: toMs(takenAt) };
        const options = { name: cellName('asRead', gauge), zeroesItself: stop.layout === 'three-stud' };
        const entry = await agreedEntry(gauge, given, options);
        if (!entry) return;
        const { id, ...figures } = entry.reading;
        const fields = { ...figures, ...withOrigins(details, details), gaugeId: gauge.id, visitId: draft.id };
        writes.push(entry.zeroEdit, { entity: 'reading', id, fields });
      }
      const byAxis = Object.fromEntries(lines.map(({ gauge, asRead }) => [gauge.axis, asRead]));
      if (!(await acceptsStuds(typedStudMovement(stop, byAxis, takenAt)?.warning))) return;
    }
    await saveMany(writes.filter(Boolean));
    onSaved(allLines.length);
    await draft.clear();
  }

  const cells = gauges.flatMap((gauge) => SHEET_COLUMNS.map((column) => [cellName(column, gauge), null]));
  const initial = { takenAt: null, outdoorC: null, indoorC: null, ...Object.fromEntries(cells) };
  const form = useDraftForm(`sheet:${siteId}`, { initial, check, onSubmit });

  // A kill just after a save leaves its draft behind, and the next sheet typed into that would replace the saved one.
  const { id, restored, clear } = form.draft;
  const isSpent = Boolean(useRecord('visit', id)) && restored;
  useEffect(() => {
    if (isSpent) clear();
  }, [isSpent, clear]);

  return { form, gauges, zoneOf };
}

import { StyleSheet } from 'react-native';
import { datesIn, formatPeriod } from '../../../domain/dates.js';
import { GAUGE_TYPES } from '../../../domain/gauges.js';
import { tidy } from '../../../domain/numbers.js';
import { isSurprising } from '../../../domain/plausibility.js';
import { siteZone } from '../../../domain/sites.js';
import { toMs } from '../../../domain/time.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { SPACE } from '../../styles/theme.js';
import { formatCount, plural } from '../../utils/format.js';
import { destinationOf } from '../../utils/importForm.js';
import { TrendLine } from '../Chart/TrendLine.js';
import { SwitchField } from '../Form/index.js';
import { Banner, Button, Card, ListItem, Row, Stack } from '../ui/index.js';
import { SkippedRows } from './SkippedRows.js';

const CHANGES_SHOWN = 10;

const COUNTS = {
  duplicates: ['Already here', 'Their times have a reading'],
  deleted: ['Deleted here', 'These stay deleted'],
  kept: ['Typed or edited here', 'These keep the value that they have here'],
  droppedTemperatures: ['Impossible temperatures', 'Left blank; the values are kept'],
};

/** What an import would do, from its dry run. `onOffset(gaugeId, offset)` runs it again with that zero. */
export function ImportPreview({ site, gauges, preview, correct, onCorrect, onOffset }) {
  const { unit } = useUnits();
  const { imported, changed, unreadColumns, mapping } = preview;
  // At the site, a date in the file is that same day, wherever the device is.
  const dates = datesIn(siteZone(site));
  const outcomes = preview.gauges.map((outcome) => {
    const series = mapping.series.find(
      ({ gaugeId, newGauge }) => gaugeId === outcome.gaugeId || newGauge?.label === outcome.label,
    );
    const gauge = destinationOf(series, gauges);
    return { ...outcome, gauge, series, format: unit(GAUGE_TYPES[gauge?.type ?? 'crack'].unit).format };
  });
  const changes = outcomes.flatMap((outcome) => outcome.changes.map((change) => ({ ...outcome, ...change })));
  return (
    <>
      {unreadColumns.length > 0 && (
        <Banner
          tone="warning"
          title={`The text in ${unreadColumns.map((name) => `“${name}”`).join(', ')} is not imported`}
          message="To keep it, press Change and make the column a comment."
        />
      )}
      <Card title={imported > 0 ? `${plural(imported, 'reading')} to import` : 'Nothing new to import'}>
        {outcomes.map((outcome) => (
          <GaugeOutcome key={outcome.gaugeId} {...outcome} dates={dates} onOffset={onOffset} />
        ))}
        {Object.entries(COUNTS).map(
          ([name, [label, note]]) =>
            preview[name] > 0 && <Row key={name} label={label} value={formatCount(preview[name])} note={note} />,
        )}
      </Card>
      {changed > 0 && (
        <Card title={`${plural(changed, 'value has', 'values have')} changed in the file`}>
          {changes.slice(0, CHANGES_SHOWN).map(({ gaugeId, label, takenAt, from, to, format }) => (
            <Row
              key={gaugeId + takenAt}
              label={`${label}, ${dates.formatDateTime(takenAt)}`}
              value={`${format(from)} → ${format(to)}`}
            />
          ))}
          <SwitchField
            label="Correct them here too"
            hint="Undoing the import takes this back."
            value={correct}
            onChange={onCorrect}
          />
        </Card>
      )}
      <SkippedRows {...preview} />
    </>
  );
}

function GaugeOutcome({
  gaugeId,
  gauge,
  label,
  imported,
  duplicates,
  from,
  to,
  buckets,
  outOfRange,
  series,
  format,
  dates,
  onOffset,
}) {
  const end = buckets.length > 0 && { value: buckets.at(-1).mean, takenAt: to };
  // A few such values are a logger's error codes, which no offset would help.
  const needsOffset = Boolean(series.unit) && series.offset == null && outOfRange?.count > (imported + duplicates) / 10;
  const [low, high] = [Math.min(...buckets.map(({ min }) => min)), Math.max(...buckets.map(({ max }) => max))];
  const summary = end
    ? `${formatCount(imported)} new · ${format(low)} to ${format(high)}\n${formatPeriod(dates, from, to)}`
    : 'No readings';
  const points = buckets.map(({ at, mean }) => ({ x: toMs(at), y: mean }));
  return (
    <Stack gap="xs">
      <ListItem
        title={label}
        subtitle={summary}
        right={<TrendLine label={`Chart of ${label} in the file`} points={points} width={100} />}
      />
      {needsOffset && <OffsetOffer {...outOfRange} onOffset={(zero) => onOffset(gaugeId, zero)} />}
      {imported > 0 && gauge?.latest && isSurprising(gauge, end, gauge.latest) ? (
        <Banner
          tone="warning"
          title="These values are far from the gauge’s own"
          message={`The file ends near ${format(end.value)}, and the gauge’s latest reading is ${format(gauge.latest.value)}. Check the column, the unit and the zero.`}
        />
      ) : null}
    </Stack>
  );
}

function OffsetOffer({ count, firstValue, onOffset }) {
  const offset = Math.round(firstValue);
  return (
    <Banner
      tone="warning"
      title={`${plural(count, 'value is', 'values are')} beyond this gauge’s range`}
      message={`The first is ${tidy(firstValue)}. If the file holds whole widths, as from a caliper or a logger, a zero keeps the movement between them.`}
    >
      <Button
        variant="secondary"
        title={`Use a zero of ${offset}`}
        onPress={() => onOffset(offset)}
        style={styles.offer}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({ offer: { marginTop: SPACE.sm } });

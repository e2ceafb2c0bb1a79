import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { gaugeChart } from '../../../domain/chart/charts.js';
import { isSurprising } from '../../../domain/plausibility.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { SPACE } from '../../styles/theme.js';
import { formatCount, formatDateTime, plural } from '../../utils/format.js';
import { Chart } from '../Chart/Chart.js';
import { Banner, Button, Card, Row } from '../ui/index.js';
import { SkippedRows } from './SkippedRows.js';

/** What an import would do, from its dry run. `onOffset(offset)` runs it again with that offset. */
export function ImportPreview({ gauge, preview, offset, onOffset }) {
  const { unit } = useUnits();
  const { imported, duplicates, from, to, buckets, outOfRange, droppedTemperatures, readAs } = preview;
  const chart = useMemo(
    () => gaugeChart(gauge, { buckets, unit, series: { raw: true, tempC: buckets.some(({ tempC }) => tempC) } }),
    [gauge, buckets, unit],
  );
  const end = buckets.length > 0 && { value: buckets.at(-1).mean, takenAt: to };
  // A few such values are a logger's error codes, which no offset would help.
  const needsOffset = !offset && outOfRange?.count > (imported + duplicates) / 10;
  if (needsOffset && buckets.length === 0) return <OffsetOffer {...outOfRange} onOffset={onOffset} />;

  const { format } = unit(gauge.unit);
  return (
    <>
      {needsOffset && <OffsetOffer {...outOfRange} onOffset={onOffset} />}
      {imported > 0 && isSurprising(gauge, end, gauge.latest) && (
        <Banner
          tone="warning"
          title="These values are far from the gauge’s own"
          message={`The file ends near ${format(end.value)}, and the gauge’s latest reading is ${format(gauge.latest.value)}. Check the column, the unit and the offset.`}
        />
      )}
      <Card title={imported > 0 ? `${plural(imported, 'reading')} to import` : 'Nothing new to import'}>
        {buckets.length > 0 && <Chart label="Chart of the file" chart={chart} />}
        {from ? <Row label="From" value={formatDateTime(from)} /> : null}
        {to ? <Row label="To" value={formatDateTime(to)} /> : null}
        {readAs.fileGauge ? <Row label="Gauge in the file" value={readAs.fileGauge.label} /> : null}
        {offset ? <Row label="Offset taken off" value={String(offset)} /> : null}
        {duplicates > 0 && (
          <Row label="Duplicates" value={formatCount(duplicates)} note="Their times already have a reading" />
        )}
        {droppedTemperatures > 0 && (
          <Row
            label="Impossible temperatures"
            value={formatCount(droppedTemperatures)}
            note="Left blank; the values are kept"
          />
        )}
      </Card>
      <SkippedRows {...preview} />
    </>
  );
}

function OffsetOffer({ count, firstValue, onOffset }) {
  const offset = Math.round(firstValue);
  return (
    <Banner
      tone="warning"
      title={`${plural(count, 'value is', 'values are')} beyond this gauge’s range`}
      message={`The first is ${firstValue}. If the file holds whole widths, as from a caliper or a logger, an offset keeps the movement between them. It is recorded with the import.`}
    >
      <Button
        variant="secondary"
        title={`Use an offset of ${offset}`}
        onPress={() => onOffset(offset)}
        style={styles.offer}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({ offer: { marginTop: SPACE.sm } });

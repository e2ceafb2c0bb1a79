import { useMemo } from 'react';
import { levelRank } from '../../../domain/levels.js';
import { continuousValue } from '../../../domain/movement.js';
import { toMs } from '../../../domain/time.js';
import { useSeries } from '../../hooks/Chart/useSeries.js';
import { useSort } from '../../hooks/Desk/useSort.js';
import { useFigures } from '../../hooks/Gauge/useGauges.js';
import { formatAgo } from '../../utils/format.js';
import { LevelChip } from '../Alerts/LevelChip.js';
import { TrendLine } from '../Chart/TrendLine.js';
import { Chip } from '../ui/index.js';
import { CellText, MovementCell, NameCell } from './Cells.js';
import { Table } from './Table.js';

// So that the reading error of a calm gauge does not fill its line's height.
const LEAST_SPAN = { mm: 2, deg: 0.2, pctRH: 20 };

function TrendCell({ row: gauge }) {
  const { buckets, loading } = useSeries(gauge.id, { points: 40 });
  const { replacements } = gauge;
  const points = useMemo(
    () =>
      buckets.map(({ at, mean }) => ({
        x: toMs(at),
        y: continuousValue({ replacements }, { value: mean, takenAt: at }),
      })),
    [buckets, replacements],
  );
  return (
    !loading &&
    points.length > 1 && (
      <TrendLine
        label={`Trend of ${gauge.label}`}
        points={points}
        leastSpan={LEAST_SPAN[gauge.unit]}
        width={84}
        height={24}
      />
    )
  );
}

function LatestCell({ row: gauge }) {
  const { formatMain } = useFigures(gauge);
  return gauge.latest && <CellText>{formatMain(gauge.latest)}</CellText>;
}

const LEVEL = {
  title: 'Level',
  width: 148,
  sortKey: ({ level }) => (level ? levelRank(level) : null),
  Cell: ({ row }) =>
    row.status === 'archived' ? <Chip icon="archive-outline" label="Archived" /> : <LevelChip level={row.level} />,
};

const COLUMNS = [
  {
    title: 'Gauge',
    width: 150,
    grow: 2,
    opens: true,
    sortKey: ({ label }) => label,
    Cell: ({ row }) => <NameCell name={row.label} record={row} />,
  },
  LEVEL,
  { title: 'Latest', width: 88, right: true, optional: true, Cell: LatestCell },
  {
    title: 'Movement',
    width: 104,
    right: true,
    largestFirst: true,
    sortKey: ({ movement }) => (movement === null ? null : Math.abs(movement)),
    Cell: ({ row }) => <MovementCell gauge={row} />,
  },
  { title: 'Trend', width: 96, Cell: TrendCell },
  {
    title: 'Zone',
    width: 100,
    grow: 1,
    optional: true,
    sortKey: ({ zoneName }) => zoneName,
    Cell: ({ row }) => <CellText>{row.zoneName}</CellText>,
  },
  {
    title: 'Last read',
    width: 108,
    optional: true,
    sortKey: ({ latest }) => toMs(latest?.takenAt),
    Cell: ({ row }) => row.latest && <CellText>{formatAgo(row.latest.takenAt)}</CellText>,
  },
];
const WITHOUT_LEVEL = COLUMNS.filter((column) => column !== LEVEL);

/** `gauges` are those of `useGaugeTable`. */
export function GaugeTable({ gauges, onChoose, ...props }) {
  const columns = gauges.some(({ level, status }) => level || status === 'archived') ? COLUMNS : WITHOUT_LEVEL;
  const sorted = useSort(gauges, columns);
  return <Table label="Gauges" columns={columns} {...sorted} onPress={onChoose} onArrow={onChoose} {...props} />;
}

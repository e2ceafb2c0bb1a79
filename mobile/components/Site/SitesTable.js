import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { levelRank, LEVELS } from '../../../domain/levels.js';
import { describeDue, isThisWeek } from '../../../domain/schedule.js';
import { useSort } from '../../hooks/Desk/useSort.js';
import { useSiteOverviews } from '../../hooks/Site/useSites.js';
import { formatAgo } from '../../utils/format.js';
import { matcher } from '../../utils/search.js';
import { siteText } from '../../utils/siteWords.js';
import { LevelChip } from '../Alerts/LevelChip.js';
import { CellText, MovementCell, NameCell } from '../Desk/Cells.js';
import { Table } from '../Desk/Table.js';
import { EmptyState, Inline, SearchBox } from '../ui/index.js';
import { DueChip } from './SiteChips.js';

const textColumn = (title, field, size) => ({
  title,
  ...size,
  sortKey: (site) => site[field] || null,
  Cell: ({ row }) => <CellText>{row[field]}</CellText>,
});

function DueCell({ row: { nextVisit } }) {
  if (isThisWeek(nextVisit)) return <DueChip nextVisit={nextVisit} />;
  return nextVisit && <CellText>{describeDue(nextVisit)}</CellText>;
}

// No tilt can pass this many degrees, so taking it off sorts tilts below all lengths.
const HALF_TURN = 180;

const COLUMNS = [
  {
    title: 'Level',
    width: 148,
    sortKey: ({ level }) => (level ? levelRank(level) : null),
    Cell: ({ row }) => <LevelChip level={row.level} />,
  },
  textColumn('Reference', 'reference', { width: 100 }),
  {
    title: 'Site',
    width: 160,
    grow: 3,
    opens: true,
    sortKey: ({ name }) => name,
    Cell: ({ row }) => <NameCell name={row.name} record={row} />,
  },
  textColumn('Client', 'client', { width: 120, grow: 2, optional: true }),
  {
    title: 'Last read',
    width: 108,
    sortKey: ({ lastRead }) => lastRead,
    Cell: ({ row }) => row.lastRead !== null && <CellText>{formatAgo(row.lastRead)}</CellText>,
  },
  { title: 'Next due', width: 148, sortKey: ({ nextVisit }) => nextVisit?.inDays, Cell: DueCell },
  textColumn('Assignee', 'assignee', { width: 100, grow: 1, optional: true }),
  {
    title: 'Worst movement',
    width: 144,
    right: true,
    largestFirst: true,
    sortKey: ({ furthestMoved: gauge }) => gauge && Math.abs(gauge.movement) - (gauge.unit === 'deg' ? HALF_TURN : 0),
    Cell: ({ row }) => row.furthestMoved && <MovementCell gauge={row.furthestMoved} />,
  },
];

const textOf = (site) => [siteText(site), site.assignee, LEVELS[site.level]?.name].filter(Boolean).join(' ');

/** Sites in a wide window. Its children stand beside the box that filters it. */
export function SitesTable({ sites, empty, children }) {
  const navigation = useNavigation();
  const overviews = useSiteOverviews(sites);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const found = useMemo(() => {
    const matches = matcher(query);
    return query ? overviews.filter((site) => matches(textOf(site))) : overviews;
  }, [overviews, query]);
  const sorted = useSort(found, COLUMNS, { by: 'Level' });
  const open = useCallback((site) => navigation.navigate('Site', { siteId: site.id }), [navigation]);
  return (
    <>
      <Inline gap="md">
        <View style={styles.filter}>
          <SearchBox label="Filter by site, client, assignee or level" value={typed} onChange={setTyped} />
        </View>
        {children}
      </Inline>
      <Table
        label="Sites"
        columns={COLUMNS}
        {...sorted}
        onPress={open}
        empty={query ? <EmptyState icon="search" title="Nothing found" message="Try fewer or other words." /> : empty}
      />
    </>
  );
}

const styles = StyleSheet.create({ filter: { flexGrow: 1, flexBasis: 240 } });

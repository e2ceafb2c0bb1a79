import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAUGE_TYPES, MATERIALS } from '../../../domain/gauges.js';
import { CellText } from '../../components/Desk/Cells.js';
import { GaugesEditSheet } from '../../components/Desk/GaugesEditSheet.js';
import { Table } from '../../components/Desk/Table.js';
import { SiteGate } from '../../components/Sync/Gates.js';
import { Button, EmptyState, Icon, Inline, Screen, SearchBox, Stack } from '../../components/ui/index.js';
import { useRound } from '../../hooks/Reading/useRound.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { SPACE, WIDE_COLUMN } from '../../styles/theme.js';
import { plural } from '../../utils/format.js';
import { matcher } from '../../utils/search.js';

const settingColumn = (title, width, write) => ({
  title,
  width,
  grow: 1,
  optional: true,
  Cell: function SettingCell({ row }) {
    return <CellText>{write(row, useUnits().unit)}</CellText>;
  },
});

const materialOf = ({ alphaPerC }) => MATERIALS.find((one) => one.alphaPerC === alphaPerC)?.name ?? 'Another material';

function PickCell({ row }) {
  return (
    <>
      <Icon name={row.picked ? 'checkbox' : 'square-outline'} tone={row.picked ? 'line' : 'secondary'} size={20} />
      <CellText variant="label">{row.label}</CellText>
    </>
  );
}

const COLUMNS = [
  { title: 'Gauge', width: 180, grow: 3, opens: true, Cell: PickCell },
  settingColumn('Zone', 110, ({ zoneName }) => zoneName),
  settingColumn('Where', 90, ({ status, indoor }) =>
    status === 'archived' ? 'Archived' : indoor ? 'Indoors' : 'Outdoors',
  ),
  settingColumn('Base length', 100, ({ baseLengthMm }, unit) => baseLengthMm && unit('mm').format(baseLengthMm)),
  settingColumn('Material', 140, (row) => row.baseLengthMm && materialOf(row)),
  settingColumn('Reference', 90, (row, unit) => row.baseLengthMm && unit('C').format(row.refTempC)),
];

/** A point is picked whole, and shows the settings of its first gauge. */
function tableRow(row, zoneName) {
  const gauges = row.entity === 'point' ? Object.values(row.gauges) : [row];
  return { ...(row.read?.[0] ?? gauges[0]), id: row.id, label: row.label, zoneName, gauges };
}

const textOf = ({ label, model, type, zoneName = '' }) => `${label} ${model} ${GAUGE_TYPES[type].name} ${zoneName}`;

export function GaugesEditScreen({ route }) {
  return <SiteGate siteId={route.params.siteId}>{(site) => <GaugesEdit siteId={site.id} />}</SiteGate>;
}

function GaugesEdit({ siteId }) {
  const { rows, zoneOf } = useRound(siteId);
  const [typed, setTyped] = useState('');
  const [picks, setPicks] = useState({});
  const [editing, setEditing] = useState(false);
  const all = useMemo(
    () => rows.map((row) => tableRow(row, zoneOf(row))).filter(({ gauges }) => gauges.length > 0),
    [rows, zoneOf],
  );
  const matches = matcher(typed);
  const found = all.filter((row) => matches(textOf(row))).map((row) => ({ ...row, picked: Boolean(picks[row.id]) }));
  const picked = all.filter(({ id }) => picks[id]);
  const allPicked = found.length > 0 && found.every((row) => row.picked);
  const toggle = useCallback(({ id }) => setPicks((old) => ({ ...old, [id]: !old[id] })), []);
  const pickFound = () => setPicks({ ...picks, ...Object.fromEntries(found.map(({ id }) => [id, true])) });

  const title = picked.length > 0 ? `Change ${plural(picked.length, 'gauge')}` : 'Change';
  const footer = <Button title={title} disabled={picked.length === 0} onPress={() => setEditing(true)} />;
  return (
    <Screen wide scroll={false} footer={footer}>
      <Stack style={styles.content}>
        <Inline gap="md">
          <View style={styles.filter}>
            <SearchBox label="Filter by label, zone or model" value={typed} onChange={setTyped} />
          </View>
          <Button
            variant="secondary"
            title={allPicked ? 'Choose none' : `Choose all ${found.length}`}
            onPress={allPicked ? () => setPicks({}) : pickFound}
          />
        </Inline>
        <Table
          label="Gauges"
          columns={COLUMNS}
          rows={found}
          onPress={toggle}
          empty={<EmptyState icon="search" title="No gauges found" />}
        />
      </Stack>
      {editing && picked.length > 0 && (
        <GaugesEditSheet
          {...{ title, siteId }}
          gauges={picked.flatMap(({ gauges }) => gauges)}
          onClose={() => setEditing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...WIDE_COLUMN, flex: 1, padding: SPACE.lg },
  filter: { flexGrow: 1, flexBasis: 260 },
});

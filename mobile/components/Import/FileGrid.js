import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { COLUMN_ROLES } from '../../../domain/schemas/imports.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { SPACE, themed, TOUCH } from '../../styles/theme.js';
import { Sheet } from '../Modal/Sheet.js';
import { Icon, ListItem, Text, Touchable } from '../ui/index.js';

/** A table's first rows under each column's role. `onChange` gets the `roles` or `headerRows` that the user chose. */
export function FileGrid({ table, settings: { roles, headerRows = [] }, onChange }) {
  const styles = useStyles();
  const [choosing, setChoosing] = useState(null);
  const { notify } = useDialog();
  const change = (patch) =>
    onChange(patch).catch(({ message }) => notify({ title: 'The file cannot be read that way', message }));

  function setRole(role) {
    // A table has one clock, and the dates that were guessed give way to those that are chosen.
    const others = Object.entries(roles).map(([name, old]) => [
      name,
      old === role && ['time', 'clock'].includes(role) ? 'none' : old,
    ]);
    setChoosing(null);
    change({ roles: { ...Object.fromEntries(others), [choosing]: role } });
  }

  const isHeader = (line) => table.isTurned || headerRows.includes(line);
  const toggleHeader = (line) =>
    change({
      headerRows: isHeader(line) ? headerRows.filter((one) => one !== line) : [...headerRows, line],
      roles: undefined,
    });
  const cellsOf = (cells, variant) =>
    cells.map((cell, index) => (
      <Text
        key={index}
        variant={variant}
        tone={roles[table.columns[index]] === 'none' ? 'secondary' : 'ink'}
        numberOfLines={1}
        style={styles.cell}
      >
        {cell}
      </Text>
    ));

  return (
    <>
      <ScrollView horizontal style={styles.frame}>
        <View>
          <View style={styles.row}>
            <Text variant="caption" style={styles.margin}>
              Header
            </Text>
            {table.columns.map((name) => (
              <Touchable
                key={name}
                aria-label={`${name}: ${COLUMN_ROLES[roles[name]]}`}
                onPress={() => setChoosing(name)}
                style={[styles.cell, styles.role, roles[name] !== 'none' && styles.used]}
              >
                <Text variant="label" tone={roles[name] === 'none' ? 'secondary' : 'accent'}>
                  {COLUMN_ROLES[roles[name]]}
                </Text>
                <Icon name="chevron-down" tone="secondary" size={14} />
              </Touchable>
            ))}
          </View>
          {table.top.map(({ line, cells }, index) => (
            <Touchable
              key={index}
              role="checkbox"
              aria-checked={isHeader(line)}
              aria-label={`Line ${line} is a header`}
              disabled={table.isTurned}
              onPress={() => toggleHeader(line)}
              style={[styles.row, styles.tall]}
            >
              <View style={styles.margin}>
                <Icon name={isHeader(line) ? 'checkbox' : 'square-outline'} size={20} />
              </View>
              {cellsOf(cells, isHeader(line) ? 'label' : 'caption')}
            </Touchable>
          ))}
          {table.rows.map(({ cells }, index) => (
            <View key={index} style={styles.row}>
              <View style={styles.margin} />
              {cellsOf(cells, 'caption')}
            </View>
          ))}
        </View>
      </ScrollView>
      {table.isTurned && <Text variant="caption">The file’s dates run across the top. It is shown turned.</Text>}
      {choosing !== null && (
        <Sheet title={`What is in “${choosing}”?`} onClose={() => setChoosing(null)}>
          {Object.entries(COLUMN_ROLES).map(([role, title]) => (
            <ListItem
              key={role}
              title={title}
              chevron={false}
              right={role === roles[choosing] && <Icon name="checkmark" />}
              onPress={() => setRole(role)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const useStyles = themed((colors) => ({
  frame: { marginHorizontal: -SPACE.lg, borderTopWidth: 1, borderColor: colors.divider },
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: colors.divider },
  tall: { minHeight: TOUCH },
  margin: { width: 68, paddingLeft: SPACE.lg },
  cell: { width: 132, padding: SPACE.sm },
  role: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  used: { backgroundColor: colors.accentTint },
}));

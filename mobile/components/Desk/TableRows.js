import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { SPACE, themed } from '../../styles/theme.js';
import { Icon, Touchable } from '../ui/index.js';
import { CellText } from './Cells.js';

const sizeOf = ({ width, grow = 0, right }) => ({
  flexBasis: width,
  flexGrow: grow,
  justifyContent: right ? 'flex-end' : 'flex-start',
});

export function HeadingRow({ columns, sort, onSort, height }) {
  const styles = useStyles();
  return (
    <View role="row" aria-rowindex={1} style={[styles.row, styles.headings, { height }]}>
      {columns.map((column) => {
        const order = column.title === sort?.by ? (sort.descending ? 'descending' : 'ascending') : undefined;
        const title = (
          <CellText variant="label" tone={order ? 'accent' : 'secondary'}>
            {column.title}
          </CellText>
        );
        return (
          <View key={column.title} role="columnheader" aria-sort={order} style={[styles.cell, sizeOf(column)]}>
            {onSort && column.sortKey ? (
              <Touchable repeatable onPress={() => onSort(column)} style={styles.button}>
                {title}
                {order && <Icon name={sort.descending ? 'arrow-down' : 'arrow-up'} size={14} />}
              </Touchable>
            ) : (
              title
            )}
          </View>
        );
      })}
    </View>
  );
}

export function TableCell({ column, children }) {
  return (
    <View role="cell" style={[useStyles().cell, sizeOf(column)]}>
      {children}
    </View>
  );
}

/** A pointer may press anywhere on it. The keyboard stops once, at its button, which is noted in `buttons` by id. */
export const TableRow = memo(function TableRow({ columns, row, height, chosen, buttons, onPress }) {
  const styles = useStyles();
  const press = () => onPress(row);
  const state =
    'picked' in row ? { role: 'checkbox', 'aria-checked': row.picked } : { role: 'button', 'aria-current': chosen };
  function note(button) {
    if (button) buttons.set(row.id, button);
    else buttons.delete(row.id);
  }
  return (
    <Pressable
      accessible={false}
      tabIndex={null}
      onPress={press}
      style={({ hovered, pressed }) => [
        styles.row,
        { height },
        (hovered || pressed) && styles.hovered,
        chosen && styles.chosen,
      ]}
    >
      {columns.map(({ Cell, ...column }) => (
        <TableCell key={column.title} column={column}>
          {column.opens ? (
            <Pressable ref={note} {...state} onPress={press} style={styles.button}>
              <Cell row={row} />
            </Pressable>
          ) : (
            <Cell row={row} />
          )}
        </TableCell>
      ))}
    </Pressable>
  );
});

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', paddingHorizontal: SPACE.sm, borderBottomWidth: 1, borderColor: colors.divider },
  headings: { backgroundColor: colors.card, borderColor: colors.border },
  hovered: { backgroundColor: colors.page },
  chosen: { backgroundColor: colors.accentTint, boxShadow: `inset 3px 0 0 ${colors.line}` },
  cell: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACE.xs, paddingHorizontal: 6 },
  button: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', alignSelf: 'stretch', gap: SPACE.xs },
}));

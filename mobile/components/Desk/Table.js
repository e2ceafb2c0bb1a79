import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { DESK, RADIUS, SHADOW, SPACE, themed } from '../../styles/theme.js';
import { HeadingRow, TableRow } from './TableRows.js';

const ARROW_STEPS = { ArrowDown: 1, ArrowUp: -1 };
const STICKY = [0];

// A sort then changes the text of the rows in view, and does not make them anew.
const positionOf = (row, index) => String(index);

/** Drops `optional` columns, the last first, until the rest fit. */
function fitting(columns, width) {
  const spare = columns.findLast(({ optional }) => optional);
  const needed = columns.reduce((sum, column) => sum + column.width, 2 * SPACE.sm);
  return spare && needed > width
    ? fitting(
        columns.filter((column) => column !== spare),
        width,
      )
    : columns;
}

/**
 * A virtual table that fills its parent. A column is `{title, width, grow, right, optional, Cell}`, where `Cell` is
 * given the `row`. The one that `opens` the row takes the keyboard: Enter calls `onPress(row)`, and the arrows go to
 * the next row and call `onArrow(row)`. A row with `picked` is a checkbox.
 * `sort` and `onSort` are those of `useSort`. Keep all of these stable.
 */
export function Table({ label, columns, rows, sort, onSort, chosenId, onPress, onArrow, empty }) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const height = Math.ceil(DESK.row * window.fontScale);
  const [{ width, height: frameHeight }, setFrame] = useState({ width: Infinity, height: Infinity });
  const shown = useMemo(() => fitting(columns, width), [columns, width]);
  const list = useRef(null);
  const scrolled = useRef(0);
  const [buttons] = useState(() => new Map());

  function takeKey(event) {
    const at = rows.findIndex(({ id }) => buttons.get(id) === event.target);
    const next = at >= 0 && rows[at + ARROW_STEPS[event.key]];
    if (next) {
      event.preventDefault();
      buttons.get(next.id)?.focus();
      onArrow?.(next);
    } else if (at >= 0 && event.key === ' ' && 'picked' in rows[at]) {
      event.preventDefault();
      onPress(rows[at]);
    }
  }

  const reveal = useEffectEvent((id) => {
    const index = rows.findIndex((row) => row.id === id);
    const below = index * height - scrolled.current;
    if (index >= 0 && (below < 0 || below + 2 * height > frameHeight))
      list.current.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  });
  useEffect(() => reveal(chosenId), [chosenId, frameHeight]);

  return (
    // A screen that is covered by another reports no width in a browser.
    <View style={styles.frame} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}>
      <View role="table" aria-label={label} aria-rowcount={rows.length + 1} onKeyDown={takeKey} style={styles.table}>
        <FlatList
          ref={list}
          data={rows}
          keyExtractor={positionOf}
          ListHeaderComponent={<HeadingRow columns={shown} sort={sort} onSort={onSort} height={height} />}
          stickyHeaderIndices={STICKY}
          renderItem={({ item, index }) => (
            <View role="row" aria-rowindex={index + 2}>
              <TableRow {...{ columns: shown, row: item, height, buttons, onPress }} chosen={item.id === chosenId} />
            </View>
          )}
          getItemLayout={(data, index) => ({ length: height, offset: (index + 1) * height, index })}
          initialNumToRender={Math.ceil(window.height / height)}
          windowSize={2}
          onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
          keyboardShouldPersistTaps="handled"
        />
      </View>
      {rows.length === 0 && empty}
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
  table: { flexShrink: 1 },
}));

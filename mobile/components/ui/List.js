import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLUMN, SPACE, WIDE_COLUMN } from '../../styles/theme.js';
import { matcher } from '../../utils/search.js';
import { EmptyState } from './EmptyState.js';
import { FAB_CLEARANCE } from './Screen.js';
import { SearchBox } from './SearchBox.js';
import { Text } from './Text.js';
import { VirtualList } from './VirtualList.js';

/** A list this short is taken in at a glance. */
const SEARCH_FROM = 6;

function withHeadings(items, sectionOf) {
  return items.flatMap((item, index) => {
    const sectionHeading = sectionOf(item);
    const opensSection = sectionHeading && (index === 0 || sectionHeading !== sectionOf(items[index - 1]));
    return opensSection ? [{ id: `before ${item.id}`, sectionHeading }, item] : item;
  });
}

/**
 * A virtual list of items that have an `id`, for a `Screen` that does not scroll. `search` is `{label, textOf(item)}`,
 * and may have `beyond(query)`, which gives what else was found.
 * `sectionOf(item)` names the heading over each run of items. Rows are recycled, so they should hold no state.
 * A `header` that acts on the items is a function, which is given those that the search found.
 */
export function List({ items, renderItem, search, sectionOf, header, footer, empty, wide, onEndReached }) {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const { textOf, beyond } = search ?? {};
  const found = useMemo(() => {
    const matches = matcher(query);
    if (!query || !textOf) return items;
    return items.filter((item) => matches(textOf(item))).concat(beyond?.(query) ?? []);
  }, [items, query, textOf, beyond]);
  const rows = useMemo(() => (sectionOf ? withHeadings(found, sectionOf) : found), [found, sectionOf]);

  const cell = [styles.cell, wide ? WIDE_COLUMN : COLUMN];
  const searchable = search && (items.length >= SEARCH_FROM || typed !== '');
  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => (row.sectionHeading ? 'heading' : 'item')}
      renderItem={({ item }) => (
        <View style={cell}>
          {item.sectionHeading ? (
            <Text variant="label" tone="secondary" role="heading" aria-level={2} style={styles.heading}>
              {item.sectionHeading}
            </Text>
          ) : (
            renderItem(item)
          )}
        </View>
      )}
      ListHeaderComponent={
        <View style={[cell, styles.header]}>
          {typeof header === 'function' ? header(found) : header}
          {searchable ? <SearchBox label={search.label} value={typed} onChange={setTyped} /> : null}
        </View>
      }
      ListEmptyComponent={
        <View style={cell}>
          {query ? <EmptyState icon="search" title="Nothing found" message="Try fewer or other words." /> : empty}
        </View>
      }
      ListFooterComponent={<View style={[cell, styles.footer]}>{footer}</View>}
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  header: { gap: SPACE.md, paddingTop: SPACE.md },
  heading: { paddingTop: SPACE.sm },
  footer: { gap: SPACE.md, paddingTop: SPACE.sm, paddingBottom: FAB_CLEARANCE },
});

import { Banner, Button, EmptyState, List, Loading, Screen } from '../ui/index.js';

/** A screen for one of the lists of hooks/useSiteLog.js. `empty` is the props of its empty state. */
export function LogList({ log, header, empty, ...list }) {
  const { items, loading, error, hasMore, loadMore, refresh } = log;
  const problem = error && (
    <Banner
      tone="warning"
      title={items.length > 0 ? 'This list may be out of date' : 'This list comes from the server'}
      message={error.message}
      action={{ title: 'Retry', onPress: refresh }}
    />
  );
  return (
    <Screen scroll={false}>
      <List
        {...list}
        items={items}
        header={
          <>
            {header}
            {problem}
          </>
        }
        empty={loading ? <Loading message="Loading" /> : !error && <EmptyState {...empty} />}
        footer={hasMore && <Button variant="secondary" title="Show older" onPress={loadMore} />}
      />
    </Screen>
  );
}

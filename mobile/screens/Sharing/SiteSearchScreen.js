import { useEffect, useState } from 'react';
import { LogList } from '../../components/Sharing/LogList.js';
import { LogRow } from '../../components/Sharing/LogRow.js';
import { SiteGate } from '../../components/Sync/Gates.js';
import { Chip, Inline, SearchBox } from '../../components/ui/index.js';
import { useNames } from '../../hooks/Sharing/useNames.js';
import { useSiteSearch } from '../../hooks/Sharing/useSiteLog.js';
import { formatDateTime } from '../../utils/format.js';

const TYPING_PAUSE_MS = 300;
const PROMPT = {
  icon: 'search',
  title: 'Search this site',
  message: 'Find words in labels, zones, comments and replies.',
};
const NOTHING_FOUND = { icon: 'search', title: 'Nothing found', message: 'Try fewer or other words.' };
const UNCOUNTED = {
  pending: { label: 'reading not yet approved', tone: 'warning', icon: 'hourglass-outline' },
  rejected: { label: 'rejected reading', tone: 'danger', icon: 'close' },
};
const sectionOf = ({ kind }) => (kind === 'gauge' ? 'Gauges' : 'Comments and replies');

export function SiteSearchScreen({ route }) {
  return <SiteGate siteId={route.params.siteId}>{(site) => <Search siteId={site.id} />}</SiteGate>;
}

function Search({ siteId }) {
  const { authorOf } = useNames(siteId);
  const [typed, setTyped] = useState('');
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const renderItem = (item) =>
    item.kind === 'gauge' ? (
      <LogRow item={item} icon="speedometer-outline" title={item.label} caption={item.zone} />
    ) : (
      <LogRow
        item={item}
        icon={item.kind === 'reply' ? 'chatbubble-outline' : 'document-text-outline'}
        title={item.gaugeLabel}
        lines={[item.text]}
        caption={`${authorOf(item)} · ${formatDateTime(item.at)}`}
      >
        {item.approval in UNCOUNTED && (
          <Inline>
            <Chip {...UNCOUNTED[item.approval]} />
          </Inline>
        )}
      </LogRow>
    );
  return (
    <LogList
      log={useSiteSearch(siteId, query)}
      header={<SearchBox autoFocus label="Words to find" value={typed} onChange={setTyped} />}
      empty={query ? NOTHING_FOUND : PROMPT}
      sectionOf={sectionOf}
      renderItem={renderItem}
    />
  );
}

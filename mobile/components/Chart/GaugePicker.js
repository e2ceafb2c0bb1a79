import { useState } from 'react';
import { MOST_COMPARED } from '../../../domain/chart/charts.js';
import { plural } from '../../utils/format.js';
import { matcher } from '../../utils/search.js';
import { SwitchField } from '../Form/index.js';
import { Sheet } from '../Modal/Sheet.js';
import { Button, Inline, SearchBox, Text } from '../ui/index.js';

const SEARCH_FROM = 9;
const MOST_LISTED = 60;

/** Picks some of `gauges`, starting from the ids `chosen`, and gives `onPick` their ids. */
export function GaugePicker({ gauges, zones, chosen, onPick, onClose }) {
  const [picked, setPicked] = useState(chosen);
  const [query, setQuery] = useState('');
  const noteOf = ({ zoneId, status }) =>
    [zones.find(({ id }) => id === zoneId)?.name, status === 'archived' && 'Archived'].filter(Boolean).join(' · ');
  const matches = matcher(query);
  const found = gauges.filter((gauge) => matches(`${gauge.label} ${noteOf(gauge)}`));
  const isFull = picked.length >= MOST_COMPARED;
  const footer = (
    <>
      {isFull && <Text variant="caption">A chart holds {MOST_COMPARED} gauges.</Text>}
      <Inline>
        <Button variant="secondary" title="Clear" disabled={picked.length === 0} onPress={() => setPicked([])} />
        <Button
          grow
          title={`Compare ${plural(picked.length, 'gauge')}`}
          disabled={picked.length === 0}
          onPress={() => onPick(picked)}
        />
      </Inline>
    </>
  );
  return (
    <Sheet title="Choose gauges" onClose={onClose} footer={footer}>
      {gauges.length >= SEARCH_FROM && <SearchBox label="Search gauges" value={query} onChange={setQuery} />}
      {found.slice(0, MOST_LISTED).map((gauge) => (
        <SwitchField
          key={gauge.id}
          label={gauge.label}
          hint={noteOf(gauge)}
          value={picked.includes(gauge.id)}
          disabled={isFull && !picked.includes(gauge.id)}
          onChange={(on) => setPicked((ids) => [...ids.filter((id) => id !== gauge.id), ...(on ? [gauge.id] : [])])}
        />
      ))}
      {found.length > MOST_LISTED && (
        <Text variant="caption">Search to find the other {found.length - MOST_LISTED}.</Text>
      )}
      {found.length === 0 && <Text variant="caption">Nothing found. Try fewer or other words.</Text>}
    </Sheet>
  );
}

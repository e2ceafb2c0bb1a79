import { useState } from 'react';
import { gaugeFigures } from '../../../domain/figures.js';
import { useCrossings } from '../../hooks/Reading/useCrossings.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { useLargestChanges } from '../../hooks/Visit/useVisits.js';
import { formatDate } from '../../utils/format.js';
import { LevelChip } from '../Alerts/LevelChip.js';
import { Button, Card, ListItem, Text } from '../ui/index.js';
import { StopItem } from './StopItem.js';

const SHOWN_AT_FIRST = 5;

/** A card of the first few `items`, which opens to show them all. With none, nothing. */
function ListCard({ title, items, renderItem, first = SHOWN_AT_FIRST }) {
  const [all, setAll] = useState(false);
  if (items.length === 0) return null;
  const more = !all && items.length > first && (
    <Button variant="text" title={`Show all ${items.length}`} onPress={() => setAll(true)} />
  );
  return (
    <Card title={title} action={more}>
      {(all ? items : items.slice(0, first)).map(renderItem)}
    </Card>
  );
}

/** The stops of a visit that are in one `state`. `onOpen` is given a stop's id, here and below. */
export function StopsCard({ stops, state, onOpen, ...card }) {
  const renderItem = (stop) => <StopItem key={stop.id} stop={stop} onPress={() => onOpen(stop.id)} />;
  return <ListCard {...card} items={stops.filter((stop) => stop.state === state)} renderItem={renderItem} />;
}

export function CrossingsCard({ stops, onOpen }) {
  const renderItem = ({ id, stopId, label, level, text }) => (
    <ListItem
      key={id}
      title={label}
      subtitle={text}
      right={<LevelChip level={level} />}
      onPress={() => onOpen(stopId)}
    />
  );
  return <ListCard title="Outside a limit" items={useCrossings(stops)} renderItem={renderItem} />;
}

export function ChangesCard({ visit, stops, onOpen }) {
  const { choices } = useUnits();
  const renderItem = ({ stopId, gauge, change, since }) => (
    <ListItem
      key={gauge.id}
      title={gauge.label}
      subtitle={`since ${formatDate(since)}`}
      right={<Text variant="heading">{gaugeFigures(gauge, choices).formatChange(change)}</Text>}
      onPress={() => onOpen(stopId)}
    />
  );
  return <ListCard title="Largest changes" items={useLargestChanges(visit, stops)} renderItem={renderItem} />;
}

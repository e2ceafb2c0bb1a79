import { LevelChip } from '../Alerts/LevelChip.js';
import { Chip, EmptyState, List, SummaryCard } from '../ui/index.js';

const NINTHS = [
  ['Top left', 'Top', 'Top right'],
  ['Left', 'Centre', 'Right'],
  ['Bottom left', 'Bottom', 'Bottom right'],
];
const third = (along) => Math.min(2, Math.floor(3 * along));

/** "Top left of the plan. Behind the boiler" */
function placeInWords({ x, y, gauges }) {
  const directions = gauges.find((gauge) => gauge.directions)?.directions;
  return [`${NINTHS[third(y)][third(x)]} of the plan`, directions].filter(Boolean).join('. ');
}

const SEARCH = { label: 'Search this plan', textOf: ({ label }) => label };

/** All that a plan's pins say, in words. */
export function PinList({ pins, marks, onSelect }) {
  return (
    <List
      items={pins}
      search={SEARCH}
      empty={<EmptyState title="No pins yet" message="Gauges are listed here once they are pinned on this plan." />}
      renderItem={(pin) => {
        const mark = marks?.get(pin.id);
        const { name, icon, tone, level } = pin.state;
        return (
          <SummaryCard title={pin.label} caption={placeInWords(pin)} onPress={() => onSelect(pin)}>
            <LevelChip level={pin.level} />
            {name && !level && <Chip label={name} icon={icon} tone={tone} />}
            {mark && <Chip label={mark.name} icon={mark.icon} />}
          </SummaryCard>
        );
      }}
    />
  );
}

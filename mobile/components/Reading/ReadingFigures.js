import { Text } from '../ui/index.js';

/** A reading's value over its movement, for a row of a list. `unit` is a display unit. */
export function ReadingFigures({ reading: { value, movement }, unit }) {
  return (
    <>
      <Text variant="heading">{unit.format(value)}</Text>
      {movement != null && <Text variant="caption">moved {unit.formatChange(movement)}</Text>}
    </>
  );
}

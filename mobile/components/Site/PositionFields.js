import { useDevicePosition } from '../../hooks/Map/useDevicePosition.js';
import { parseCoordinates } from '../../utils/coordinates.js';
import { DecimalField } from '../Form/index.js';
import { MapPicker } from '../Map/MapPicker.js';
import { Button, Stack, Text } from '../ui/index.js';

/** Sets a form's `lat` and `lng` from the map, the device's position, or typed or pasted coordinates. */
export function PositionFields({ form, near }) {
  const locate = useDevicePosition();
  const { lat, lng } = form.values;
  const placed = typeof lat === 'number' && typeof lng === 'number' && Math.abs(lat) <= 90 && Math.abs(lng) <= 180;

  const field = (name) => ({
    ...form.field(name),
    onChange(value) {
      // A pair that is typed key by key was no number a moment ago, and is left alone.
      const pasted = typeof value === 'string' && typeof form.values[name] !== 'string' && parseCoordinates(value);
      form.set(pasted || { [name]: value });
    },
  });

  return (
    <Stack>
      <MapPicker near={near} value={placed ? { lat, lng } : null} onChange={(position) => form.set(position)} />
      <Button
        variant="secondary"
        icon="locate"
        title="Use my position"
        onPress={async () => form.set(await locate())}
      />

      <DecimalField signed label="Latitude" {...field('lat')} />
      <DecimalField signed label="Longitude" {...field('lng')} />

      <Text variant="caption">You can paste a pair, such as 48.8566, 2.3522, into either field.</Text>
    </Stack>
  );
}

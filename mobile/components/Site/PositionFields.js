import { useDevicePosition } from '../../hooks/Map/useDevicePosition.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { parseCoordinates } from '../../utils/coordinates.js';
import { DecimalField } from '../Form/index.js';
import { MapPicker } from '../Map/MapPicker.js';
import { Button, Stack, Text } from '../ui/index.js';

// In metres. A rougher fix may lie on another building.
const GOOD_FIX = 50;

const distance = (metres) => (metres < 950 ? `${Math.round(metres / 10) * 10} m` : `${Math.round(metres / 1000)} km`);

const roughFix = (accuracy) => ({
  title: `Your position may be ${distance(accuracy)} out`,
  message: 'For a better one, step outside, allow precise location and try again. You can also place it by hand.',
  confirmTitle: 'Use it anyway',
});

/** Sets a form's `lat` and `lng` from the map, the device's position, or typed or pasted coordinates. */
export function PositionFields({ form, near }) {
  const locate = useDevicePosition();
  const { confirm } = useDialog();
  const { lat, lng } = form.values;
  const placed = typeof lat === 'number' && typeof lng === 'number' && Math.abs(lat) <= 90 && Math.abs(lng) <= 180;

  async function takePosition() {
    const { accuracy, ...position } = await locate();
    if (accuracy > GOOD_FIX && !(await confirm(roughFix(accuracy)))) return;
    form.set(position);
  }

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
      <Button variant="secondary" icon="locate" title="Use my position" onPress={() => form.waitFor(takePosition())} />

      <DecimalField signed label="Latitude" {...field('lat')} />
      <DecimalField signed label="Longitude" {...field('lng')} />

      <Text variant="caption">You can paste a pair, such as 48.8566, 2.3522, into either field.</Text>
    </Stack>
  );
}

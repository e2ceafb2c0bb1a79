import { gaugeFigures } from '../../../domain/figures.js';
import { buzzSaved } from '../../utils/haptics.js';
import { useToast } from '../Modal/useFeedback.js';
import { useUnits } from '../Settings/useUnits.js';

/** Gives `saySaved(gauge, reading)`, or `saySaved(point)`, which tells both the eye and the hand. */
export function useSavedNotice() {
  const toast = useToast();
  const { choices } = useUnits();
  return (stop, reading) => {
    buzzSaved();
    toast(`Saved ${reading ? `${gaugeFigures(stop, choices).formatRead(reading)} on ` : ''}${stop.label}`);
  };
}

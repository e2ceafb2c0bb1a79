import { useState } from 'react';
import { buzzSaved } from '../../utils/haptics.js';
import { useSave } from '../Sync/useSave.js';

export const NEW_GAUGE = 'new';

/**
 * Places a site's `pins` one after another. The one `inHand` is the one chosen, or else the next that is on no plan.
 * With none in hand, a touch makes a gauge. `undo` takes back the changes made here, the last first.
 */
export function usePinPlacing(pins, firstId) {
  const { saveMany } = useSave();
  const [chosenId, choose] = useState(firstId);
  const [changed, setChanged] = useState([]);

  // On from the last one placed, so that those passed over for another plan do not come up again each time.
  const from = pins.findIndex(({ id }) => id === changed.at(-1)?.id) + 1;
  const next = [...pins.slice(from), ...pins].find(({ planId }) => !planId);
  const inHand = chosenId === NEW_GAUGE ? undefined : (pins.find(({ id }) => id === chosenId) ?? next);

  const savePin = ({ gauges }, pin) => saveMany(gauges.map(({ id }) => ({ entity: 'gauge', id, fields: { pin } })));

  /** Puts the one in hand at `{planId, x, y}`, or with null on no plan. */
  async function put(pin) {
    await savePin(inHand, pin);
    buzzSaved();
    setChanged((earlier) => [...earlier, inHand]);
    choose(null);
  }

  const last = changed.findLast((before) => pins.some(({ id }) => id === before.id));
  async function undo() {
    const { id, planId, x, y } = last;
    await savePin(last, planId ? { planId, x, y } : null);
    setChanged(changed.slice(0, changed.indexOf(last)));
    choose(id);
  }

  return { inHand, choose, put, undo: last && undo };
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { gaugesAt, inWalkingOrder } from '../../../domain/stops.js';
import { useDraftForm } from '../Form/useDraftForm.js';
import { useToast } from '../Modal/useFeedback.js';
import { useRound } from '../Reading/useRound.js';
import { useSave } from '../Sync/useSave.js';

const idsOf = (stops) => stops.map(({ id }) => id);

/** The stops in the order of these ids. Any that were added meanwhile come last. */
function arranged(stops, ids) {
  const places = new Map(ids.map((id, place) => [id, place]));
  return inWalkingOrder(stops.map((stop) => ({ stop, order: places.get(stop.id) }))).map(({ stop }) => stop);
}

/** Rearranges a site's stops. `tap(stop)` picks one up, and the next tap puts it in the place of that stop. */
export function useWalkingOrder(siteId) {
  const navigation = useNavigation();
  const toast = useToast();
  const { saveMany } = useSave();
  const round = useRound(siteId);
  const [heldId, setHeldId] = useState(null);

  const form = useDraftForm(`order:${siteId}`, {
    editing: true,
    initial: { ids: idsOf(round.stops) },
    async onSubmit({ ids }, { draft }) {
      const writes = arranged(round.stops, ids).flatMap((stop, index) =>
        gaugesAt(stop).map(({ id }) => ({ entity: 'gauge', id, fields: { order: index + 1 } })),
      );
      await saveMany(writes);
      navigation.goBack();
      toast('Walking order saved');
      await draft.clear();
    },
  });
  const stops = arranged(round.stops, form.values.ids);

  function arrange(next) {
    form.set({ ids: idsOf(arranged(stops, idsOf(next))) });
    setHeldId(null);
  }
  const held = stops.find(({ id }) => id === heldId);
  function tap(stop) {
    if (!held) return setHeldId(stop.id);
    const next = stops.filter((other) => other !== held);
    next.splice(stops.indexOf(stop), 0, held);
    arrange(next);
  }
  return { form, stops, held, tap, arrange, byZone: round.rows, zoneOf: round.zoneOf };
}

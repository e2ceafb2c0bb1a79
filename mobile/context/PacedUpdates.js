import { useContext, useMemo } from 'react';
import { Provider } from 'react-redux';
import { EngineContext } from './EngineContext.js';

function paced(store, schedule) {
  function subscribe(listener) {
    let due = false;
    return store.subscribe(() => {
      if (due) return;
      due = true;
      schedule(() => {
        due = false;
        listener();
      });
    });
  }
  return { ...store, subscribe };
}

/**
 * The hooks below this hear of the store's changes when `schedule(task)` says, and not at once. A render for any other
 * reason still reads the present state.
 */
export function PacedUpdates({ schedule, children }) {
  const { store } = useContext(EngineContext);
  const pacedStore = useMemo(() => paced(store, schedule), [store, schedule]);
  return (
    <Provider store={pacedStore} stabilityCheck="never">
      {children}
    </Provider>
  );
}

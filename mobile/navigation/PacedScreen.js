import { useMemo } from 'react';
import { Provider, useStore } from 'react-redux';

function pacedStore(store, navigation) {
  function subscribe(listener) {
    let due = false;
    function tell() {
      if (!due || !navigation.isFocused()) return;
      due = false;
      listener();
    }
    const stops = [
      navigation.addListener('focus', tell),
      store.subscribe(() => {
        if (!due) requestAnimationFrame(tell);
        due = true;
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }
  return { ...store, subscribe };
}

/**
 * Screens lower in the stack stay mounted, and a save would draw them all again. So the screen in view hears of the
 * store's changes once a frame, and the others when they come back. A render for any other reason reads the present state.
 */
export function PacedScreen({ navigation, children }) {
  const store = useStore();
  const paced = useMemo(() => pacedStore(store, navigation), [store, navigation]);
  return (
    <Provider store={paced} stabilityCheck="never">
      {children}
    </Provider>
  );
}

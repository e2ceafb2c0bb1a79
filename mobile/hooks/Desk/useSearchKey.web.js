import { useEffect, useEffectEvent } from 'react';

/** Calls `onPress` on Ctrl+K or ⌘K, unless a dialog is open. */
export function useSearchKey(onPress) {
  const onKey = useEffectEvent((event) => {
    if (event.key !== 'k' || !(event.ctrlKey || event.metaKey) || document.querySelector('[aria-modal]')) return;
    event.preventDefault();
    onPress();
  });
  useEffect(() => {
    // Text fields keep their keys from rising, so this listens on the way down.
    const listener = (event) => onKey(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, []);
}

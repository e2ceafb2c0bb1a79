import { useSyncExternalStore } from 'react';

// Kept here, because navigation soon rewrites the address. A second link to the same screen differs only after the
// "#", so the browser loads nothing and only tells of the change.
let opened = window.location.href;
window.addEventListener('hashchange', ({ newURL }) => {
  if (newURL.includes('#')) opened = newURL;
});

function subscribe(onChange) {
  window.addEventListener('hashchange', onChange);
  return () => window.removeEventListener('hashchange', onChange);
}

/** The last link that was opened in this tab. */
export const useOpenedUrl = () => useSyncExternalStore(subscribe, () => opened);

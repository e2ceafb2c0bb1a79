import { useState } from 'react';

/** Read once, because navigation soon rewrites the address. */
export function useLinkToken() {
  const [token] = useState(() => new URLSearchParams(window.location.hash.slice(1)).get('token'));
  return token;
}

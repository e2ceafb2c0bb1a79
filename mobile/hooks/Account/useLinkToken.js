import { useOpenedUrl } from './useOpenedUrl.js';

/**
 * The secret that the last opened link holds for the screen at `path`, or null. Secrets follow a "#", so that they reach
 * no server's log. A link may carry one for the next screen too: `/app/magic#token=A&invite=B`.
 */
export function useLinkToken(path) {
  const [address, secrets] = (useOpenedUrl() ?? '').split('#');
  const isForScreen = address.split('?')[0].endsWith(`/${path}`);
  return new URLSearchParams(secrets).get(isForScreen ? 'token' : path);
}

import { MINUTE } from '../../domain/time.js';

/** Saves a downloaded file through the browser. */
export async function shareFile({ uri, name }) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  // The browser does not say when it has read the file, which it holds in memory until this.
  setTimeout(() => URL.revokeObjectURL(uri), MINUTE);
}

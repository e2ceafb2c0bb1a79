import { MAX_CHANGES_PER_SYNC } from '../../../domain/limits.js';
import { MAX_PAGE_SIZE } from '../../../domain/sync/protocol.js';

// Long enough that round trips cost little, and short enough that a dropped call loses little.
const CALL_DURATION = 4000;

// A connection can hang while the link is well, and a pool may hold several such, so the first tries give up soon.
// Later ones allow for a server that is merely slow.
const SILENCE_LIMITS = [7000, 7000, 7000, 7000, 20_000, 60_000];

/** How many items a call should carry. If 200 took 1 s it becomes 800, and after a failure a quarter. */
function adaptiveSize({ least, first, most }) {
  const size = {
    value: first,
    scale(factor) {
      size.value = Math.round(Math.max(least, Math.min(most, size.value * factor)));
    },
    observe(items, elapsed) {
      // A quick call that had little to carry says nothing about the link.
      if (items >= size.value / 2 || (items > 0 && elapsed > CALL_DURATION)) {
        size.scale(Math.min(4, ((items / size.value) * CALL_DURATION) / elapsed));
      }
    },
  };
  return size;
}

/** What recent syncs have shown of the link to the server. */
export function createLink() {
  const page = adaptiveSize({ least: 50, first: 500, most: MAX_PAGE_SIZE });
  const batch = adaptiveSize({ least: 10, first: 100, most: MAX_CHANGES_PER_SYNC });
  let silences = 0;
  const silenceLimit = () => SILENCE_LIMITS[silences] ?? SILENCE_LIMITS.at(-1);

  return {
    pageSize: () => page.value,
    batchSize: () => batch.value,
    silenceLimit,
    isWorthRetryingAtOnce: () => silences > 0 && silenceLimit() === SILENCE_LIMITS[0],
    succeeded({ changes, records, elapsed }) {
      silences = 0;
      if (changes > 0) batch.observe(changes, elapsed);
      else page.observe(records, elapsed);
    },
    failed({ changes, fellSilent }) {
      silences = fellSilent ? silences + 1 : 0;
      (changes > 0 ? batch : page).scale(1 / 4);
    },
  };
}

const FIRST_DELAY = 1000;
const LONGEST_DELAY = 60_000;

/** Milliseconds to wait after `failures` earlier failures. The jitter keeps phones from returning all at once. */
export const backoff = (failures) => Math.min(FIRST_DELAY * 2 ** failures, LONGEST_DELAY) * (0.5 + Math.random() / 2);

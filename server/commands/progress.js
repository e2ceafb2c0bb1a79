const QUIET_MS = 2000;

/** Prints `{what, done, total}` when a part is finished, and every two seconds until then. */
export function createProgressPrinter() {
  let printedAt = Date.now();
  return ({ what, done, total }) => {
    if (done < total && Date.now() - printedAt < QUIET_MS) return;
    printedAt = Date.now();
    console.log(`${what}: ${done.toLocaleString('en')} of ${total.toLocaleString('en')}`);
  };
}

export function reportMissingPhotos({ missingPhotos }) {
  if (missingPhotos === 0) return;
  console.error(`The files of ${missingPhotos} photos were not found. All else was copied.`);
  process.exitCode = 2;
}

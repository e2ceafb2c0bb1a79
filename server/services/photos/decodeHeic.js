import decode from 'heic-decode';

/** Runs in a worker: sharp's own builds cannot decode HEIC. Gives upright RGBA pixels. */
export async function decodeHeic(buffer) {
  const { data, width, height } = await decode({ buffer });
  return { data, width, height };
}

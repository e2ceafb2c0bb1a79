/** The place, as `{takenAt, id}`, that the `next` of an earlier page names. */
export function placeOfKey(key) {
  if (!key) return undefined;
  const [takenAt, id] = key.split('_');
  return { takenAt: Number(takenAt), id };
}

/** `rows` were read with one to spare, which tells whether another page follows. */
export function cutPage(rows, limit) {
  const shown = rows.slice(0, limit);
  return { shown, next: rows.length > limit ? `${shown.at(-1).takenAt}_${shown.at(-1).id}` : null };
}

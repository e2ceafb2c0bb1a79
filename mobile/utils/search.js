const plain = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** A test for texts that hold every word of the query, whatever their case and accents: "facade" finds "Façade". */
export function matcher(query) {
  const words = plain(query).split(/\s+/).filter(Boolean);
  return (text) => {
    const searched = plain(text);
    return words.every((word) => searched.includes(word));
  };
}

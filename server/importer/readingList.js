const FIELDS = ['takenAt', 'value', 'asRead', 'tempC', 'humidityPct', 'row'];
const ORIGINS = [undefined, 'typed', 'sensor', 'weather'];
const WIDTH = FIELDS.length + 1;
const PER_CHUNK = 256;

const orNull = (number) => (Number.isNaN(number) ? null : number);

/** One gauge's readings from a file. Millions must be put in order, so they are kept as numbers and not as objects. */
export function createReadingList() {
  const chunks = [];
  const comments = new Map();
  let length = 0;
  const numberAt = (index, field) => chunks[Math.floor(index / PER_CHUNK)][(index % PER_CHUNK) * WIDTH + field];

  function add({ takenAt, value, asRead, tempC, humidityPct, tempOrigin, comment }, row) {
    if (length % PER_CHUNK === 0) chunks.push(new Float64Array(PER_CHUNK * WIDTH));
    const numbers = [takenAt, value, asRead, tempC ?? NaN, humidityPct ?? NaN, row, ORIGINS.indexOf(tempOrigin)];
    chunks.at(-1).set(numbers, (length % PER_CHUNK) * WIDTH);
    if (comment) comments.set(length, comment);
    length++;
  }

  /** Oldest first, and those of one time in the order of the file. */
  function* inOrder() {
    const order = Array.from({ length }, (unused, index) => index).sort((a, b) => numberAt(a, 0) - numberAt(b, 0));
    for (const index of order) {
      const reading = { tempOrigin: ORIGINS[numberAt(index, FIELDS.length)], comment: comments.get(index) };
      FIELDS.forEach((name, field) => (reading[name] = orNull(numberAt(index, field))));
      yield reading;
    }
  }
  return { add, inOrder };
}

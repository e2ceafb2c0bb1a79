import { folded, isUnit, wordsIn } from './headings.js';

const GENERIC_WORDS = new Set(
  'width crack reading readings value raw gap displacement movement measurement opening tilt humidity valeur mesure ouverture largeur wert messwert rissbreite breite valor abertura lectura'.split(
    ' ',
  ),
);

const withoutUnit = (name) =>
  name
    .replace(/ ?[(（[]([^()（）[\]]*)[)）\]]/g, (all, inside) => (isUnit(inside.trim()) ? '' : all))
    .replace(/[_ ,]+([^_ ,]{2,})$/, (all, word) => (isUnit(word) ? '' : all));

const isGeneric = (name) => wordsIn(withoutUnit(name)).every((word) => GENERIC_WORDS.has(word));
const isDefaultSheet = (name) => /^(sheet|feuil|tabelle|hoja|foglio|blad|data|readings)\w? ?\d*$/i.test(name);

/** Every text by which the file may be calling a series' gauge, from the most to the least particular. */
export function possibleLabels({ table, names, value }) {
  const column = withoutUnit(value.name);
  const parts = [...names, value.group, column, value.name, table.name, table.sheet.name];
  const joined = [[...names, column], names, [table.name, column]].map((texts) => texts.join(' '));
  return [...joined, ...parts, ...table.titles.toReversed()].filter((text) => text?.trim());
}

/** A label for each series of a file, made of just the parts that tell it from the others. */
export function labelsFor(allSeries, fileName) {
  const partsOf = ({ table, names, value }) => {
    const isOnly = allSeries.every(
      (other) => other.table !== table || other.value === value || other.value.group !== value.group,
    );
    const column = isOnly && isGeneric(value.heading) ? value.group : withoutUnit(value.name);
    return [...names, column].filter(Boolean).join(' ');
  };
  const labels = allSeries.map(partsOf);
  return allSeries.map(({ table, names }, index) => {
    const label = labels[index];
    // One sheet a year repeats its gauges. One sheet a gauge repeats only the words for what is measured.
    const isYear = /^\D{0,10}(19|20)\d\d(\W\d\d)?$/.test(table.name);
    const recurs =
      names.length === 0 && !isYear && allSeries.some((other, at) => other.table !== table && labels[at] === label);
    const place = isDefaultSheet(table.name) && !recurs ? '' : table.name;
    const whole = recurs ? `${place} ${label}`.trim() : label || (isYear ? '' : place);
    return (whole || fileName.replace(/\.\w+$/, '') || 'Gauge').slice(0, 120).toWellFormed();
  });
}

/** Whether two labels are one. `F-1` is `f 1`, but `1-11` is not `11-1`. */
export const labelKey = (label) => folded(String(label).replace(/(?<=\d)\W+(?=\d)/g, 'x'));

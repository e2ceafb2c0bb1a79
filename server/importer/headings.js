import { FILE_UNITS, fileUnit } from '../../domain/importUnits.js';

// What the words in a header say about a column, in the languages that turn up most. They only ever break a tie that the
// cells themselves leave open.

/** For comparing names: without case, accents, spaces or punctuation. */
export const folded = (name) =>
  String(name)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

export const wordsIn = (name) =>
  (name.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' ').match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? []).map(folded);

const says = (pattern) => (name) => pattern.test(wordsIn(String(name)).join(' '));

export const namesTime = says(/date|time|datum|zeit|fecha|heure|hora|\bora\b|^data$|^day|^jour|taken at|epoch/);
export const namesClock = (name) =>
  /^(local)?(time(ofday)?|clock|hour|hr|hhmm|heure|hora|ora|(uhr)?zeit|tijd|klokke)$/.test(
    folded(name.replace(/\((hh|local|[A-Z]{3}).*\)/, '')),
  );
export const namesGauge = (name) =>
  /^(gauge|sensor|device|instrument|crack|serial|point|telltale)(id|name|label|no|ref)?$/.test(folded(name));
export const namesComment = says(/note|comment|remar|observa|bemerk|notiz|\bnotas?\b|opmerk|comentario|kommentar/);
export const namesTilt = says(/tilt|\bincl|neigung|angle|\bpitch\b|\broll\b/);
export const namesMeasurement = says(
  /crack|width|d[ie]s?pl|disp|open|gap|fissur|riss|ertura|value|reading|raw|channel|\bch\b|extens/,
);
export const namesDerived = says(/delta|δ|\bdiff|change|\bvel|\brate\b|\bstd|\bmin\b|\bmax\b|cumul|error|ecart|since/);
export const namesHousekeeping = says(
  /batt|volt|record|press|signal|rssi|\bsnr\b|\blux\b|\buv\b|^light$|\bco 2|dew|taupunkt|rosee|rain|precip|wind\b|alarm|status|state\b|flag|^(id|no|nr|n|index|row|table|year|month|day|week|visit|lat|lon|latitude|longitude)$/,
);
const namesHumidity = says(/humid|\brh\b|feucht|humedad|umid|hygro|vocht/);
const namesTemperature = says(/temp(?!s\b|o\b)/);

// A wrong guess at a Windows file's encoding can turn the degree sign into any characters.
const TEMPERATURE_UNIT =
  /^(?:[^\w\s]|[^ -~]{1,2}|o|deg(?:rees?)?[ ._]*)? ?([cf])(?:elsius|ahrenheit)?$|^(k)(?:elvin)?$/i;

/** `C`, `F`, `K` or undefined. */
export function temperatureUnit(unit = '') {
  const [, degrees, kelvin] = TEMPERATURE_UNIT.exec(String(unit).normalize('NFKC')) ?? [];
  return (degrees ?? kelvin)?.toUpperCase();
}

/** Units that no gauge reads in. A column in one of them needs the factor from its calibration sheet. */
const FOREIGN_UNIT =
  /^(digits?|dg|counts?|bits?|b units?|k?hz|m?v(olts?)?|mv\/v|ma|[hkm]?pa|m?bar|psi|kn|kg|ohms?|ω|[μu](ε|e|strain)|microstrain|lux|lxh?|m?w\/c?m2h?|ppm|dbm?|px|pixels?|[a-zμ]+(\/| ?per ?)(s|h|hr|d|day|y|yr|year|a))$/i;
const RATIO = /^[a-zμ][a-zA-Z]{1,3}\/[a-z]{1,2}\d?$/;

/** The unit of the gauges that could take a column in this unit: `mm`, `deg`, `pctRH` or undefined. */
const gaugeUnitFor = (unit) => ['pctRH', ...Object.keys(FILE_UNITS)].find((gaugeUnit) => fileUnit(gaugeUnit, unit));

export const isUnit = (text) =>
  text.length < 30 &&
  Boolean(
    gaugeUnitFor(text) ||
    temperatureUnit(text) ||
    [FOREIGN_UNIT, RATIO].some((form) => form.test(text.normalize('NFKC'))),
  );

const unbracketed = (text) => text.replace(/^[([](.*)[)\]]$/, '$1').trim();

export const isUnitCell = (cell) => cell === '()' || isUnit(unbracketed(String(cell)));

/** The unit of a column: from the cells under its name, or from a part of it, as in `Temp, °F (probe 7)` or `width_mm`. */
export function unitOf(heading, cellsBelow = []) {
  const name = heading.replace('º', '°').normalize('NFKC');
  const parts = name.split(/[()[\],;]| \/ /).slice(1);
  // "Crack C", "Crack (F)" and "Wall in" are names, but "Temp F" and `width_in` carry units.
  const isTemperature = namesTemperature(name) || /(door|air) [cf]$/i.test(name);
  const marked = [
    ...cellsBelow.map(unbracketed),
    ...parts.map((part) => part.trim().replace(/^(in|en) (?=.)/, '')),
  ].filter((part, index) => index < cellsBelow.length || !/^[A-Z]$/.test(part) || !namesMeasurement(name));
  const isClear = (word, index, words) =>
    /^([a-z]|in|ma|pa|dg|rad|mil|counts?)$/i.test(word)
      ? index === words.length - 1 &&
        ((name.endsWith(`_${word}`) && !/^[MVK]$/.test(word)) || (isTemperature && temperatureUnit(word)))
      : true;
  const words = name
    .replace(/deg(rees?)?[ _]([cf])\b/i, ' °$2')
    .replace(/(?=°|%)/g, ' ')
    .split(/[_ ,.()[\]]+/)
    .filter(Boolean);
  return [...marked, ...words.slice(1).filter(isClear).reverse()].find(isUnit);
}

/** The units that a title states for the whole table, as in "All readings in inches" or "Units: ft". */
export function unitsInTitle(text) {
  const stated = [...text.matchAll(/(?:\b(?:units?|conversion|in|en)\b[\s:=]+|\()([^\s,.;()]{2,})/gi)];
  return stated.map(([, unit]) => unit).filter((unit) => gaugeUnitFor(unit) || temperatureUnit(unit));
}

/** What a column measures, by its unit or else its name: `temperature`, a gauge's unit, `other`, or undefined. */
export function quantityOf({ name, unit }) {
  if (temperatureUnit(unit)) return 'temperature';
  const byUnit = unit && (gaugeUnitFor(unit) ?? 'other');
  if (namesTemperature(name) && byUnit !== 'mm') return 'temperature';
  return byUnit || (namesHumidity(name) ? 'pctRH' : namesTilt(name) ? 'deg' : undefined);
}

import { FILE_UNITS } from '../../domain/importUnits.js';

// What the words in a header say about a column, in the languages that turn up most.

/** For comparing names: without case, accents, spaces or punctuation. */
export const folded = (name) =>
  String(name)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

export const namesTime = (name) => /date|time|datum|zeit|fecha|heure|hora|^ora|^day|^jour|takenat/.test(folded(name));

export const namesGauge = (name) =>
  /^(gauge|sensor|device|instrument|crack|serial)(id|name|label|no)?$/.test(folded(name));

// A wrong guess at a Windows file's encoding can turn the degree sign into any character.
const TEMPERATURE_UNIT = /^(?:[^\w\s]|[^ -~]|deg(?:rees)? ?)? ?([cf])(?:elsius|ahrenheit)?$/i;

/** `c`, `f` or undefined. */
export const temperatureScale = (unit = '') => TEMPERATURE_UNIT.exec(unit)?.[1].toLowerCase();

export const namesTemperature = ({ name, unit }) => Boolean(temperatureScale(unit)) || /temp/.test(folded(name));

const SPELLINGS = new Set(Object.values(FILE_UNITS).flatMap((units) => units.flatMap(({ spellings }) => spellings)));

const isUnit = (text) => SPELLINGS.has(text.normalize('NFKC').toLowerCase()) || Boolean(temperatureScale(text));
const unbracketed = (text) => text.replace(/^[([](.*)[)\]]$/, '$1').trim();

export const isUnitCell = (cell) => isUnit(unbracketed(cell));

/** The unit of a column: from the cells under its name, in brackets after it, or its last word as in `width_mm`. */
export function unitOf(name, cellsBelow) {
  const below = cellsBelow.map(unbracketed).find(isUnit);
  const bracketed = /[([]([^()[\]]*)[)\]]$/.exec(name.replace('（', '(').replace('）', ')'))?.[1].trim();
  const [, gap, lastWord = ''] = /([_ ,])([^_ ,]+)$/.exec(name) ?? [];
  // "Crack C" and "Wall in" are names, but "Temp F" and `width_in` carry units.
  const couldBeName = gap !== '_' && /^([a-z]|in)$/i.test(lastWord) && !/temp|door [cf]$|air [cf]$/i.test(name);
  const isSuffix = isUnit(lastWord) && !couldBeName;
  return below ?? bracketed ?? (isSuffix ? lastWord : undefined);
}

/** A zone that a header states, as in "Date Time, GMT+01:00". */
export const zoneIn = (name) => /\b(?:UTC|GMT)(?: ?[+-]\d{1,2}(?::\d{2})?)?/.exec(name)?.[0];

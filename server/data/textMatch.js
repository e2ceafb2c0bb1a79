import { sql } from 'kysely';
import { isSqlite } from './dialect.js';

// SQLite folds the case of ASCII only, and PostgreSQL's folding depends on the database's locale. So each letter of a
// search is spelled out as the set of all its forms, which both match alike.

const LAST_ACCENTED_LETTER = 0x1fff;

const baseOf = (letter) => letter.normalize('NFD').replace(/\p{M}/gu, '').toUpperCase();

const formsByBase = new Map();
for (let code = 0x41; code <= LAST_ACCENTED_LETTER; code++) {
  const letter = String.fromCodePoint(code);
  if (/\p{LC}/u.test(letter)) formsByBase.set(baseOf(letter), (formsByBase.get(baseOf(letter)) ?? '') + letter);
}

function patternOf(word, escape) {
  return [...word].map((character) => {
    const forms = formsByBase.get(baseOf(character));
    return forms ? `[${forms}]` : escape(character);
  });
}

const escapeForGlob = (character) => character.replace(/[*?[]/, '[$&]');
const escapeForRegex = (character) => character.replace(/[$()*+.?[\\\]^{|}]/, '\\$&');

/** A condition: the column, or expression, holds every word of `query`, whatever the case and the accents. */
export function holdsWords(db, column, query) {
  const text = typeof column === 'string' ? sql.ref(column) : column;
  const conditions = query
    .normalize('NFC')
    .split(/\s+/)
    .map((word) =>
      isSqlite(db)
        ? sql`${text} glob ${`*${patternOf(word, escapeForGlob).join('')}*`}`
        : sql`${text} ~ ${patternOf(word, escapeForRegex).join('')}`,
    );
  return sql`(${sql.join(conditions, sql` and `)})`;
}

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { DAY } from '../time.js';
import { analyse } from './analyse.js';
import { readSeries } from './fixtures/readSeries.js';
import { verdictDetails, verdictSentence, verdictWords } from './wording.js';

const crack = { type: 'crack', unit: 'mm' };

const CASES = {
  'clay-first-summer': [
    'moving',
    /^Opened 3\.0 mm since March 2019\.$/,
    /no full year/,
    /^A reading in March 2020 would show/,
  ],
  'clay-two-summers': [
    'seasonal',
    /^Opens in summer and closes in winter, by about 2\.7 mm\.$/,
    /lags the temperature by about 2 months/,
    /^$/,
  ],
  'one-step': [
    'settled',
    /^Opened 0\.8 mm between 1 Jul 2019 and 15 Jul 2019, and has been still for 13 months\.$/,
    /since then/,
    /^$/,
  ],
  'late-start': ['moving', /^Opened 0\.7 mm since .* 2022\.$/, /^The seasons do not explain this\.$/, /more often/],
  'coarse-tell-tale': [
    'inconclusive',
    /^Opens until July and closes until January/,
    /cannot settle it/,
    /January 2021/,
  ],
};

for (const [name, [verdict, ...parts]] of Object.entries(CASES)) {
  test(`${name} is ${verdict}, and says what was observed, what follows and what comes next`, () => {
    const analysis = analyse(crack, readSeries(readFileSync(new URL(`./fixtures/cases/${name}.csv`, import.meta.url))));
    assert.equal(analysis.verdict, verdict);
    Object.values(verdictWords(crack, analysis)).forEach((words, index) => assert.match(words, parts[index]));
  });
}

const opening = {
  ...analyse(crack, []),
  verdict: 'progressive',
  driftPerYear: 0.287,
  driftInterval: [0.257, 0.317],
  perDegree: -0.09,
  basis: 'temperature',
  scatter: 0.03,
  totalDrift: 0.43,
};

test('a drift is given with its direction and what was allowed for', () => {
  assert.equal(verdictSentence(crack, opening), 'Opening by 0.29 ± 0.03 mm a year after allowing for temperature.');
  const recent = { since: '2026-03-10T00:00:00.000Z', earlierMovement: 0 };
  const closing = { ...opening, driftPerYear: -1, driftInterval: [-1.2, -0.8], basis: 'annual-cycle', recent };
  assert.match(
    verdictSentence(crack, closing),
    /^Closing by 1.00 ± 0.20 mm a year since about March 2026 .*annual cycle/,
  );
});

test('too early says what is still needed, and a jump asks for a second reading', () => {
  const after = (value) =>
    verdictSentence(
      crack,
      analyse(crack, [
        { takenAt: 0, value: 1 },
        { takenAt: 200 * DAY, value },
      ]),
    );
  assert.equal(
    after(1.2),
    'Opened 0.20 mm since January 1970. Too early to tell: it needs 5 more months and 6 more readings on different days.',
  );
  assert.match(after(4), /^The latest reading is 3.0 mm above the one before\..* Take a second reading/);
});

test("figures follow the user's units", () => {
  const units = { mm: 'in', C: 'F' };
  assert.match(verdictSentence(crack, opening, units), /0\.011 ± 0\.001 in a year/);
  const [{ label, value }] = verdictDetails(crack, opening, units);
  assert.deepEqual([label, value], ['Movement per °F', '−0.0020 in']);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { verdictDetails, verdictSentence } from './wording.js';

const crack = { type: 'crack', unit: 'mm' };
const opening = {
  verdict: 'progressive',
  driftPerYear: 0.287,
  driftInterval: [0.257, 0.317],
  perDegree: -0.09,
  basis: 'temperature',
  lagDays: 0,
  scatter: 0.03,
  seasonalSwing: 1.5,
  totalDrift: 0.43,
  recent: null,
  needs: { days: 0, readings: 0 },
  slips: [],
  points: [],
};

test('the sentence gives the direction, the drift and what was allowed for', () => {
  assert.equal(verdictSentence(crack, opening), 'Opening by 0.29 ± 0.03 mm a year after allowing for temperature.');
  const recent = { since: '2026-03-10T00:00:00.000Z', earlierMovement: 0 };
  const closing = { ...opening, driftPerYear: -1, driftInterval: [-1.2, -0.8], basis: 'annual-cycle', recent };
  assert.match(
    verdictSentence(crack, closing),
    /^Closing by 1.00 ± 0.20 mm a year since about March 2026 .*annual cycle/,
  );
});

test('too early says what is still needed', () => {
  const early = (needs) => verdictSentence(crack, { verdict: 'too-early', needs });
  assert.equal(early({ days: 150, readings: 0 }), 'Too early to tell: it needs 5 more months of readings.');
  assert.equal(early({ days: 9, readings: 1 }), 'Too early to tell: it needs 9 more days and 1 more reading.');
});

test("figures follow the user's units", () => {
  const units = { mm: 'in', C: 'F' };
  assert.match(verdictSentence(crack, opening, units), /0\.011 ± 0\.001 in a year/);
  const [{ label, value }] = verdictDetails(crack, opening, units);
  assert.deepEqual([label, value], ['Movement per °F', '−0.0020 in']);
});

test('no verdict calls a structure safe', () => {
  for (const verdict of ['stable', 'seasonal', 'inconclusive']) {
    const sentence = verdictSentence(crack, { ...opening, verdict, driftInterval: [-0.05, 0.08] });
    assert.match(sentence, /between −0.05 mm and \+0.08 mm a year/);
    assert.doesNotMatch(sentence, /safe|sound|harmless/i);
  }
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesIn, formatPeriod } from './dates.js';
import { HOUR } from './time.js';

test('a time is written in the zone that is asked for', () => {
  const at = '2026-05-31T22:00:00Z';
  assert.equal(datesIn('Europe/Paris').formatDate(at), '1 Jun 2026');
  assert.equal(datesIn('UTC').formatDateTime(at), '31 May 2026, 22:00');
  assert.equal(formatPeriod(datesIn('Europe/Paris'), at, '2026-06-01T20:00:00Z'), '1 Jun 2026');
  assert.equal(formatPeriod(datesIn('UTC'), at, '2026-06-01T20:00:00Z'), '31 May 2026 to 1 Jun 2026');
});

test('a zone’s offset follows summer time, at midnight too', () => {
  const hoursAhead = (zone, at) => datesIn(zone).offsetAt(at) / HOUR;
  assert.equal(hoursAhead('Europe/Paris', '2026-05-31T22:00:00.500Z'), 2);
  assert.equal(hoursAhead('Europe/Paris', '2026-01-31T23:00:00Z'), 1);
  assert.equal(hoursAhead('America/St_Johns', '2026-01-01T00:00:00Z'), -3.5);
});

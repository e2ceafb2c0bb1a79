import { DAY, HOUR } from '../../domain/time.js';
import { anchorAt, trueTime } from './clock.js';

const START = Date.UTC(2027, 0, 6);

/** A moment `hours` after the start, on a device whose clock is `out`, and whose monotonic clock missed `slept`. */
const moment = (hours, { out = 0, run = 'first', slept = 0 } = {}) => ({
  wall: START + hours * HOUR + out,
  mono: hours * HOUR - slept,
  run,
});
const anchor = (hours, device) => anchorAt(moment(hours, device), START + hours * HOUR);

// The last sync is at hour 0, the edit at hour 48, and the next sync at hour 50.
const judge = (atSync, atEdit, atNext) =>
  trueTime({ anchor: anchor(0, atSync), moment: moment(48, atEdit) }, anchor(50, atNext));
const RIGHT = { at: START + 48 * HOUR, sure: true };

test.each([
  ['is right', {}, {}, {}],
  ['is a day out throughout', { out: DAY }, { out: DAY, run: 'second' }, { out: DAY, run: 'third' }],
  ['is right, while the phone sleeps', {}, { slept: 40 * HOUR }, { slept: 41 * HOUR }],
  ['is put right after the edit', { out: -DAY }, { out: -DAY }, {}],
  ['goes wrong after the edit', {}, {}, { out: DAY, run: 'second' }],
  ['goes wrong before the edit', {}, { out: -DAY, run: 'second' }, { out: -DAY, run: 'second' }],
  ['goes wrong and is put right between two syncs', {}, { out: -DAY }, {}],
  ['was ahead, and is put right over a restart', { out: DAY }, { out: DAY, run: 'second' }, { run: 'third' }],
])('an edit gets its true time when the clock %s', (name, ...devices) => {
  expect(judge(...devices)).toEqual(RIGHT);
});

test('a clock that was put right over a restart leaves doubt, and the earlier time is proposed', () => {
  const found = judge({ out: -DAY }, { out: -DAY, run: 'second' }, { run: 'third' });
  expect(found).toEqual({ at: START + 24 * HOUR, sure: false });
});

test('an edit dated before the last sync is in doubt', () => {
  expect(judge({}, { out: -365 * DAY, run: 'second' }, { run: 'third' })).toEqual({ at: START, sure: false });
});

import { labelsOf, nextInSeries } from './gaugePattern.js';

test.each([
  ['Pier 3', [], ['Pier 4', 'Pier 5']],
  ['Pier 3', ['Pier 10', 'Wall 99'], ['Pier 11', 'Pier 12']],
  ['North crack', [], ['North crack 2', 'North crack 3']],
  ['F-01', [], ['F-02', 'F-03']],
  ['F-01', ['F-08'], ['F-09', 'F-10']],
  ['F7', ['F8'], ['F9', 'F10']],
])('after %s, with %j taken, come %j', (label, taken, expected) => {
  expect(labelsOf({ ...nextInSeries(label, taken), count: 2 })).toEqual(expected);
});

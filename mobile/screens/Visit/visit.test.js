import { act, screen } from '@testing-library/react-native';
import { DAY, HOUR, MINUTE, toIso } from '../../../domain/time.js';
import { selectGauges } from '../../context/store/selectors/gauges.js';
import { selectVisits } from '../../context/store/selectors/visits.js';
import { recordsArrived } from '../../context/store/slices/records.js';
import { aGauge, aGaugeRead, fill, openApp, press, see, SITE } from '../../testing/app.js';
import { TEST_USER } from '../../testing/engine.js';

const siteId = SITE.id;
const record = (entity, fields) => ({ entity, id: crypto.randomUUID(), siteId, ...fields });
const aVisit = (ago, fields) =>
  record('visit', {
    authorId: TEST_USER.id,
    startedAt: toIso(Date.now() - ago),
    endedAt: null,
    skipped: [],
    ...fields,
  });
const gaugesNamed = (...labels) => labels.map((label) => aGauge({ label }));

async function open(records, name = 'Visits') {
  const { store } = await openApp({ records: [SITE, ...records], routes: [{ name, params: { siteId } }] });
  return {
    visits: () => selectVisits(store.getState(), siteId),
    byLabel: (of) => Object.fromEntries(selectGauges(store.getState(), siteId).map((one) => [one.label, of(one)])),
    receive: (arrived) => act(() => void store.dispatch(recordsArrived(arrived))),
  };
}

async function readAt(place, entries) {
  await see(place);
  await fill(entries);
  await press('Save and next');
}

const realNow = Date.now;
afterEach(() => Date.now.mockRestore?.());

test('temperatures carry on apart for indoors and outdoors, past a skip, and not over a long break', async () => {
  const indoors = [false, true, false, true, false, false];
  const app = await open(indoors.map((indoor, index) => aGauge({ label: `G${index + 1}`, indoor })));
  await press('Start a visit');
  await readAt('1 of 6', { Value: '1', Temperature: '0' });
  await see('2 of 6');
  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('');
  await fill({ Temperature: '19' });
  await press('Skip');
  await press('No access');
  await readAt('3 of 6', { Value: '1' });
  await readAt('4 of 6', { Value: '1' });
  await readAt('5 of 6', { Value: '1', Temperature: '4' });
  await see('6 of 6');
  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('4');
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 3 * HOUR);
  await press('Previous stop');
  await press('Next');
  await readAt('6 of 6', { Value: '1' });
  await fill({ Note: 'Scaffold up' });
  await press('Finish visit');
  await see('Make a report');

  expect(app.byLabel(({ latest }) => latest?.tempC)).toEqual({ G1: 0, G3: 0, G4: 19, G5: 4, G6: null });
  const [visit] = app.visits();
  expect(visit).toMatchObject({
    endedAt: expect.any(String),
    notes: ['Scaffold up'],
    skipped: [{ reason: 'No access' }],
  });
  expect(app.byLabel(({ latest }) => latest?.visitId).G1).toBe(visit.id);
});

test('a limit is reported while typing and at the next stop, and goes once the value is corrected', async () => {
  const rule = { level: 'amber', type: 'crack', series: 'movement', op: 'absGt', value: 0.5, enabled: true };
  const trigger = record('trigger', { ...rule, recipients: [], action: 'Ring the office' });
  const app = await open([...aGaugeRead(1, { label: 'Arch' }), ...aGaugeRead(2, { label: 'Bay' }), trigger]);
  await press('Start a visit');
  await fill({ Value: '1.8' });
  await see(/^Movement is \+0.80 mm, beyond ±0.50 mm. Ring the office/);
  await press('Save and next');
  await see('2 of 2');
  await see('Amber: Arch');
  await press('Look again');
  await press('Correct');
  await see('Delete reading');
  await fill({ Value: '1.3' });
  await press('Save');
  await press('Next');
  await see('2 of 2');
  expect(screen.queryByText('Amber: Arch')).toBeNull();

  await readAt('2 of 2', { Value: '1.4' });
  await see('Outside a limit');
  await see('Largest changes');
  expect(screen.getAllByText(/^[+−]0\.\d+ mm$/).map(({ children }) => children[0])).toEqual(['−0.60 mm', '+0.30 mm']);
  expect(app.byLabel(({ readingCount }) => readingCount)).toEqual({ Arch: 2, Bay: 2 });
});

test('a colleague’s readings and skips are passed over, and one that arrives late takes nothing typed', async () => {
  const ann = record('member', { userId: crypto.randomUUID(), displayName: 'Ann', role: 'member' });
  const gauges = gaugesNamed('A', 'B', 'C', 'D');
  const hers = aVisit(10 * MINUTE, { authorId: ann.userId, skipped: [{ gaugeId: gauges[1].id, reason: 'Damaged' }] });
  const taken = { visitId: hers.id, authorId: ann.userId, takenAt: toIso(Date.now()), source: 'manual' };
  const readByAnn = (gauge) => {
    const reading = record('reading', { ...taken, gaugeId: gauge.id, value: 0.7, approval: 'approved' });
    return [{ ...gauge, latest: reading }, reading];
  };
  const app = await open([ann, hers, ...readByAnn(gauges[0]), ...gauges.slice(1)]);
  await press('Join visit');
  await see(/^Ann began a visit at/);
  await press('Join it');
  await see('3 of 4');
  await fill({ Value: '0.8' });
  app.receive(readByAnn(gauges[2]));
  await see('Read by Ann');
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('0.8');
  await press('Cancel');
  await press('Drop it');
  await readAt('4 of 4', { Value: '1' });
  await press('Finish visit');
  await see('under way');
  expect(app.visits()).toMatchObject([{ endedAt: null, skipped: [{ reason: 'Damaged' }], parts: [{}, {}] }]);
  expect(app.byLabel(({ latest }) => latest?.value)).toEqual({ A: 0.7, C: 0.7, D: 1 });
});

test('a visit left open weeks ago is not resumed unasked, and one with nothing in it is not listed', async () => {
  const gauges = gaugesNamed('A', 'B');
  const old = aVisit(20 * DAY, { skipped: [{ gaugeId: gauges[0].id, reason: 'No access' }] });
  const app = await open([old, ...gauges]);
  await press('Start a visit');
  await see(/was not finished$/);
  await press('Start a new visit');
  await see('1 of 2');
  expect(app.visits().map(({ endedAt }) => endedAt)).toEqual([null, old.startedAt]);

  await press('All stops');
  await press('Review and finish');
  await press('Finish visit');
  await see('Start a visit');
  expect(app.visits().map(({ id }) => id)).toEqual([old.id]);
});

test('the walking order is taken from the last visit, and rearranged in two taps', async () => {
  const visit = aVisit(DAY, { endedAt: toIso(Date.now() - DAY + HOUR) });
  const readAfter = (label, minutes) => {
    const [gauge, first] = aGaugeRead(1, { label });
    const latest = { ...first, visitId: visit.id, takenAt: toIso(Date.parse(visit.startedAt) + minutes * MINUTE) };
    return [{ ...gauge, latest }, latest];
  };
  const read = [readAfter('A', 9), readAfter('B', 1), readAfter('D', 5)].flat();
  const app = await open([visit, ...read, aGauge({ label: 'C', createdAt: visit.startedAt })], 'WalkingOrder');
  await screen.findByRole('button', { name: 'As last visit', disabled: false });
  await press('As last visit');
  await press('3. D');
  await press('1. B');
  await press('Save');
  await see('Walking order saved');
  expect(app.byLabel(({ order }) => order)).toEqual({ D: 1, B: 2, C: 3, A: 4 });
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, test } from 'node:test';
import { DAY, HOUR } from '../../../domain/time.js';
import { startTestServer } from '../../testing/server.js';
import { succeeds } from '../../testing/sharing.js';
import { watchedGauge } from './fixtures/watchedGauge.js';

const CLIENT = 'client@example.org';

let server, owner;
beforeEach(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
afterEach(() => server.close());

const subjects = async (to = CLIENT) => (await server.mails(to)).map(({ subject }) => subject);
const mailsToOthers = async () => (await server.mails()).filter(({ to }) => to.text !== owner.user.email);
const alertsIn = (mails) =>
  mails.reduce((sum, { subject }) => sum + Number(subject.match(/(\d+) alerts/)?.[1] ?? 1), 0);

async function confirmOwner() {
  const [{ text }] = await server.mails(owner.user.email);
  await succeeds(owner.post('/account/confirm', { code: text.match(/app: (\d{6})/)[1] }));
}

/** Makes amber rules that each mail five strangers. Gives a function that makes them all fire. */
async function rulesForStrangers(count) {
  const g = await watchedGauge(owner, null);
  const ruleFor = (index) => ({
    ...g.ruleChange({ level: 'amber', recipients: [...'abcde'].map((name) => `${name}${index}@example.org`) }),
    recordId: randomUUID(),
  });
  await owner.sync(Array.from({ length: count }, (_, index) => ruleFor(index)));
  return crosser(g);
}

function crosser(g) {
  let day = 0;
  return (value = 1.2) => g.addTogether([day++, 0], [day++, value]);
}

test('an unconfirmed account mails others 20 times a day, is told so, and loses no alert', async () => {
  await server.runJobs();
  const cross = await rulesForStrangers(10);
  await cross();
  await cross();
  assert.equal((await mailsToOthers()).length, 20);
  const [site] = owner.all('site');
  assert.equal((await succeeds(owner.post(`/sites/${site.id}/invites`, { email: CLIENT }))).mailed, false);

  await (await watchedGauge(owner, { level: 'amber' })).add([1, 2]);
  assert.deepEqual((await subjects(owner.user.email)).slice(1), [
    'Your Hairline mail to others is waiting',
    '[Amber] Threshold crossed: North crack, Mill house',
  ]);

  await server.restart();
  await server.advance(DAY);
  assert.equal((await mailsToOthers()).length, 40);
  await confirmOwner();
  assert.equal(alertsIn(await mailsToOthers()), 100);
});

test('past the hourly rate, a confirmed account sends each address one digest', async () => {
  await confirmOwner();
  const cross = await rulesForStrangers(20);
  for (let round = 0; round < 2; round++) await cross();
  await server.runJobs();
  for (let gauge = 0; gauge < 5; gauge++) await (await watchedGauge(owner, { recipients: [CLIENT] })).add([1, 2]);
  assert.equal((await mailsToOthers()).length, 200);
  await server.advance(HOUR);
  assert.deepEqual(await subjects(), ['[Red] 5 alerts at 5 sites']);
});

test("after a rule's third mail in a day its repeats come in one, and another rule still mails at once", async () => {
  const g = await watchedGauge(owner, { level: 'amber', recipients: [CLIENT] });
  await owner.sync([{ ...g.ruleChange({ value: 5, recipients: [CLIENT] }), recordId: randomUUID() }]);
  const cross = crosser(g);
  for (let crossing = 0; crossing < 35; crossing++) await cross();
  assert.equal((await subjects()).length, 3);
  await cross(6);
  assert.deepEqual((await subjects()).slice(3), ['[Red] Threshold crossed: North crack, Mill house']);

  await server.advance(DAY);
  const gathered = (await server.mails(CLIENT)).slice(4).filter(({ subject }) => subject.startsWith('[Amber]'));
  assert.deepEqual([gathered.length, alertsIn(gathered)], [1, 33]);
  assert.match(gathered[0].text, /^Raw value is 6.00 mm[^]*And 27 more, the first 8 Jan 2024/m);
  await cross();
  assert.equal((await subjects()).at(-1), '[Amber] Threshold crossed: North crack, Mill house');
});

test('a red alert is mailed again daily, three times at most, until it is acknowledged or withdrawn', async () => {
  const watch = (name, level = 'red') => watchedGauge(owner, { level, recipients: [`${name}@example.org`] });
  const names = ['ignored', 'seen', 'wrong', 'amber'];
  const [ignored, seen, wrong, amber] = [
    await watch('ignored'),
    await watch('seen'),
    await watch('wrong'),
    await watch('amber', 'amber'),
  ];
  for (const g of [ignored, seen, wrong, amber]) await g.add([1, 2]);
  const counts = () => Promise.all(names.map(async (name) => (await subjects(`${name}@example.org`)).length));

  await server.advance(DAY - HOUR);
  await wrong.correct(1, { value: 0.2 });
  assert.deepEqual(await counts(), [1, 1, 1, 1]);
  await server.advance(HOUR);
  assert.deepEqual(await counts(), [2, 2, 1, 1]);
  await owner.edit('alert', seen.alerts()[0].id, { acknowledgedBy: owner.user.id });
  for (let day = 0; day < 5; day++) await server.advance(DAY);
  assert.deepEqual(await counts(), [4, 2, 1, 1]);
  assert.equal((await subjects('ignored@example.org')).at(-1), '[Red] Not acknowledged: North crack, Mill house');
});

test('the repeats of one red rule share one reminder a day', async () => {
  const cross = crosser(await watchedGauge(owner, { recipients: [CLIENT] }));
  for (let hour = 0; hour < 6 * 24; hour += 2) {
    if (hour < 12) await cross();
    await server.advance(2 * HOUR);
  }
  const reminders = (await subjects()).filter((subject) => subject.includes('Not acknowledged'));
  assert.deepEqual(reminders, Array(3).fill('[Red] Not acknowledged: 6 alerts at Mill house'));
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DateTime } from 'luxon';
import { DAY, HOUR, toIso } from '../../../domain/time.js';
import { foundPractice } from '../../testing/organisations.js';
import { linkTestSensor } from '../../testing/sensors.js';
import { startTestServer } from '../../testing/server.js';
import { succeeds } from '../../testing/sharing.js';

const server = await startTestServer();
after(() => server.close());

const timeZone = 'Asia/Tokyo';
const switchMail = (person, enabled) => succeeds(person.put('/account/weekly-mail', { enabled, timeZone }));
const weeklyMails = async ({ user }) =>
  (await server.mails(user.email)).filter(({ subject }) => subject.startsWith('Your sites'));

function advanceToMonday(hour) {
  const monday = DateTime.fromMillis(server.now(), { zone: timeZone }).startOf('week').plus({ weeks: 1 });
  return server.advance(monday.set({ hour }).toMillis() - server.now());
}

test('the weekly mail lists what is red, silent or due, once each Monday, for those who asked and while they stay', async () => {
  await advanceToMonday(12);
  const { admin, hire, path, siteIds } = await foundPractice(server, { sites: 5, account: { displayName: 'Ada' } });
  const [reader, other] = [await hire('engineer'), await hire('member')];
  const jobs = [
    { name: 'Crypt\nBcc: x', reference: 'J-1', visitEveryDays: 4, assigneeId: reader.user.id },
    { name: 'Dock', visitEveryDays: 9, assigneeId: admin.user.id },
    { name: 'Later', visitEveryDays: 14 },
    { name: 'Finished', visitEveryDays: 1, status: 'closed' },
    { name: 'Just visited', visitEveryDays: 10 },
  ];
  for (const [index, siteId] of siteIds.entries()) {
    await admin.createReading(await admin.createGauge({ siteId }), { value: 2 });
    await admin.edit('site', siteId, { ...jobs[index], timeZone });
  }
  for (const siteId of [siteIds[1], siteIds[3]]) {
    await admin.create('trigger', {
      siteId,
      level: 'red',
      type: 'crack',
      series: 'raw',
      op: 'gt',
      value: 1,
      recipients: [],
    });
  }
  const gauge = await admin.createGauge({ siteId: siteIds[2], kind: 'connected', label: 'Spire' });
  await linkTestSensor(server, admin, { gauge });

  assert.equal(reader.user.weeklyMail, false);
  assert.equal((await reader.put('/account/weekly-mail', { enabled: true, timeZone: 'Mars' })).status, 400);
  await switchMail(reader, true);
  assert.equal((await succeeds(reader.get('/account'))).user.weeklyMail, true);
  await advanceToMonday(5);
  const startedAt = toIso(server.now() - DAY);
  await admin.create('visit', { siteId: siteIds[4], startedAt, endedAt: startedAt });
  assert.deepEqual(await weeklyMails(reader), []);

  for (let hour = 0; hour < 3; hour++) await server.advance(HOUR);
  const [mail, ...more] = await weeklyMails(reader);
  assert.deepEqual([mail.subject, more], ['Your sites this week: 1 red, 1 silent, 2 due', []]);
  const lines = mail.text.split('\n').filter((line) => line && !line.includes('http'));
  assert.deepEqual(
    lines.slice(0, -1).map((line) => line.replace(/ \(\d+ \w+ \d{4}\)/, '')),
    [
      ...['At a red level', '- Dock: North crack', 'Silent sensors', '- Later: Spire'],
      ...['Your visits', '- Crypt Bcc: x (J-1): 3 days overdue', 'Other visits', '- Dock: due in 2 days, Ada'],
    ],
  );
  assert.deepEqual([await weeklyMails(admin), await weeklyMails(other)], [[], []]);

  for (const person of [admin, other]) await switchMail(person, true);
  await switchMail(other, false);
  await succeeds(admin.delete(`${path}/members/${reader.user.id}`));
  await advanceToMonday(7);
  const counts = await Promise.all([admin, reader, other].map(async (person) => (await weeklyMails(person)).length));
  assert.deepEqual(counts, [1, 1, 0]);
});

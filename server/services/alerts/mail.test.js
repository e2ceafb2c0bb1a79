import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, beforeEach, test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { HOUR } from '../../../domain/time.js';
import { startTestServer } from '../../testing/server.js';
import { everythingStored } from '../../testing/stored.js';
import { writeSites } from '../transaction.js';
import { watchedGauge } from './fixtures/watchedGauge.js';
import { dropRecipient } from './recipients.js';

let received = [];
let refusing = false;
const refusedFor = new Map();
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onMailFrom: (_from, _session, done) => done(refusing && Object.assign(new Error('Later'), { responseCode: 451 })),
  onRcptTo({ address }, _session, done) {
    const refusal = refusedFor.get(address);
    if (refusal) refusal.tries++;
    done(refusal && Object.assign(new Error(refusal.text), { responseCode: 550 }));
  },
  async onData(stream, { envelope }, done) {
    received.push({ ...(await simpleParser(stream)), envelopeTo: envelope.rcptTo.map(({ address }) => address) });
    done();
  },
});

let server;
let owner;
before(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  server = await startTestServer({
    env: { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, MAIL_FROM: 'hairline@example.org' },
  });
  owner = await server.signUp();
});
beforeEach(async () => {
  // Else the red alerts of earlier tests would be mailed again.
  const acknowledgedBy = owner.user.id;
  await owner.sync(owner.all('alert').map(({ id }) => owner.change('alert', id, { acknowledgedBy })));
  await deliveries();
});
after(async () => {
  await server.close();
  await new Promise((resolve) => smtp.close(resolve));
});

/** What the SMTP server takes in the next hour, by address. */
async function deliveries() {
  await server.advance(HOUR);
  const mails = received.sort((a, b) => a.envelopeTo[0].localeCompare(b.envelopeTo[0]));
  received = [];
  return mails;
}
const addressees = async () => (await deliveries()).flatMap(({ envelopeTo }) => envelopeTo);
const optOutLink = ({ text }) => text.match(/\S+\/stop\/\S+/)[0];
const pressButton = (link, mail) => fetch(link, { method: 'POST', body: new URLSearchParams({ mail }) });

test('the alerts of one sync share one mail per recipient, across rules and sites', async () => {
  const first = await watchedGauge(owner, { recipients: ['a@example.org', 'b@example.org', ' A@example.org'] });
  const second = await watchedGauge(owner, { recipients: ['a@example.org'] }, { label: 'South crack' });
  await owner.sync([first.readingChange(1, 1.2), second.readingChange(1, -2)]);
  const [a, b, ...others] = await deliveries();
  assert.deepEqual([a.envelopeTo, b.envelopeTo, others], [['a@example.org'], ['b@example.org'], []]);
  assert.deepEqual(
    [a.subject, b.subject],
    ['[Red] 2 alerts at 2 sites', '[Red] Threshold crossed: North crack, Mill house'],
  );
  assert.match(
    a.text,
    /South crack, Mill house\nRaw value is −2.00 mm, beyond ±1.00 mm.\nMeasured 2 Jan 2024, 0?1:00 \(Europe\/Paris\)/,
  );
  assert.doesNotMatch(b.text, /South crack|a@example/);
});

test('a rule with no recipient mails the owner', async () => {
  await (await watchedGauge(owner)).add([1, 1.2]);
  assert.deepEqual(await addressees(), [owner.user.email]);
});

test('mail is retried, across a restart, until the SMTP server takes it, and then arrives once', async () => {
  refusing = true;
  await (await watchedGauge(owner, { recipients: ['a@example.org'] })).add([1, 1.2]);
  for (let hour = 0; hour < 3; hour++) assert.deepEqual(await addressees(), []);
  await server.restart();
  refusing = false;
  assert.deepEqual([await addressees(), await addressees()], [['a@example.org'], []]);
});

test("a gauge's label stays text in the subject and on the opt-out page", async () => {
  const { id: siteId } = await owner.createSite({ name: '<b>Château</b>' });
  const label = 'Façade\r\nBcc: other@example.org';
  await (await watchedGauge(owner, { recipients: ['a@example.org'] }, { siteId, label })).add([1, 1.2]);
  const [mail] = await deliveries();
  assert.equal(mail.subject, '[Red] Threshold crossed: Façade Bcc: other@example.org, <b>Château</b>');
  assert.deepEqual(mail.envelopeTo, ['a@example.org']);
  assert.match((await server.anonymous.get(optOutLink(mail))).body, /&lt;b&gt;Château/);
});

test('opening the opt-out link changes nothing; its button stops the mail, which the owner sees', async () => {
  const g = await watchedGauge(owner, { recipients: ['a@example.org', 'b@example.org'] });
  await g.add([1, 1.2]);
  const link = optOutLink((await deliveries())[0]);
  assert.match((await server.anonymous.get(link)).body, /Stop alert mail\?/);
  await g.add([2, 0], [3, 1.2]);
  assert.deepEqual(await addressees(), ['a@example.org', 'b@example.org']);
  // As a red rule, its fourth mail of the day would be held.
  await g.editRule({ level: 'amber' });

  assert.equal((await pressButton(link, 'stop')).status, 200);
  await g.add([4, 0], [5, 1.2]);
  assert.deepEqual(await addressees(), ['b@example.org']);
  await g.editRule({ optedOut: [] });
  const later = await watchedGauge(owner, {}, { siteId: g.gauge.siteId });
  for (const { ruleId } of [g, later]) assert.deepEqual((await owner.fresh(ruleId)).optedOut, ['a@example.org']);

  await pressButton(link, 'resume');
  await g.add([6, 0], [7, 1.2]);
  assert.deepEqual(await addressees(), ['a@example.org', 'b@example.org']);
  assert.equal((await pressButton(`${link}x`, 'stop')).status, 410);
});

test('a dropped recipient leaves no trace, and gets none of the mail that was waiting', async () => {
  const leaving = ['opted-out@example.org', 'waiting@example.org'];
  const g = await watchedGauge(owner, { recipients: [...leaving, 'z@example.org'] });
  const deleted = await watchedGauge(owner, { recipients: leaving }, { siteId: g.gauge.siteId });
  await g.add([1, 1.2]);
  await pressButton(optOutLink((await deliveries())[0]), 'stop');
  await owner.remove('threshold', deleted.ruleId);
  await g.add([2, 0], [3, 1.2]);

  await writeSites(server.app, [g.gauge.siteId], async (transaction) => {
    for (const email of leaving) await dropRecipient(transaction, g.gauge.siteId, email);
  });
  assert.doesNotMatch(await everythingStored(server), /opted-out@|waiting@/);
  assert.deepEqual(await addressees(), ['z@example.org']);
  assert.deepEqual((await owner.fresh(g.ruleId)).recipients, ['z@example.org']);
});

test("a mail is in the site's zone and units, worst first, with the action agreed", async () => {
  const { id: siteId } = await owner.createSite({ timeZone: 'America/New_York', units: 'imperial' });
  const recipients = ['a@example.org'];
  const amber = await watchedGauge(owner, { recipients, level: 'amber' }, { siteId, label: 'Porch' });
  const red = await watchedGauge(owner, { recipients, value: 2.54, action: 'Stop\npiling' }, { siteId });
  await owner.sync([amber.readingChange(2, 1.2), red.readingChange(1, 5.08)]);
  const [{ subject, text }] = await deliveries();
  assert.equal(subject, '[Red] 2 alerts at Mill house');
  assert.deepEqual(text.split('\n').slice(0, 6), [
    '[Red] North crack, Mill house',
    'Raw value is 0.20 in, beyond ±0.10 in.',
    'Measured 1 Jan 2024, 19:00 (America/New_York)',
    'Action agreed: Stop piling',
    '',
    '[Amber] Porch, Mill house',
  ]);
});

test('an address refused with 550 is tried once a mail, and shows as undeliverable until one arrives', async () => {
  const email = 'gone@example.org';
  refusedFor.set(email, { text: '5.1.1 No such user', tries: 0 });
  const g = await watchedGauge(owner, { recipients: [email, 'b@example.org'] });
  const { siteId } = g.gauge;
  const elsewhere = await watchedGauge(owner, { recipients: [email] });
  await server.addMember(siteId, { email });
  await owner.post(`/sites/${elsewhere.gauge.siteId}/invites`, { email });
  await g.add([1, 1.2]);
  assert.deepEqual([await addressees(), await addressees()], [['b@example.org'], []]);
  assert.equal(refusedFor.get(email).tries, 3, 'the confirmation, the invitation and the alert');

  async function marks() {
    await owner.sync();
    const [invite] = (await owner.get(`/sites/${elsewhere.gauge.siteId}/invites`)).body.invites;
    const member = owner.all('member').find((one) => one.email === email);
    return [owner.records.get(g.ruleId), owner.records.get(elsewhere.ruleId), member, invite].map(
      (one) => one.undeliverable,
    );
  }
  assert.deepEqual(await marks(), [[email], [email], true, true]);
  refusedFor.clear();
  await g.add([2, 0], [3, 1.2]);
  assert.deepEqual(await addressees(), ['b@example.org', email]);
  assert.deepEqual(await marks(), [[], [], false, false]);
});

test("a 550 that refuses to relay is the operator's to mend, so the mail waits", async () => {
  refusedFor.set('a@example.org', { text: '5.7.1 Relaying denied', tries: 0 });
  const g = await watchedGauge(owner, { recipients: ['a@example.org'] });
  await g.add([1, 1.2]);
  assert.deepEqual([await addressees(), (await owner.fresh(g.ruleId)).undeliverable], [[], []]);
  refusedFor.clear();
  assert.deepEqual(await addressees(), ['a@example.org']);
});

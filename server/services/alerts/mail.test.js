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
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onMailFrom: (_from, _session, done) => done(refusing && Object.assign(new Error('Later'), { responseCode: 451 })),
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
beforeEach(() => deliveries());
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
  assert.deepEqual([a.subject, b.subject], ['2 alerts at 2 sites', 'Threshold crossed: North crack, Mill house']);
  assert.match(
    a.text,
    /South crack, Mill house\nRaw value is −2.00 mm, beyond ±1.00 mm.\nMeasured 2024-01-02 00:00 UTC/,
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
  assert.equal(mail.subject, 'Threshold crossed: Façade Bcc: other@example.org, <b>Château</b>');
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

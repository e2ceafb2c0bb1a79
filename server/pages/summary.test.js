import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { formOf } from '../testing/client.js';
import { plainJpeg } from '../testing/images.js';
import { startTestServer } from '../testing/server.js';
import { contributionLink, sendAsGuest, succeeds, viewLink } from '../testing/sharing.js';

const server = await startTestServer();
after(() => server.close());
const owner = await server.signUp();

const open = (url) => succeeds(server.anonymous.get(url));
const addPlan = async (siteId, name) =>
  succeeds(owner.post(`/sites/${siteId}/plans`, formOf({ name, file: await plainJpeg() })));

test('a link opens on the whole site, with an acknowledged breach first and its limit', async () => {
  const { id: siteId } = await owner.createSite();
  const limit = { siteId, type: 'crack', series: 'movement', op: 'gt', recipients: [] };
  await owner.create('trigger', { ...limit, level: 'red', value: 2, action: 'Stop work' });
  let gauge;
  for (let number = 1; number <= 30; number++) {
    gauge = await owner.createGauge({ siteId, label: `Pier ${number}` });
    await owner.createReading(gauge, { value: 1, takenAt: '2024-01-01T09:00:00Z' });
  }
  await owner.createReading(gauge, { value: 3.5 });
  await owner.edit('alert', owner.all('alert')[0].id, { acknowledgedBy: owner.user.id });

  const html = await open((await viewLink(owner, siteId)).url);
  const [table] = /<table class="overview[^]*?<\/table>/.exec(html);
  assert.deepEqual(
    table.match(/Pier \d+/g),
    [30, ...Array(29).keys()].map((n) => `Pier ${n === 30 ? n : n + 1}`),
  );
  assert.match(table, /Pier 30[^]*?\+2\.50 mm[^]*?Red[^]*?Pier 1</);
  assert.match(
    html,
    /Red: 1 gauge is past a red limit[^]*Movement above \+2\.00 mm[^]*Stop work[^]*Red limit \+2\.00 mm/,
  );
  assert.equal(/id="gauge-([^"]+)"/.exec(html)[1], gauge.id);
});

test('a link shows a plan only while it is the site’s and has a pin', async () => {
  const gauge = await owner.createGauge({ label: '<b>Gable</b>' });
  const other = await owner.createGauge();
  const [plan, bare, foreign] = [
    await addPlan(gauge.siteId, 'Front'),
    await addPlan(gauge.siteId, 'Alarm panel'),
    await addPlan(other.siteId, 'Barn'),
  ];
  await owner.edit('gauge', gauge.id, { pin: { planId: plan.id, x: 1, y: 0 } });
  await owner.edit('gauge', other.id, { pin: { planId: foreign.id, x: 0.5, y: 0.5 } });
  const { url } = await viewLink(owner, gauge.siteId);
  const statusOf = async ({ id }) => (await server.anonymous.get(`${url}/plans/${id}`)).status;

  const html = await open(url);
  assert.match(html, new RegExp(`Front[^]*plans/${plan.id}[^]*<text[^>]*>&lt;b&gt;Gable`));
  assert.doesNotMatch(html, /Alarm panel|<b>/);
  assert.deepEqual(await Promise.all([plan, bare, foreign].map(statusOf)), [200, 404, 404]);
  await owner.remove('plan', plan.id);
  assert.equal(await statusOf(plan), 404);
});

test('a guest reads in the site’s units, and a form opened in others is not misread', async () => {
  const site = await owner.createSite({ units: 'imperial' });
  const gauge = await owner.createGauge({ siteId: site.id });
  const link = await contributionLink(owner, gauge);
  const send = (fields) => sendAsGuest(server.anonymous, link, fields);
  assert.match(await open(link.url), /name="unit" value="in"[^]*Value \(in\)/);
  assert.match((await send({ value: '12.7', unit: 'in' })).body, /between -1\.9685 and 1\.9685 in/);
  assert.match((await send({ value: '1.5', unit: 'mm' })).body, /changed from mm to in/);
  assert.match(await succeeds(send({ value: '0,5', unit: 'in' })), /0\.50 in/);
  await owner.sync();
  const sent = owner.all('reading').filter(({ gaugeId }) => gaugeId === gauge.id);
  assert.deepEqual(
    sent.map(({ value }) => value),
    [12.7],
  );
});

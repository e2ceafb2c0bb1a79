import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { MAX_PHOTO_BYTES } from '../../../domain/limits.js';
import { MINUTE } from '../../../domain/time.js';
import { startTestServer } from '../../testing/server.js';
import { contributionLink, sendAsGuest, succeeds } from '../../testing/sharing.js';

let server, owner;
before(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
after(() => server.close());

const send = (link, fields) => sendAsGuest(server.anonymous, link, fields);

async function gaugeWithLink() {
  const gauge = await owner.createGauge();
  return { gauge, link: await contributionLink(owner, gauge) };
}

const readingsOf = async (gauge) => (await succeeds(owner.get(`/gauges/${gauge.id}/readings`))).readings;

test('a guest reading counts, and is judged, only once the owner approves it', async () => {
  const { gauge, link } = await gaugeWithLink();
  const colleague = await server.addMember(gauge.siteId);
  await owner.create('threshold', { gaugeId: gauge.id, series: 'raw', op: 'gt', value: 1, recipients: [] });
  const effects = async () => {
    const { latest, pendingCount } = await owner.fresh(gauge.id);
    const { buckets } = await succeeds(owner.get(`/gauges/${gauge.id}/series`));
    const alerts = owner.all('alert').filter(({ gaugeId }) => gaugeId === gauge.id);
    return { latest: latest?.value, pendingCount, charted: buckets.length, alerts: alerts.length };
  };

  assert.match(await succeeds(send(link, { value: '1,5', comment: 'Wider\r\nthan before' })), /Sent for approval/);
  const [reading] = await readingsOf(gauge);
  const { source, guestName, comment, authorId } = reading;
  assert.deepEqual([source, guestName, comment, authorId], ['guest', 'Tess Tenant', 'Wider\nthan before', null]);
  assert.equal((await colleague.attempt('reading', reading.id, { approval: 'approved' })).error.code, 'forbidden');
  assert.deepEqual(await effects(), { latest: undefined, pendingCount: 1, charted: 0, alerts: 0 });

  await owner.edit('reading', reading.id, { approval: 'approved' });
  assert.deepEqual(await effects(), { latest: 1.5, pendingCount: 0, charted: 1, alerts: 1 });
});

test('the form shows the label and nothing else of the site', async () => {
  const { gauge, link } = await gaugeWithLink();
  await owner.createReading(gauge, { value: 4.321 });
  const html = await succeeds(server.anonymous.get(link.url));
  assert.match(html, /North crack/);
  assert.doesNotMatch(html, /Mill house|4\.321/);
});

test('a refused form says why, keeps what was typed and stores nothing', async () => {
  const { gauge, link } = await gaugeWithLink();
  const refusals = [
    [{ value: '1,2.3' }, 400, /Enter a number/],
    [{ value: '51' }, 400, /between -50 and 50/],
    [{ value: '' }, 400, /Required/],
    [{ photo: undefined }, 400, /photo of the gauge is required/],
    [{ photo: Buffer.alloc(0) }, 400, /photo of the gauge is required/],
    [{ photo: Buffer.from('not an image') }, 400, /not a photo/],
    [{ photo: Buffer.alloc(MAX_PHOTO_BYTES + 1) }, 413, /larger than 25 MB/],
  ];
  for (const [fields, expected, message] of refusals) {
    const form = { value: '0.7', name: 'Tess Tenant', comment: 'By the door', ...fields };
    const { status, body } = await send(link, form);
    assert.equal(status, expected);
    assert.match(body, message);
    for (const typed of [`value="${form.value}"`, 'Tess Tenant', 'By the door']) assert.ok(body.includes(typed), typed);
  }
  assert.deepEqual(await readingsOf(gauge), []);
});

test('a link accepts 10 readings in any hour, across restarts and at once, and refusals do not count', async () => {
  const { gauge, link } = await gaugeWithLink();
  await send(link, { value: 'wide' });
  await succeeds(send(link));
  server.skip(50 * MINUTE);
  const replies = await Promise.all(Array.from({ length: 12 }, () => send(link)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [...Array(9).fill(200), 429, 429, 429]);

  await server.restart();
  const { status, headers, body } = await send(link);
  assert.equal(status, 429);
  assert.ok(Number(headers.get('retry-after')) <= 600);
  assert.match(body, /Tess Tenant/);
  await succeeds(send(await contributionLink(owner, gauge)));

  server.skip(11 * MINUTE);
  assert.deepEqual([(await send(link)).status, (await send(link)).status], [200, 429]);
});

test('a form that is sent twice makes one reading, unless it was changed', async () => {
  const { gauge, link } = await gaugeWithLink();
  const [, formId] = /name="formId" value="([^"]+)"/.exec(await succeeds(server.anonymous.get(link.url)));
  await Promise.all([succeeds(send(link, { formId })), succeeds(send(link, { formId }))]);
  assert.equal((await readingsOf(gauge)).length, 1);
  await succeeds(send(link, { formId, value: '0.8' }));
  assert.equal((await readingsOf(gauge)).length, 2);
});

test('a link that is revoked, or whose gauge is deleted, takes nothing', async () => {
  const [revoked, orphaned] = [await gaugeWithLink(), await gaugeWithLink()];
  await succeeds(owner.delete(`/links/${revoked.link.id}`));
  await owner.remove('gauge', orphaned.gauge.id);
  for (const { link } of [revoked, orphaned]) {
    for (const { status, body } of [await server.anonymous.get(link.url), await send(link)]) {
      assert.equal(status, 410);
      assert.match(body, /Link no longer valid/);
    }
  }
});

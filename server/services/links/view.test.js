import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { DAY, toIso } from '../../../domain/time.js';
import { plainImage, plainJpeg } from '../../testing/images.js';
import { startTestServer } from '../../testing/server.js';
import { contributionLink, sendAsGuest, succeeds, viewLink } from '../../testing/sharing.js';
import { viewGauge } from './view.js';

let server, owner;
before(async () => {
  server = await startTestServer();
  owner = await server.signUp({ displayName: 'Olive Owner' });
});
after(() => server.close());

const open = (url) => succeeds(server.anonymous.get(url));
const statusOf = async (url) => (await server.anonymous.get(url)).status;
const gaugeUrl = (link, gauge) => `${link.url}/gauges/${gauge.id}`;

async function allPages(url) {
  const html = await open(url);
  const next = /rel="next" href="([^"]+)"/.exec(html)?.[1].replaceAll('&amp;', '&');
  return [html, ...(next ? await allPages(next) : [])];
}

test('a view shows approved readings, and nothing about authors, guests, replies or history', async () => {
  const gauge = await owner.createGauge();
  const colleague = await server.addMember(gauge.siteId, { displayName: 'Max Member' });
  const reading = await colleague.createReading(gauge, { value: 1.234, comment: 'First wording' });
  await colleague.edit('reading', reading.id, { comment: 'Plaster is flaking' });
  await owner.create('reply', { readingId: reading.id, text: 'Between ourselves' });
  await owner.remove('reading', (await owner.createReading(gauge, { comment: 'Was deleted' })).id);
  const form = await contributionLink(owner, gauge);
  for (const comment of ['approved', 'rejected', 'pending']) {
    await succeeds(sendAsGuest(server.anonymous, form, { comment: `guest ${comment}` }));
    await owner.sync();
    const sent = owner.all('reading').find((one) => one.comment === `guest ${comment}`);
    await owner.edit('reading', sent.id, { approval: comment, commentShared: true });
  }
  const link = await viewLink(owner, gauge.siteId, { note: 'For the insurer' });

  const people = [owner, colleague].flatMap(({ user }) => [user.id, user.email, user.displayName]);
  const hidden = ['Tess', 'First wording', 'ourselves', 'Was deleted', 'guest rejected', 'guest pending', 'insurer'];
  for (const url of [link.url, gaugeUrl(link, gauge), `${gaugeUrl(link, gauge)}?only=notes`]) {
    const html = await open(url);
    for (const text of ['1.234', 'Plaster is flaking', 'guest approved', '<svg']) assert.ok(html.includes(text), text);
    for (const text of [...people, ...hidden, form.url.split('/').at(-1)]) assert.ok(!html.includes(text), text);
    assert.equal(html.match(/<img/g).length, 1);
  }
  for (const photo of owner.all('photo').filter(({ gaugeId }) => gaugeId === gauge.id)) {
    const { approval } = owner.records.get(photo.readingId);
    assert.equal(await statusOf(`${link.url}/photos/${photo.id}`), approval === 'approved' ? 200 : 404);
  }
});

test('a rotated photo with GPS tags comes back through a link upright and untagged', async () => {
  const reading = await owner.createReading(await owner.createGauge());
  const tagged = await plainImage(80, 40)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Max Member' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 24/1' } })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(tagged).metadata()).exif.includes('Max Member'));
  const photo = await succeeds(owner.uploadPhoto(reading, tagged));
  const link = await viewLink(owner, reading.siteId);
  for (const size of ['full', 'thumb']) {
    const { width, height, exif, orientation } = await sharp(
      await open(`${link.url}/photos/${photo.id}?size=${size}`),
    ).metadata();
    assert.deepEqual([width, height, exif, orientation], [40, 80, undefined, undefined]);
  }
});

test('a link reaches only its own site, and only what is not deleted', async () => {
  const [gauge, foreign] = [await owner.createGauge(), await owner.createGauge()];
  const photoOn = async (on) => succeeds(owner.uploadPhoto(await owner.createReading(on), await plainJpeg()));
  const [photo, foreignPhoto] = [await photoOn(gauge), await photoOn(foreign)];
  const link = await viewLink(owner, gauge.siteId);
  assert.equal(await statusOf(gaugeUrl(link, foreign)), 404);
  assert.equal(await statusOf(`${link.url}/photos/${foreignPhoto.id}`), 404);
  assert.equal(
    (await owner.post(`/sites/${gauge.siteId}/links`, { kind: 'contribute', gaugeId: foreign.id })).status,
    404,
  );
  assert.equal((await owner.post(`/sites/${gauge.siteId}/links`, { kind: 'view', gaugeId: gauge.id })).status, 400);

  await owner.remove('gauge', gauge.id);
  assert.equal(await statusOf(gaugeUrl(link, gauge)), 404);
  assert.equal(await statusOf(`${link.url}/photos/${photo.id}`), 404);
  await owner.remove('site', gauge.siteId);
  assert.equal(await statusOf(link.url), 410);
});

test('a revoked or expired link says so, for its photos too', async () => {
  const reading = await owner.createReading(await owner.createGauge());
  const photo = await succeeds(owner.uploadPhoto(reading, await plainJpeg()));
  const revoked = await viewLink(owner, reading.siteId);
  const expiring = await viewLink(owner, reading.siteId, { expiresAt: toIso(server.now() + DAY) });
  await open(expiring.url);
  await succeeds(owner.delete(`/links/${revoked.id}`));
  server.skip(DAY);
  for (const url of [revoked.url, expiring.url].flatMap((base) => [base, `${base}/photos/${photo.id}`])) {
    const { status, body } = await server.anonymous.get(url);
    assert.equal(status, 410);
    assert.match(body, /Link no longer valid/);
  }
  const past = { kind: 'view', expiresAt: toIso(server.now() - 1) };
  assert.equal((await owner.post(`/sites/${reading.siteId}/links`, past)).status, 400);
});

test("users' text stays text, and pages run no script, leave no trace and name no other host", async () => {
  const markup = '"><img src=x onerror=alert(1)>';
  const site = await owner.createSite({ name: markup, address: markup });
  const zone = await owner.create('zone', { siteId: site.id, name: markup });
  const gauge = await owner.createGauge({ siteId: site.id, zoneId: zone.id, label: markup, model: markup });
  await succeeds(owner.uploadPhoto(await owner.createReading(gauge, { comment: markup }), await plainJpeg()));
  const [link, form] = [await viewLink(owner, site.id), await contributionLink(owner, gauge)];

  const urls = [link.url, `${link.url}?q=${encodeURIComponent(markup)}`, gaugeUrl(link, gauge), form.url];
  const replies = [
    ...(await Promise.all(urls.map((url) => server.anonymous.get(url)))),
    await sendAsGuest(server.anonymous, form, { value: markup, name: markup, comment: `</textarea>${markup}` }),
  ];
  for (const { body, headers } of replies) {
    assert.match(body, /&lt;img src=x/);
    assert.doesNotMatch(body, /<img src=x|<script|https?:\/\//);
    assert.match(headers.get('content-security-policy'), /^default-src 'none'; style-src 'self';/);
    assert.match(headers.get('x-robots-tag'), /noindex/);
    assert.deepEqual([headers.get('referrer-policy'), headers.get('cache-control')], ['no-referrer', 'no-store']);
  }
});

test('paging reaches every gauge in natural order, and the search narrows them', async () => {
  const site = await owner.createSite();
  const labels = Array.from({ length: 45 }, (_, index) => `Pier ${index + 1}`);
  for (const label of labels) await owner.createGauge({ siteId: site.id, label });
  const link = await viewLink(owner, site.id);
  const labelsAt = async (url) => (await allPages(url)).join().match(/(?<=>)Pier \d+(?=<\/a>\s*<\/h2>)/g);
  assert.deepEqual(await labelsAt(link.url), labels);
  assert.deepEqual(await labelsAt(`${link.url}?q=PIER+45`), ['Pier 45']);
});

test("a gauge's page gives the verdict, the fit and the temperature plot, and pages through every reading", async () => {
  const gauge = await owner.createGauge();
  const days = Array.from({ length: 450 }, (_, day) => day);
  await owner.sync(
    days.map((day) => {
      const tempC = 12 + 8 * Math.sin((day / 365) * 2 * Math.PI);
      const takenAt = toIso(server.now() - (450 - day) * DAY);
      const fields = { gaugeId: gauge.id, takenAt, tempC, value: day / 365 - 0.02 * tempC, comment: `day-${day}` };
      return owner.change('reading', randomUUID(), fields);
    }),
  );
  const link = await viewLink(owner, gauge.siteId);
  assert.match(await open(link.url), /Opening by 1\.00/);
  for (const query of ['', '?only=notes']) {
    const pages = await allPages(gaugeUrl(link, gauge) + query);
    assert.match(pages[0], /Opening by 1\.00[^]*Underlying trend[^]*against temperature/);
    assert.doesNotMatch(pages[0], /NaN|undefined/);
    assert.deepEqual(pages.join().match(/day-\d+/g), days.map((day) => `day-${day}`).reverse());
  }
});

test('a verdict is fitted once for many views, and again when a reading changes', async () => {
  const gauge = await owner.createGauge();
  const first = await owner.createReading(gauge, { value: 1, takenAt: toIso(server.now() - 9 * DAY) });
  await owner.createReading(gauge, { value: 2 });
  const analysis = async () => (await viewGauge(server.app, { id: gauge.siteId }, gauge.id, {})).analysis;
  assert.equal(await analysis(), await analysis());
  await owner.edit('reading', first.id, { value: 1.5 });
  assert.deepEqual(
    (await analysis()).points.map(({ value }) => value),
    [1.5, 2],
  );
});

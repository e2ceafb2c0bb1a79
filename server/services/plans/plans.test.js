import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { MAX_PHOTO_BYTES } from '../../../domain/limits.js';
import { formOf } from '../../testing/client.js';
import { FLOOR_PLAN, pdfOf } from '../../testing/drawings.js';
import { plainJpeg } from '../../testing/images.js';
import { startTestServer } from '../../testing/server.js';

let server, owner, site;
before(async () => {
  server = await startTestServer();
  owner = await server.signUp();
  site = await owner.createSite();
});
after(() => server.close());

const upload = (file, fields, who = owner) =>
  who.post(`/sites/${site.id}/plans`, formOf({ name: 'Ground floor', ...fields, file }));

/** The colour at the top left of a plan's picture, as which of red, green and blue are on. */
async function cornerOf(planId) {
  const picture = sharp((await owner.get(`/plans/${planId}`)).body).extract({ left: 9, top: 9, width: 1, height: 1 });
  return [...(await picture.raw().toBuffer())].map((level) => Math.round(level / 255));
}

test('the chosen page of a PDF becomes the plan, the way up that a reader shows it', async () => {
  // Turned a quarter clockwise, the bottom left corner is the top left.
  const turned = { size: [595, 842], rotate: 90, content: '1 0 0 rg 0 0 100 100 re f' };
  const { id } = (await upload(pdfOf(FLOOR_PLAN, turned), { page: 2 })).body;
  const { width, height, page } = await owner.fresh(id);
  assert.deepEqual([width, height, page, await cornerOf(id)], [4096, 2894, 2, [1, 0, 0]]);
});

test('a drawing with a clear background is laid on white', async () => {
  const clear = sharp({ create: { width: 40, height: 30, channels: 4, background: '#0000' } });
  assert.deepEqual(await cornerOf((await upload(await clear.png().toBuffer())).body.id), [1, 1, 1]);
});

test('replacing a plan keeps its pins, and deleting it keeps its gauges', async () => {
  const { id } = (await upload(pdfOf(FLOOR_PLAN))).body;
  const pin = { planId: id, x: 0.2, y: 1 };
  const gauge = await owner.createGauge({ siteId: site.id, pin, directions: 'Behind the boiler' });

  await upload(await plainJpeg(60), { id, fileId: randomUUID() });
  const { width, page } = await owner.fresh(id);
  assert.deepEqual([width, page, (await owner.fresh(gauge.id)).pin], [60, null, pin]);

  await owner.remove('plan', id);
  const kept = await owner.fresh(gauge.id);
  assert.deepEqual([kept.deleted, kept.pin, kept.directions], [undefined, null, 'Behind the boiler']);
});

test('a file that cannot be a plan is refused with the reason, and leaves nothing', async () => {
  const before = owner.all('plan').length;
  const pdf = pdfOf(FLOOR_PLAN);
  const keys = `/O <${'ab'.repeat(32)}> /U <${'cd'.repeat(32)}>`;
  const locked = String(pdf).replace('/Root', `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 ${keys} >> /Root`);
  const cases = [
    [Buffer.from('AC1027 a drawing from CAD'), {}, 400, /no picture or PDF/],
    [Buffer.alloc(0), {}, 400, /no picture or PDF/],
    [pdf.subarray(0, 60), {}, 400, /PDF is damaged/],
    [Buffer.from(locked), {}, 400, /needs a password/],
    [pdf, { page: 2 }, 400, /no page 2: its last is page 1/],
    [pdf, { page: 1.5 }, 400, /whole number/],
    [(await plainJpeg(400, 400)).subarray(0, 400), {}, 400, /damaged or cut short/],
    [Buffer.concat([pdf, Buffer.alloc(MAX_PHOTO_BYTES)]), {}, 413, /larger than 25 MB/],
  ];
  for (const [file, fields, status, reason] of cases) {
    const reply = await upload(file, fields);
    assert.equal(reply.status, status, String(reason));
    assert.match(reply.body.error.message, reason);
  }
  assert.equal((await upload(pdf, {}, await server.addMember(site.id))).status, 403);
  await owner.sync();
  assert.equal(owner.all('plan').length, before);
});

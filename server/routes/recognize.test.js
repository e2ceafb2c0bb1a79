import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, describe, it } from 'node:test';
import sharp from 'sharp';
import { formOf } from '../testing/client.js';
import { plainJpeg } from '../testing/images.js';
import { startTestServer } from '../testing/server.js';

describe('POST /gauges/:id/recognize', () => {
  let server, owner, gauge, frame;
  const recognize = (caller, file, { id } = gauge) => caller.post(`/gauges/${id}/recognize`, formOf({ file }));

  before(async () => {
    server = await startTestServer();
    owner = await server.signUp();
    gauge = await owner.createGauge();
    frame = await readFile(new URL('../vision/fixtures/field-2.63mm.jpg', import.meta.url));
  });
  after(() => server.close());

  it('proposes a value to a member, and stores nothing', async () => {
    const { status, body } = await recognize(await server.addMember(gauge.siteId), frame);
    assert.equal(status, 200);
    assert.ok(Math.abs(body.value - 2.63) <= 0.05 && body.confidence >= 0.8, JSON.stringify(body));
    assert.equal(body.reason, null);
    assert.equal(body.marks.scale.length, 31);
    assert.equal((await owner.fresh(gauge.id)).latest, null);
  });

  it('turns a frame upright by its EXIF orientation, even a mirroring one', async () => {
    const stored = await sharp(frame).flop().rotate(270).withMetadata({ orientation: 5 }).toBuffer();
    const { body } = await recognize(owner, stored);
    assert.deepEqual([Math.round(body.value * 10), body.width, body.height], [26, 1920, 1080]);
  });

  it('reads a PNG with an alpha channel and 16-bit samples', async () => {
    const png = await sharp(frame).resize(1280).ensureAlpha().toColourspace('rgb16').png().toBuffer();
    assert.equal(Math.round((await recognize(owner, png)).body.value * 10), 26);
  });

  it('answers an unreadable frame with 200, no value and the reason', async () => {
    const { status, body } = await recognize(owner, await plainJpeg(640, 480));
    assert.deepEqual([status, body.value, body.confidence, body.reason], [200, null, 0, 'no-gauge']);
  });

  it('refuses a missing, damaged or false photo', async () => {
    for (const file of [undefined, frame.subarray(0, 20_000), Buffer.from('13.4 mm')]) {
      const { status, body } = await recognize(owner, file);
      assert.deepEqual([status, body.error.code], [400, 'invalid']);
    }
  });

  it('refuses a gauge of another model', async () => {
    const { status, body } = await recognize(owner, frame, await owner.createGauge({ model: 'G1+' }));
    assert.equal(status, 400);
    assert.match(body.error.message, /only G1, G1\.1 and G1\.2/);
  });

  it('is closed to those who are not on the site', async () => {
    assert.equal((await recognize(server.anonymous, frame)).status, 401);
    assert.equal((await recognize(await server.signUp(), frame)).status, 404);
  });
});

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, it } from 'node:test';
import sharp from 'sharp';
import { MODELS } from '../../standins/frames/artwork.js';
import { makeFrame } from '../../standins/frames/makeFrame.js';
import { toGreyImage } from './greyImage.js';
import { readGauge } from './readGauge.js';

const DEGREE = Math.PI / 180;
const ZERO = { x: 40, y: 18 };
const fixture = (name) => readFile(new URL(`fixtures/${name}`, import.meta.url));
const read = async (jpeg) => readGauge(await toGreyImage(sharp(jpeg, { autoOrient: true })));

/** A small frame with the scale in its middle. */
async function frame({ scene, art, ...options } = {}) {
  const { jpeg } = await makeFrame({
    seed: 1,
    model: 'G1',
    value: 13.4,
    width: 720,
    height: 540,
    art: { zero: ZERO, pointer: 'triangle', ...art },
    scene: { pixelsPerMm: 9, aim: { x: ZERO.x + 15, y: ZERO.y }, ...scene },
    ...options,
  });
  return jpeg;
}

async function assertReads(jpeg, expected) {
  const { value, confidence, reason } = await read(jpeg);
  assert.equal(reason, null);
  assert.ok(Math.abs(value - expected) <= 0.05, `read ${value} for ${expected}`);
  assert.ok(confidence >= 0.8 && confidence <= 1);
}

async function assertRefuses(jpeg, expectedReason) {
  const { value, confidence, reason, marks } = await read(jpeg);
  assert.deepEqual({ value, marks }, { value: null, marks: null });
  assert.ok(confidence < 0.8);
  assert.equal(reason, expectedReason);
}

describe('reading a gauge', () => {
  for (const model of MODELS) it(`reads a ${model}`, async () => assertReads(await frame({ model }), 13.4));

  it('reads both ends of the travel', async () => {
    for (const value of [0, 21]) await assertReads(await frame({ value }), value);
  });

  it('reads at any rotation, upside down too, under a tilt', async () => {
    for (const roll of [45, 90, 180, 290]) {
      await assertReads(await frame({ value: 3.7, scene: { roll: roll * DEGREE, tilt: 15 * DEGREE } }), 3.7);
    }
  });

  it('reads a raised slider from above or below, where it does not seem to shift', async () => {
    for (const tiltAxis of [0, 180 * DEGREE]) {
      await assertReads(await frame({ value: 10.5, scene: { sliderHeight: 0.5, tilt: 30 * DEGREE, tiltAxis } }), 10.5);
    }
  });

  it("does not depend on the pointer's shape or the lengths of the lines", async () => {
    for (const pointer of ['flag', 'wedge', 'bar']) {
      await assertReads(await frame({ art: { pointer, mainLengths: [2, 2, 2], vernierLabels: [] } }), 13.4);
    }
  });

  it('reads artwork from another generator, upside down and in shadow', async () => {
    await assertReads(await fixture('field-2.63mm.jpg'), 2.63);
  });

  it('counts across a crack that shows through a transparent plate', async () => {
    const over = `<rect x="${ZERO.x + 4.4}" width="1.3" height="40" fill="#222"/>`;
    await assertReads(await frame({ model: 'G1.2', over }), 13.4);
  });

  it('gives the same value and marks in every EXIF orientation', async () => {
    const upright = await frame();
    const expected = await read(upright);
    // sharp mirrors before it rotates. Each entry undoes what a viewer does for that orientation.
    const stored = {
      2: [true, 0],
      3: [false, 180],
      4: [true, 180],
      5: [true, 270],
      6: [false, 270],
      7: [true, 90],
      8: [false, 90],
    };
    for (const [orientation, [flop, angle]] of Object.entries(stored)) {
      const turned = sharp(upright).flop(flop).rotate(angle);
      const jpeg = await turned.withMetadata({ orientation: Number(orientation) }).toBuffer();
      const { value, width, marks } = await read(jpeg);
      assert.ok(Math.abs(value - expected.value) <= 0.02, `orientation ${orientation} read ${value}`);
      assert.equal(width, 720);
      assert.ok(Math.abs(marks.pointer[0] - expected.marks.pointer[0]) < 0.005);
    }
  });

  it('marks the lines where they are in the picture', async () => {
    const { marks } = await read(await frame({ scene: { roll: 0, tilt: 0 } }));
    const millimetresAt = ([x]) => ((x - 0.5) * 720) / 9 + 15;
    assert.deepEqual([marks.scale.length, marks.vernier.length], [31, 11]);
    assert.ok(Math.abs(millimetresAt(marks.scale[30]) - 30) < 0.2);
    assert.ok(Math.abs(millimetresAt(marks.pointer) - 13.4) < 0.2);
  });
});

describe('refusing a frame', () => {
  const reasons = {
    'no gauge': 'no-gauge',
    'no scale': 'scale-hidden',
    'no slider': 'vernier-hidden',
    'scale end covered': 'scale-hidden',
    'vernier end covered': 'vernier-hidden',
    'other vernier': 'vernier-hidden',
    'burnt out': 'glare',
  };
  for (const [flaw, reason] of Object.entries(reasons)) {
    it(`says "${reason}" for: ${flaw}`, async () => assertRefuses(await frame({ flaw }), reason));
  }

  it('says when it is blurred', async () => assertRefuses(await frame({ scene: { blur: 8 } }), 'blurred'));

  it('says when the lines are too close together to trust', async () => {
    await assertRefuses(await frame({ scene: { pixelsPerMm: 3.3, blur: 0.5 } }), 'too-far');
  });

  it('does not slip a millimetre when line 0 alone is hidden', async () => {
    const over = `<rect x="${ZERO.x - 0.5}" y="8" width="1" height="10" fill="#ecebe6"/>`;
    await assertRefuses(await frame({ over }), 'scale-hidden');
  });

  it("does not take the slider's edge for the zero when the last vernier line is hidden", async () => {
    const over = `<rect x="${ZERO.x + 13.4 + 8.55}" y="18" width="1" height="8" fill="#ecebe6"/>
      <rect x="${ZERO.x + 13.4 - 1}" y="18" width="0.2" height="4" fill="#222"/>`;
    await assertRefuses(await frame({ over, art: { lineWidth: 0.2 } }), 'miscounted');
  });

  it('refuses a scale that runs off the picture', async () => {
    await assertRefuses(
      await frame({ scene: { aim: { x: ZERO.x + 41, y: ZERO.y }, roll: 0, tilt: 0 } }),
      'scale-hidden',
    );
  });

  it('refuses a mirrored picture, which would read from the wrong end, whatever its pointer', async () => {
    for (const pointer of ['triangle', 'flag', 'wedge', 'bar']) {
      await assertRefuses(await frame({ art: { pointer }, scene: { mirrored: true } }), 'mirrored');
    }
  });

  it('refuses a mirrored gauge that has no numbers', async () => {
    const art = { pointer: 'flag', fontSize: 0, vernierLengths: [2, 0] };
    await assertReads(await frame({ art }), 13.4);
    await assertRefuses(await frame({ art, scene: { mirrored: true } }), 'mirrored');
  });

  it('refuses a scale whose count a stray line has shifted, at either end of either scale', async () => {
    const art = { pointer: 'flag', mainLengths: [2, 2, 2], vernierLengths: [2, 0] };
    for (const stray of [{ main: -1 }, { main: 1 }, { vernier: -1 }, { vernier: 1 }]) {
      await assertRefuses(await frame({ art, gauge: { stray } }), 'miscounted');
    }
  });

  it('refuses a side view before a slider 0.5 mm above its plate reads 0.2 mm wrong', async () => {
    const fromSide = (degrees, lens) =>
      frame({ value: 10.5, scene: { sliderHeight: 0.5, tilt: degrees * DEGREE, tiltAxis: 90 * DEGREE, lens } });
    // 22° shifts it by 0.2 mm. The lenses are 24 and 31 mm, in 35 mm terms.
    for (const lens of [0.69, 0.9]) {
      for (const degrees of [-22, 22, 35]) await assertRefuses(await fromSide(degrees, lens), 'slanted');
      const { value } = await read(await fromSide(14, lens));
      assert.ok(Math.abs(10.5 - 0.5 * Math.tan(14 * DEGREE) - value) <= 0.03, `read ${value}`);
    }
  });

  it('refuses a side view from another generator', async () => assertRefuses(await fixture('slanted.jpg'), 'slanted'));

  it('refuses to choose between two gauges', async () => {
    const pair = await sharp(await frame())
      .extend({ bottom: 540 })
      .composite([{ input: await frame({ value: 4.2 }), gravity: 'south' }])
      .toBuffer();
    await assertRefuses(pair, 'several-gauges');
  });

  it('answers for a picture of one pixel', async () => {
    const pixel = sharp({ create: { width: 1, height: 1, channels: 4, background: 'white' } });
    await assertRefuses(await pixel.png().toBuffer(), 'no-gauge');
  });
});

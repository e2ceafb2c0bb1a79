import { MODELS, chooseArtwork, gaugeSvg } from './artwork.js';
import { photograph } from './photograph.js';
import { seededRandom } from '../random.js';

const DEGREE = Math.PI / 180;
const WALLS = [
  [168, 160, 148],
  [176, 122, 96],
  [125, 125, 128],
  [226, 218, 192],
];

const finger = (x, y, radius) => `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="9" fill="#b98468"/>`;

/** Each spoils a frame so that it must be refused. It gets the scene, the place of main line 0 and the value. */
const FLAWS = {
  'no gauge': () => ({ bare: true }),
  'no scale': () => ({ gauge: { without: 'scale' } }),
  'no slider': () => ({ gauge: { without: 'slider' } }),
  'vernier covered': ({ zero, value }) => ({ over: finger(zero.x + value + 4, zero.y, 9) }),
  'scale end covered': ({ zero, random }) => ({
    over: finger(zero.x + random.pick([-1, 1]) * random.between(18, 20.4) + 15, zero.y, 6),
  }),
  'vernier end covered': ({ zero, value, random }) => ({
    over: `<rect x="${zero.x + value + random.pick([-4.6, 8.6])}" y="${zero.y}" width="5" height="9" fill="#ddd"/>`,
  }),
  'out of focus': ({ scene, random }) => ({ scene: { blur: scene.pixelsPerMm * random.between(0.7, 1.4) } }),
  'too far': ({ random }) => ({ scene: { pixelsPerMm: random.between(1.5, 2.6) } }),
  'burnt out': ({ zero, value }) => ({ scene: { glare: { x: zero.x + value, y: zero.y, radius: 7, strength: 1.8 } } }),
  'other vernier': () => ({ gauge: { vernier: { divisions: 20, pitch: 0.95 } } }),
  slanted: ({ random }) => ({
    scene: { tilt: random.between(28, 40) * DEGREE, tiltAxis: random.pick([90, 270]) * DEGREE, sliderHeight: 0.5 },
  }),
  mirrored: () => ({ scene: { mirrored: true } }),
  'scale miscounted': ({ random }) => ({ gauge: { stray: { main: random.pick([-1, 1]) } } }),
  'vernier miscounted': ({ random }) => ({ gauge: { stray: { vernier: random.pick([-1, 1]) } } }),
};
export const FLAW_NAMES = Object.keys(FLAWS);

/**
 * A synthetic camera frame of a G1, the same for the same options: `{jpeg, value, model}`.
 * `set` is 'clear' or 'field'. `flaw` is one of FLAW_NAMES. `art`, `gauge` and `scene` override what the seed chose.
 */
export async function makeFrame({
  seed,
  set = 'clear',
  family = 'fresh',
  flaw,
  width = 1920,
  height = 1080,
  ...given
}) {
  const random = seededRandom(`${family} ${set} ${seed}`);
  const art = { ...chooseArtwork(random, family), ...given.art };
  const model = given.model ?? random.pick(MODELS);
  const value = given.value ?? Number(random.between(0, 21).toFixed(2));
  const scene = { width, height, ...(set === 'field' ? fieldScene : clearScene)(random, art.zero, width) };
  const spoilt = flaw ? FLAWS[flaw]({ scene, zero: art.zero, value, random }) : {};
  const { plate = '', slider = '' } = spoilt.bare
    ? {}
    : gaugeSvg(art, { model, value, ...spoilt.gauge, ...given.gauge });
  const layers = { flat: crackSvg(random) + plate, raised: slider + (spoilt.over ?? '') + (given.over ?? '') };
  return { jpeg: await photograph(layers, { ...scene, ...spoilt.scene, ...given.scene }, random), value, model };
}

function clearScene({ between, pick }, zero, width) {
  return {
    pixelsPerMm: width / between(130, 210),
    aim: { x: zero.x + between(0, 30), y: zero.y + between(-8, 8) },
    roll: between(-8, 8) * DEGREE,
    tilt: between(0, 8) * DEGREE,
    tiltAxis: between(0, 360) * DEGREE,
    wall: pick(WALLS),
    roughness: between(0.08, 0.25),
    exposure: between(0.85, 1.05),
    blur: between(0.5, 0.9),
    noise: between(1, 3),
    quality: 88,
    mirrored: false,
    sliderHeight: 0,
  };
}

function fieldScene(random, zero, width) {
  const { between, chance } = random;
  const nearScale = (far) => ({ x: zero.x + 15 + between(-far, far), y: zero.y + between(-far, far) / 2 });
  const edge = between(0, 360) * DEGREE;
  const shadow = { cos: Math.cos(edge), sin: Math.sin(edge), depth: between(0.3, 0.6), softness: between(0.5, 6) };
  return {
    ...clearScene(random, zero, width),
    pixelsPerMm: width / between(140, 320),
    roll: between(0, 360) * DEGREE,
    tilt: between(8, 25) * DEGREE,
    exposure: between(0.55, 1.15),
    shadow: chance(0.7) ? { ...shadow, ...nearScale(20) } : null,
    glare: chance(0.6) ? { ...nearScale(28), radius: between(5, 12), strength: between(0.4, 0.85) } : null,
    blur: between(0.6, 1.5),
    noise: between(2, 8),
    quality: Math.round(between(65, 88)),
  };
}

function crackSvg({ between }) {
  const points = Array.from({ length: 21 }, (_, index) => `${106 + between(-2, 2)},${3 * index - 10}`);
  return `<polyline points="${points.join(' ')}" fill="none" stroke="#201c18" stroke-width="${between(0.4, 2)}"/>`;
}

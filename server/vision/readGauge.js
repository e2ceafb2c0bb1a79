import { MIN_CAMERA_CONFIDENCE } from '../../domain/cameraRead.js';
import { combLength } from './comb.js';
import { isBlurred, whyNoScale, whyUnreadable } from './diagnosis.js';
import { MAIN_SCALE, VERNIER } from './geometry.js';
import { pyramidOf } from './greyImage.js';
import { landmarkFault } from './landmarks.js';
import { traceMainScale } from './mainScale.js';
import { marksOf } from './marks.js';
import { measure } from './measure.js';
import { MAX_SLANT, slantAt } from './slant.js';
import { findStripes } from './stripes.js';
import { findVernier } from './vernier.js';
import { isInPicture, viewOfStripes } from './view.js';

const TRIES_PER_LEVEL = 5;
const PITCHES_BETWEEN_TRIES = 7;

/**
 * Reads a G1-family gauge in a grey image: `{value, confidence, reason, width, height, marks}`.
 * A refusal has a null `value` and `marks`, and a `reason` from CAMERA_REFUSALS.
 */
export function readGauge(image) {
  const levels = pyramidOf(image);
  const attempts = [];
  // From the smallest level up, so that a near gauge never costs a search at full size.
  for (let level = levels.length - 1; level >= 0 && !attempts.some(isMeasured); level--) {
    attempts.push(...attemptsAt(levels, level));
  }
  const { value = null, confidence = 0, reason = null, marks = null } = conclude(attempts, levels);
  return {
    value: value === null ? null : Math.round(value * 100) / 100,
    confidence: Math.floor(confidence * 100) / 100,
    reason,
    width: image.width,
    height: image.height,
    marks,
  };
}

/** Both scales were found whole, and fit well. */
const isMeasured = ({ confidence }) => confidence >= MIN_CAMERA_CONFIDENCE;

function conclude(attempts, levels) {
  const [best, ...others] = attempts.toSorted((a, b) => b.confidence - a.confidence || b.linesSeen - a.linesSeen);
  if (best && isMeasured(best)) {
    const rival = others.find((other) => isMeasured(other) && Math.abs(other.value - best.value) > 0.1);
    const reason = rival ? 'several-gauges' : whyMisleading(best);
    return reason ? { reason } : { ...best, marks: marksOf(best.scale, best.vernier, best.value) };
  }
  return { confidence: best?.confidence, reason: isBlurred(levels) ? 'blurred' : (best?.reason ?? whyNoScale(levels)) };
}

/** Lines can fit perfectly and still give a wrong value. */
function whyMisleading({ scale, vernier, value }) {
  const isSquare = slantAt(vernier.view, value + VERNIER.length / 2) <= MAX_SLANT;
  return landmarkFault(scale, vernier, value) ?? (isSquare ? null : 'slanted');
}

function attemptsAt(levels, level) {
  // Lines are found where they are a few pixels apart, and measured one level finer.
  const finer = Math.max(0, level - 1);
  const zoom = 2 ** (level - finer);
  const attempts = [];
  let places = findStripes(levels[level]);
  for (let tries = 0; tries < TRIES_PER_LEVEL && places.length; tries++) {
    const { x, y, angle, pitch } = places[0];
    places = places.filter((place) => Math.hypot(place.x - x, place.y - y) > PITCHES_BETWEEN_TRIES * pitch);
    const scale = traceMainScale(
      viewOfStripes(levels[finer], { x: x * zoom, y: y * zoom, angle, pitch: pitch * zoom }),
    );
    if (scale) attempts.push(readScale({ ...scale, shrink: 2 ** finer }));
  }
  return attempts;
}

function readScale(scale) {
  const refusal = (fallback, confidence = 0) => ({
    confidence,
    linesSeen: scale.lines.length,
    reason: whyUnreadable(scale, fallback),
  });
  // Only a scale with both its ends in sight tells which line is which.
  const endsInSight = [-1.5, MAIN_SCALE.length + 1.5].every((x) => isInPicture(scale.view, x, 0));
  if (combLength(scale.lines) !== MAIN_SCALE.lines || !endsInSight) return refusal('scale-hidden');
  const vernier = findVernier(scale);
  if (!vernier || combLength(vernier.lines) !== VERNIER.lines) return refusal('vernier-hidden');
  const { value, confidence } = measure(scale, vernier);
  if (!isMeasured({ confidence })) return refusal('unclear', confidence);
  return { value, confidence, scale, vernier };
}

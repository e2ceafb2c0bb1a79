import { dailyMeans, resolutionShown, withLatestAsRead } from './days.js';
import { hasSurelyMoved, judge } from './judge.js';
import { FULL_YEAR, VERDICT_LIMITS } from './limits.js';
import { modelDays } from './model.js';
import { resultOf } from './result.js';
import { canUseTemperature, withTemperature } from './seasons.js';
import { withoutLoneDays } from './slips.js';
import { unusualLatest } from './unusual.js';

const FEWEST_FOR_A_LINE = 3;
const CALM = ['stable', 'seasonal', 'settled'];

/**
 * Is it moving, or only breathing with the seasons? `samples` are a gauge's approved readings in any order, or summaries
 * of them as days.js takes. The gauge must be one that `hasVerdict`. docs/verdict.md describes the method and the result.
 */
export function analyse(gauge, samples) {
  const usual = VERDICT_LIMITS[gauge.unit];
  const days = withLatestAsRead(dailyMeans(gauge, samples), usual);
  const resolution = resolutionShown(gauge, days, usual);
  // A gauge that flickers between two of its divisions shows no cycle.
  const limits = { ...usual, seasonalSwing: Math.max(usual.seasonalSwing, 0.8 * resolution) };
  // A change of one division may be a hair's breadth, so it is not yet clear.
  const scale = { limits, resolution, clear: Math.max(limits.clearMovement, 1.5 * resolution) };
  return resultOf(
    days,
    days.length < FEWEST_FOR_A_LINE ? examineFew(days, scale) : examineAll(gauge, days, scale),
    scale,
  );
}

const jumpFrom = (before, day) => ({ day, size: day.value - before.value, isSudden: true });

/** Two readings make no pattern, but the second may be far enough from the first to ask for a third. */
function examineFew(days, scale) {
  const jump = days.length > 1 && hasSurelyMoved(days, scale) ? jumpFrom(...days) : null;
  return { verdict: jump ? 'moving' : 'too-early', jump, kept: days, slips: [] };
}

function examineAll(gauge, days, scale) {
  const byCalendar = () => examine(gauge, days, { ...scale, usesTemperature: false });
  if (!canUseTemperature(days)) return byCalendar();

  const known = withTemperature(days);
  const byTemperature = {
    ...examine(gauge, known, { ...scale, usesTemperature: true }),
    unused: days.length - known.length,
  };
  if (known.at(-1) === days.at(-1)) return byTemperature;

  // Movement must not go unseen just because the latest readings came without a temperature.
  const withLatest = byCalendar();
  const hasNews = withLatest.jump || withLatest.episode?.to > known.at(-1).at;
  const isStale = days.at(-1).at - known.at(-1).at >= FULL_YEAR / 2;
  return hasNews || isStale || byTemperature.jump ? withLatest : byTemperature;
}

/** A lone reading among the others is a slip. The latest has none after it to say so, and is a `jump` until one comes. */
function examine(gauge, days, options) {
  const { limits, clear, usesTemperature } = options;
  const kept = withoutLoneDays(days, { usesTemperature, smallest: clear });
  const isKept = new Set(kept);
  const model = modelDays(gauge, kept, options);
  const slips = days.slice(0, -1).filter((day) => !isKept.has(day));
  const found = { ...judge(kept, model, options), model, kept, slips };

  const day = days.at(-1);
  if (!isKept.has(day)) {
    return {
      ...found,
      jump: jumpFrom(kept.at(-1), day),
      verdict: found.verdict === 'progressive' ? 'progressive' : 'moving',
    };
  }
  const size = CALM.includes(found.verdict) ? unusualLatest(kept, model, limits) : null;
  if (size === null) return found;
  return {
    ...found,
    jump: { day, size, isSudden: false },
    verdict: Math.abs(size) > limits.sureMovement ? 'moving' : 'inconclusive',
  };
}

import { remembered } from '../collections.js';
import { gainOfDifference } from './noise.js';
import { least } from './regression.js';

// Lasting movement is a sum of ramps. A ramp is still until one reading, moves evenly until another, and is still again.
// So a steady drift is a ramp from the first reading to the last, a step is one between two neighbours, and a late start
// is one that ends at the latest reading. It is `{from, to, share, dates}`: `share(day)` runs from 0 to 1, and `dates`
// counts the ends that were picked to fit.

const FIRST_SEARCH_PARTS = 10;

/** The ramps of one series. Equal ones share their terms, so that a fitter knows them again. */
export function createRamps(days) {
  const end = days.length - 1;
  const shareBetween = remembered((from) =>
    remembered((to) => (day) => Math.min(Math.max((day.at - from) / (to - from), 0), 1)),
  );
  const between = (from, to, dates) => ({ from, to, dates, share: shareBetween(from)(to) });
  const timeSince = remembered((index) => {
    const start = days[index].at;
    return ({ at }) => (at > start ? at - start : 0);
  });

  /** Of pairs of indexes, the one whose ramp adds most to `terms`. A ramp is the time since its start less that since its end. */
  function chooser(filter, terms) {
    const gainOf = gainOfDifference(filter, terms);
    const isRamp = ([first, last]) => first >= 0 && first < last && last <= end;
    return (pairs) => least(pairs.filter(isRamp), ([first, last]) => -gainOf(timeSince(first), timeSince(last)));
  }

  const widestStride = Math.ceil(end / FIRST_SEARCH_PARTS);
  const grid = [...days.keys()].filter((index) => index % widestStride === 0 || index >= end - 1);
  const gridPairs = grid.flatMap((first, place) => grid.slice(place + 1).map((last) => [first, last]));

  return {
    /** A drift that goes on to the latest day. */
    driftSince: (from) => between(from, days[end].at, 0),

    /** The ramp that adds most to `terms`: the best on a coarse grid, whose ends then move in ever smaller strides. */
    best(filter, terms) {
      const bestAmong = chooser(filter, terms);
      let [first, last] = bestAmong(gridPairs);
      for (let stride = widestStride; stride >= 1;) {
        const moves = [0, -stride, stride];
        const best = bestAmong(moves.flatMap((early) => moves.map((late) => [first + early, last + late])));
        if (best[0] === first && best[1] === last) stride = Math.floor(stride / 2);
        [first, last] = best;
      }
      return between(days[first].at, days[last].at, first === 0 || last === end || last === first + 1 ? 1 : 2);
    },

    bestStep(filter, terms) {
      const [first, last] = chooser(filter, terms)(days.map((day, index) => [index - 1, index]));
      return between(days[first].at, days[last].at, 1);
    },
  };
}

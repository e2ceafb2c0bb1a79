import { formatPeriod } from '../../domain/dates.js';
import { LIGHT } from '../../domain/palette.js';
import { reportPeriod } from '../../domain/reports.js';
import { markSvg } from '../summary/levelMark.js';
import { pinKey, placePins, TAG_FONT_SIZE } from '../summary/planPins.js';
import { limitsInForce, overallState, REPLACED_NOTE, summaryRow, withSymbol } from '../summary/words.js';

// A page runs no script, so pins are placed once for a phone and once for a desk.
const PLAN_BOXES = { narrow: { width: 380, height: 900 }, wide: { width: 900, height: 700 } };

function planView({ id, name, pins, ...picture }) {
  const frames = Object.entries(PLAN_BOXES).map(([size, box]) => {
    const scale = Math.min(box.width / picture.width, box.height / picture.height);
    const [width, height] = [picture.width, picture.height].map((side) => Math.ceil(side * scale));
    const placed = placePins(pins, { width, height });
    return {
      size,
      width,
      height,
      pins: placed.toReversed().map((pin) => ({ ...pin, mark: markSvg(pin.level) })),
      key: pinKey(placed),
    };
  });
  return { id, name, frames, fontSize: TAG_FONT_SIZE, tagFill: LIGHT.ink };
}

/** A `siteSummary` and the reports on a link, for templates/overview.eta. */
export function summaryView(summary, reports, local) {
  const { dates } = local;
  const rows = summary.entries.map((entry) => summaryRow(entry, local));
  return {
    state: overallState(summary, local),
    rows,
    withSymbol,
    replacedNote: rows.some(({ replaced }) => replaced) && REPLACED_NOTE,
    plans: summary.plans.map(planView),
    limits: limitsInForce(summary, local),
    diary: summary.diary.map(({ at, until, text }) => ({ when: formatPeriod(dates, at, until), text })).reverse(),
    reports: reports.map((report) => ({ ...report, period: reportPeriod(dates, report) })),
  };
}

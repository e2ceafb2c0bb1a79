import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { compensate } from '../../../domain/compensation.js';
import { TABLE_SERIES } from '../../../domain/exportFiles.js';
import { movementOf } from '../../../domain/movement.js';
import { displayUnit } from '../../../domain/units.js';
import { pointsPage } from '../../data/readings.js';
import { columnNamer } from './names.js';
import { PAGE_SIZE } from './rows.js';

const FIGURES = { raw: (_gauge, { value }) => value, compensated: compensate, movement: movementOf };

/**
 * Day → a gauge's last approved reading of that day. It reads backwards, and each page starts before the oldest day of
 * the one before, so a sensor costs two rows a day however often it measures.
 */
async function lastOfEachDay(db, gauge, { from, to, clock }) {
  const last = new Map();
  for (let limit = PAGE_SIZE, until = to; ;) {
    await letRequestsIn();
    const page = await pointsPage(db, gauge.id, { from, to: until, limit, newestFirst: true });
    const known = last.size;
    for (const reading of page.toReversed()) last.set(clock.dayOf(reading.takenAt), reading);
    if (page.length < limit) return last;
    const { takenAt } = page.at(-1);
    until = Math.min(takenAt, clock.startOf(clock.dayOf(takenAt))) - 1;
    limit = Math.min(PAGE_SIZE, 2 * (last.size - known));
  }
}

/** A table with a row for each day that has a reading, and a column for each gauge, as `{name, columns, pages}`. */
export function dayTable(db, gauges, { series, choices, ...period }) {
  const nameColumn = columnNamer();
  const unitOf = (gauge) => displayUnit(gauge.unit, choices);
  const what = series === 'raw' ? '' : ` ${series}`;

  async function* pages() {
    const rows = new Map();
    for (const [column, gauge] of gauges.entries()) {
      const { show } = unitOf(gauge);
      for (const [day, reading] of await lastOfEachDay(db, gauge, period)) {
        if (!rows.has(day)) rows.set(day, { day });
        const figure = FIGURES[series](gauge, reading);
        if (figure !== null) rows.get(day)[column] = show(figure);
      }
    }
    const sorted = [...rows.values()].sort((a, b) => a.day - b.day);
    while (sorted.length > 0) {
      await letRequestsIn();
      yield sorted.splice(0, Math.ceil((10 * PAGE_SIZE) / gauges.length));
    }
  }

  return {
    name: TABLE_SERIES[series],
    columns: [
      { key: 'day', header: `Date (${period.clock.timeZone})` },
      ...gauges.map((gauge, key) => ({ key, header: `${nameColumn(gauge.label)}${what} (${unitOf(gauge).symbol})` })),
    ],
    pages: pages(),
  };
}

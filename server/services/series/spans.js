import { toMs } from '../../../domain/time.js';

// A span is `[from, to]` in epoch milliseconds, both inclusive.

/** Widens a span to whole slots. */
export const alignSpan = ([from, to], width) => [
  Math.floor(from / width) * width,
  (Math.floor(to / width) + 1) * width - 1,
];

/** Sorts spans and joins those that touch. */
export function mergeSpans(spans) {
  const merged = [];
  for (const [from, to] of [...spans].sort((a, b) => a[0] - b[0])) {
    const last = merged.at(-1);
    if (last && from <= last[1] + 1) last[1] = Math.max(last[1], to);
    else merged.push([from, to]);
  }
  return merged;
}

/** Joins merged spans across their narrowest gaps until at most `max` are left. */
export function limitSpans(spans, max) {
  if (spans.length <= max) return spans;
  const gaps = spans.slice(1).map(([from], index) => [spans[index][1], from]);
  const narrowest = gaps.sort((a, b) => a[1] - a[0] - (b[1] - b[0])).slice(0, spans.length - max);
  return mergeSpans([...spans, ...narrowest]);
}

/** The parts of a span that none of the merged `holes` covers. */
export function subtractSpans([from, to], holes) {
  const parts = [];
  let start = from;
  for (const [holeFrom, holeTo] of holes) {
    parts.push([start, Math.min(holeFrom - 1, to)]);
    start = Math.max(start, holeTo + 1);
  }
  return [...parts, [start, to]].filter(([partFrom, partTo]) => partFrom <= partTo);
}

/** A span cut at each of the gauge's replacements, so that no mean mixes the scales of two instruments. */
export function cutAtReplacements({ replacements }, [from, to]) {
  const cuts = (replacements ?? []).map(({ at }) => toMs(at)).filter((at) => at > from && at <= to);
  const starts = [...new Set([from, ...cuts])].sort((a, b) => a - b);
  return starts.map((start, index) => [start, (starts[index + 1] ?? to + 1) - 1]);
}

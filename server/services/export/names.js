import { fileStem, shorten } from '../../../domain/exportFiles.js';
import { toIso } from '../../../domain/time.js';

const LONGEST_SHEET_NAME = 31;

// Upper case first, so that the two small sigmas, and ß and ss, meet.
const folded = (name) => name.toUpperCase().toLowerCase();

/** Gives `claim(nameFor)`, which returns the first of `nameFor(1)`, `nameFor(2)`… that is free in any letter case. */
function uniqueNames(reserved = []) {
  const taken = new Set(reserved.map(folded));
  return (nameFor) => {
    let number = 1;
    while (taken.has(folded(nameFor(number)))) number++;
    taken.add(folded(nameFor(number)));
    return nameFor(number);
  };
}

/** Names the photos of one export. Times take the basic form of ISO 8601, since Windows forbids colons. */
export function photoNamer(isoTime = toIso) {
  const claim = uniqueNames();
  return (label, takenAt) => {
    const stem = `${fileStem(label)}_${isoTime(takenAt).replace(/-(?=.*T)|:|\.\d+/g, '')}`;
    return claim((number) => (number === 1 ? `${stem}.jpg` : `${stem}_${number}.jpg`));
  };
}

/** Tells apart the columns of gauges that share a label. */
export function columnNamer() {
  const claim = uniqueNames();
  return (label) => claim((number) => (number === 1 ? label : `${label} #${number}`));
}

/** Names the sheets of one workbook. Excel keeps `History` for itself. */
export function sheetNamer() {
  const claim = uniqueNames(['History']);
  return (label) => {
    const legal = label.normalize().replace(/[\\/?*:[\]\p{Cc}\ufffe\uffff]|^'|'$/gu, '_');
    return claim((number) => {
      const suffix = number === 1 ? '' : ` (${number})`;
      return shorten(legal, LONGEST_SHEET_NAME - suffix.length) + suffix;
    });
  };
}

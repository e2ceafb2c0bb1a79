import { pinState } from '../../domain/pins.js';

// Each level has a shape of its own, so that it survives a black and white printer. Paths are about 0, 0 and 20 across.

const DISC = 'M-9 0a9 9 0 1 0 18 0a9 9 0 1 0-18 0Z';
const LOOKS = {
  red: { shape: 'M-4-9.6H4L9.6-4V4L4 9.6H-4L-9.6 4V-4Z', sign: 'M0-5V1M0 5v0.01' },
  amber: { shape: 'M0-10L10.5 8.5H-10.5Z', sign: 'M0-3V1.2M0 5v0.01' },
  green: { shape: DISC, sign: 'M-4 0.3L-1.2 3.2L4-3' },
  unknown: { shape: DISC, sign: 'M-4 0H4' },
  none: { shape: DISC, sign: 'M0 0v0.01' },
};

/** The paths of a level's mark, as `{d, fill, stroke, width}`, in the colours of its pin. */
export function markPaths(level) {
  const { shape, sign } = LOOKS[level ?? 'none'] ?? LOOKS.unknown;
  const { fill, ink } = pinState({ level });
  return [
    { d: shape, fill, stroke: 'white', width: 1.5 },
    { d: sign, stroke: ink, width: 2.4 },
  ];
}

const pathSvg = ({ d, fill = 'none', stroke, width }) =>
  `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${width}"/>`;

export const markSvg = (level) =>
  `<g stroke-linecap="round" stroke-linejoin="round">${markPaths(level).map(pathSvg).join('')}</g>`;

/** The mark as a picture `size` across. A word always stands beside it. */
export const levelMark = (level, size) =>
  `<svg class="mark-of-level" width="${size}" height="${size}" viewBox="-11 -11 22 22" aria-hidden="true">${markSvg(level)}</svg>`;

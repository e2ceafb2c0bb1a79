const tick = (x, length) => `M${x - 0.8} 43h1.6v${length}h-1.6z`;
const hole = (x) => `M${x - 2.5} 50a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0z`;

/** Paths in a 100 × 100 box: a crack, and a gauge fixed across it. */
export const LOGO = {
  crack: 'M56 13L48 22L54 28L50 35M50 65L45 72L52 78L44 87',
  gauge: [
    'M19 39h62a5 5 0 0 1 5 5v12a5 5 0 0 1 -5 5h-62a5 5 0 0 1 -5 -5v-12a5 5 0 0 1 5 -5z',
    hole(21.5),
    hole(78.5),
    ...[32, 38, 44, 50, 56, 62, 68].map((x, index) => tick(x, index % 3 === 0 ? 12 : 7)),
  ].join(''),
};

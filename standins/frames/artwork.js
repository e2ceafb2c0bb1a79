// Invented artwork for a G1, as SVG in millimetres. Only the scales' geometry and the outer size are the maker's.

export const SHEET = { left: -10, top: -10, width: 190, height: 60 };

const PLATES = {
  G1: { fill: '#ecebe6', opacity: 1 },
  'G1.1': { fill: '#ecd02c', opacity: 1 },
  'G1.2': { fill: '#ffffff', opacity: 0.18 },
};
export const MODELS = Object.keys(PLATES);

// Each is drawn below the vernier's zero line, which is `length` long.
const POINTERS = {
  triangle: (length) => `<path d="M0 ${length + 0.4}l1.2 2.2h-2.4z"/>`,
  dot: (length) => `<circle cy="${length + 1.4}" r="0.9"/>`,
  arrow: (length) => `<path d="M0 ${length}l1 1.5h-0.75v2h-0.5v-2h-0.75z"/>`,
  wedge: (length) => `<path d="M0 0l0.55 ${length + 1}h-1.1z"/>`,
  diamond: (length) => `<path d="M0 ${length}l1 1.4l-1 1.4l-1 -1.4z"/>`,
  chevron: (length) => `<path d="M0 ${length + 0.3}l1.3 1.8h-0.5l-0.8 -1.1l-0.8 1.1h-0.5z"/>`,
  flag: (length) => `<path d="M0.1 ${length}v2.4h-1.8z"/>`,
  bar: (length) => `<rect x="-0.35" y="${length}" width="0.7" height="3"/>`,
};

/** The reader's limits were set on `tuning` artwork alone, so figures come from `fresh`. */
const FAMILIES = {
  tuning: {
    fonts: ['DejaVu Sans', 'Liberation Serif', 'Liberation Mono'],
    pointers: ['triangle', 'dot', 'arrow', 'wedge'],
  },
  fresh: {
    fonts: ['Liberation Sans Narrow', 'DejaVu Serif', 'Nimbus Mono PS', 'C059'],
    pointers: ['diamond', 'chevron', 'flag', 'bar'],
  },
};

export function chooseArtwork(random, family) {
  const { between, pick, chance } = random;
  const short = between(1.5, 3.6);
  return {
    font: pick(FAMILIES[family].fonts),
    pointer: pick(FAMILIES[family].pointers),
    weight: pick(['normal', 'bold']),
    fontSize: between(1.8, 3.2),
    ink: pick(['#111118', '#222222', '#14224e', '#3a1010']),
    pointerInk: chance(0.3) ? '#c01818' : null,
    lineWidth: between(0.12, 0.34),
    longLineWidth: pick([1, 1, 1.3]),
    mainLengths: [short, short + pick([0, 0.8, 1.4]), short + between(1.4, 2.6)],
    vernierLengths: [between(1.5, 3), pick([0, 0.8, 1.2])],
    labelEvery: pick([5, 10, 10]),
    vernierLabels: pick([[5, 10], [5, 10], [10], []]),
    zero: { x: between(22, 62), y: between(13, 20) },
    gap: pick([0, 0, 0.15, 0.4]),
    sliderLead: between(2, 9),
    table: { columns: pick([0, 4, 6, 9, 14]), x: between(8, 25), width: between(45, 70) },
    barcode: chance(0.25),
  };
}

/**
 * The gauge as `{plate, slider}`. `without` names a part to leave out: 'scale' or 'slider'. `vernier` can give another
 * model's divisions. `stray: {main: -1}` adds a line before that scale and hides its last; 1 does the opposite.
 */
export function gaugeSvg(art, { model, value, without, stray = {}, vernier = { divisions: 10, pitch: 0.9 } }) {
  const { fill, opacity } = PLATES[model];
  const plastic = `fill="${fill}" fill-opacity="${opacity}" stroke="#555" stroke-opacity="0.6" stroke-width="0.12"`;
  const slider = `<g transform="translate(${art.zero.x + value} ${art.zero.y})">
    <rect x="${-art.sliderLead}" width="${132 - art.zero.x + art.sliderLead}" height="11" rx="0.6" ${plastic}/>
    <circle cx="${126 - art.zero.x}" cy="5.5" r="2" fill="#444"/>
    <g transform="translate(0 ${art.gap})">${vernierSvg(art, vernier, stray.vernier)}</g></g>`;
  const plate = `<rect width="100" height="40" rx="2" ${plastic}/><circle cx="7" cy="20" r="2" fill="#444"/>
    <text x="12" y="7" font-size="4">${model}</text><text x="84" y="4.5">No 1101</text>
    ${tableSvg(art)}${art.barcode ? barcodeSvg() : ''}
    ${without === 'scale' ? '' : `<g transform="translate(${art.zero.x} ${art.zero.y})">${mainScaleSvg(art, stray.main)}</g>`}`;
  const inked = (svg) =>
    `<g fill="${art.ink}" font-family="${art.font}" font-weight="${art.weight}" font-size="${art.fontSize}" text-anchor="middle">${svg}</g>`;
  return { plate: inked(plate), slider: without === 'slider' ? '' : inked(slider) };
}

const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');
const line = (x, y, width, length) => `<rect x="${x - width / 2}" y="${y}" width="${width}" height="${length}"/>`;

/** Where line `index` of 0 to `last` is drawn: the hidden end line serves as the stray one beyond the other end. */
const drawnAt = (index, last, stray) => (index === (stray < 0 ? last : 0) ? index + stray * (last + 1) : index);

function mainScaleSvg({ mainLengths: [short, middle, long], lineWidth, longLineWidth, labelEvery }, stray = 0) {
  return repeat(31, (mm) => {
    const length = mm % 10 === 0 ? long : mm % 5 === 0 ? middle : short;
    const label = mm % labelEvery === 0 ? `<text x="${mm}" y="${-long - 0.6}">${mm}</text>` : '';
    return line(drawnAt(mm, 30, stray), -length, lineWidth * (mm % 5 ? 1 : longLineWidth), length) + label;
  });
}

function vernierSvg(art, { divisions, pitch }, stray = 0) {
  const [short, extra] = art.vernierLengths;
  const lines = repeat(divisions + 1, (index) => {
    const baseline = short + extra + art.fontSize;
    const label = art.vernierLabels.includes(index) ? `<text x="${index * pitch}" y="${baseline}">${index}</text>` : '';
    return line(drawnAt(index, divisions, stray) * pitch, 0, art.lineWidth, index % 5 ? short : short + extra) + label;
  });
  return `${lines}<g fill="${art.pointerInk ?? art.ink}">${POINTERS[art.pointer](short + extra)}</g>`;
}

function tableSvg({ table: { columns, x, width }, ink }) {
  const cell = width / columns;
  return repeat(2 * columns, (index) => {
    const [left, top] = [x + (index >> 1) * cell, 32 + (index % 2) * 3.4];
    const note = index % 3 ? '' : `<text x="${left + cell / 2}" y="${top + 2.6}" font-size="2.2">1${index}.1</text>`;
    return `<rect x="${left}" y="${top}" width="${cell}" height="3.4" fill="none" stroke="${ink}" stroke-width="0.15"/>${note}`;
  });
}

const barcodeSvg = () => repeat(16, (index) => line(3 + index * 0.8, 25, index % 3 ? 0.25 : 0.45, 5));

const tellTale = (model, resolution, more) => ({ model, type: 'crack', kind: 'mechanical', resolution, ...more });

// The G1 family is 140 mm long over all, and its fixing holes lie at the ends.
const G1_FAMILY = { baseLengthMm: 140, cameraRead: true, note: 'Vernier gauge, 0.1 mm; the camera can read it' };

/**
 * What the gauge form offers, each with the fields that it fills in. One with a `layout` makes a point, with a gauge for
 * each axis. A base length is given only where the instrument fixes it.
 */
export const INSTRUMENTS = [
  tellTale('G1', 0.1, G1_FAMILY),
  tellTale('G1.1', 0.1, G1_FAMILY),
  tellTale('G1.2', 0.1, G1_FAMILY),
  tellTale('G1+', 0.05, { note: 'Crack monitor, 0.05 mm' }),
  tellTale('G1.5', 0.02, { note: 'Crack monitor, 0.02 mm' }),
  { model: 'E1', type: 'extenso', kind: 'digital', resolution: 0.01, note: 'Extensometer, 0.01 mm' },
  tellTale('Grid tell-tale', 0.5, { layout: 'two-axis', note: 'Across and along the crack, 0.5 mm' }),
  { model: 'Caliper over two studs', type: 'crack', kind: 'digital', resolution: 0.01, note: 'One distance, 0.01 mm' },
  {
    model: 'Caliper over three studs',
    type: 'crack',
    kind: 'digital',
    resolution: 0.01,
    layout: 'three-stud',
    note: 'Gives opening and shear, 0.01 mm',
  },
  {
    model: 'Demec',
    type: 'extenso',
    kind: 'digital',
    resolution: 0.001,
    baseLengthMm: 200,
    note: 'Points 200 mm apart; give a dial’s factor under More settings',
  },
  { model: 'Dial gauge', type: 'extenso', kind: 'mechanical', resolution: 0.01, note: '0.01 mm' },
  { model: 'Tiltmeter', type: 'tilt', kind: 'digital', resolution: 0.01, note: 'One axis, 0.01°' },
  { model: 'Two-axis tiltmeter', type: 'tilt', kind: 'digital', resolution: 0.01, layout: 'two-axis', note: '0.01°' },
  { model: 'Hygrometer', type: 'hygro', kind: 'digital', resolution: 1, note: 'Relative humidity' },
];

export const instrumentOf = ({ model }) =>
  INSTRUMENTS.find((known) => known.model.toLowerCase() === model.trim().toLowerCase());

import { instrumentOf } from './instruments.js';

export const GAUGE_TYPES = {
  crack: { name: 'Crack monitor', unit: 'mm', min: -50, max: 50, compensated: true },
  tilt: { name: 'Tiltmeter', unit: 'deg', min: -90, max: 90, compensated: false },
  extenso: { name: 'Extensometer', unit: 'mm', min: -50, max: 50, compensated: true },
  hygro: { name: 'Hygrometer', unit: 'pctRH', min: 0, max: 100, compensated: false },
};

export const GAUGE_KINDS = { mechanical: 'Mechanical', digital: 'Digital', connected: 'Connected' };

export const UNIT_SYMBOLS = { mm: 'mm', deg: '°', pctRH: '%RH' };

export const DEFAULT_ALPHA_PER_C = 1.2e-5;
export const DEFAULT_REF_TEMP_C = 20;

/** Typical linear expansion coefficients, per °C. */
export const MATERIALS = [
  { name: 'Concrete or steel', alphaPerC: DEFAULT_ALPHA_PER_C },
  { name: 'Brick masonry', alphaPerC: 6e-6 },
  { name: 'Limestone or granite', alphaPerC: 8e-6 },
  { name: 'Timber, along the grain', alphaPerC: 5e-6 },
  { name: 'Aluminium', alphaPerC: 2.3e-5 },
  { name: 'PVC (G1 gauge body)', alphaPerC: 7e-5 },
];

export const supportsCameraRead = (gauge) => Boolean(instrumentOf(gauge)?.cameraRead);

/** The smallest step that a gauge shows, as set or as its model has it; null if neither is known. */
export const resolutionOf = (gauge) => gauge.resolution ?? (gauge.model && instrumentOf(gauge)?.resolution) ?? null;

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

/** Offered in the gauge form; any other model can be typed. */
export const KNOWN_MODELS = [
  { model: 'G1', type: 'crack', resolution: 0.1, cameraRead: true },
  { model: 'G1.1', type: 'crack', resolution: 0.1, cameraRead: true },
  { model: 'G1.2', type: 'crack', resolution: 0.1, cameraRead: true },
  { model: 'G1+', type: 'crack', resolution: 0.05 },
  { model: 'G1.5', type: 'crack', resolution: 0.02 },
  { model: 'E1', type: 'extenso', resolution: 0.01 },
];

/** Typical linear expansion coefficients, per °C. */
export const MATERIALS = [
  { name: 'Concrete or steel', alphaPerC: DEFAULT_ALPHA_PER_C },
  { name: 'Brick masonry', alphaPerC: 6e-6 },
  { name: 'Limestone or granite', alphaPerC: 8e-6 },
  { name: 'Timber, along the grain', alphaPerC: 5e-6 },
  { name: 'Aluminium', alphaPerC: 2.3e-5 },
  { name: 'PVC (G1 gauge body)', alphaPerC: 7e-5 },
];

export const supportsCameraRead = (gauge) =>
  KNOWN_MODELS.some(({ model, cameraRead }) => cameraRead && model === gauge.model.trim().toUpperCase());

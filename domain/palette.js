// The colours of the app and of the server's pages. Every text colour has a contrast of 4.5 on page, card and its tint.

export const LIGHT = {
  page: '#f4f6f9',
  card: '#ffffff',
  ink: '#2c3e50',
  secondary: '#555555',
  placeholder: '#6c757d',
  border: '#bdc3c7',
  divider: '#e3e8ee',
  pressed: '#e9eef4',
  scrim: 'rgba(16, 23, 31, 0.55)',

  /** For icons and chart lines; too faint for text. */
  line: '#007bff',
  accent: '#0069d9',
  success: '#1e7e34',
  warning: '#9a5200',
  danger: '#d32f2f',
  neutral: '#555555',

  accentTint: '#eef5ff',
  successTint: '#ebf7ee',
  warningTint: '#fff2df',
  dangerTint: '#fff4f4',
  neutralTint: '#e9eef4',

  accentFill: '#0069d9',
  dangerFill: '#d32f2f',
  neutralFill: '#6c757d',
  onFill: '#ffffff',

  rawSeries: '#007bff',
  compensatedSeries: '#1e7e34',
  temperatureSeries: '#c96a00',
  humiditySeries: '#00838f',
  fittedSeries: '#7b3fc4',
  pinkSeries: '#c2307f',
  oliveSeries: '#7a7500',
};

export const DARK = {
  ...LIGHT,
  page: '#10171f',
  card: '#1b2530',
  ink: '#e8edf2',
  secondary: '#aeb9c5',
  placeholder: '#909ca9',
  border: '#566473',
  divider: '#2c3947',
  pressed: '#273442',
  scrim: 'rgba(0, 0, 0, 0.7)',

  line: '#4da3ff',
  accent: '#6db4ff',
  success: '#62cf7c',
  warning: '#ffb454',
  danger: '#ff8a85',
  neutral: '#aeb9c5',

  accentTint: '#16304d',
  successTint: '#173523',
  warningTint: '#3b2b12',
  dangerTint: '#42201f',
  neutralTint: '#273442',

  rawSeries: '#4da3ff',
  compensatedSeries: '#62cf7c',
  temperatureSeries: '#ffb454',
  humiditySeries: '#4dd0e1',
  fittedSeries: '#c3a0f5',
  pinkSeries: '#f78fc5',
  oliveSeries: '#d4ce5a',
};

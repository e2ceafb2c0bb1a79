const DEGREES_PER_MILLIRADIAN = 0.18 / Math.PI;

/** The units that a file may be in, for each unit of a gauge, with the scale that converts them. The first is its own. */
export const FILE_UNITS = {
  mm: [
    { name: 'Millimetres', scale: 1, spellings: ['mm'] },
    { name: 'Inches', scale: 25.4, spellings: ['in', 'inch', 'inches', '"'] },
    { name: 'Centimetres', scale: 10, spellings: ['cm'] },
    { name: 'Metres', scale: 1000, spellings: ['m'] },
    { name: 'Micrometres', scale: 0.001, spellings: ['μm', 'um', 'microns'] },
  ],
  deg: [
    { name: 'Degrees', scale: 1, spellings: ['°', 'deg', 'degrees'] },
    // A slope in mm/m is the same as an angle in mrad to 0.1%, up to 3°.
    { name: 'mm/m or milliradians', scale: DEGREES_PER_MILLIRADIAN, spellings: ['mm/m', 'mrad'] },
    { name: 'Arcminutes', scale: 1 / 60, spellings: ['arcmin'] },
    { name: 'Arcseconds', scale: 1 / 3600, spellings: ['arcsec'] },
  ],
  pctRH: [{ name: 'Per cent', scale: 1, spellings: ['%', '%rh', 'rh', 'pctrh'] }],
};

export const fileUnit = (gaugeUnit, spelling) =>
  FILE_UNITS[gaugeUnit].find(({ spellings }) => spellings.includes(spelling?.normalize('NFKC').toLowerCase()));

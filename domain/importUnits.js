import { tidy } from './numbers.js';
import { displayUnit } from './units.js';

const DEGREES_PER_RADIAN = 180 / Math.PI;

const unit = (name, scale, ...spellings) => ({ id: spellings[0], name, scale, spellings });

/** The units that a file may be in, for each unit of a gauge, with the scale that converts them. The first is its own. */
export const FILE_UNITS = {
  mm: [
    unit('Millimetres', 1, 'mm', 'millimetres', 'millimeters', 'millimètres', 'millimeter', 'мм'),
    unit('Inches', 25.4, 'in', 'in.', 'inch', 'inches', '"'),
    unit('Centimetres', 10, 'cm', 'centimetres', 'centimeters'),
    unit('Metres', 1000, 'm', 'metres', 'meters', 'meter'),
    unit('Micrometres', 0.001, 'um', 'μm', 'micron', 'microns', 'micrometres', 'micrometers'),
    unit('Tenths of a millimetre', 0.1, '0.1 mm', '0.1mm', '0,1 mm', '1/10 mm', 'mm/10'),
    unit('Hundredths of a millimetre', 0.01, '0.01 mm', '0.01mm', '0,01 mm', '1/100 mm', 'mm/100'),
    unit('Feet', 304.8, 'ft', 'ft.', 'foot', 'feet'),
    unit('Thousandths of an inch', 0.0254, 'mil', 'mils', 'thou'),
  ],
  deg: [
    unit('Degrees', 1, 'deg', '°', 'degree', 'degrees'),
    // A slope in mm/m is the same as an angle in mrad to 0.1%, up to 3°.
    unit('mm/m or milliradians', DEGREES_PER_RADIAN / 1e3, 'mm/m', 'mrad', 'milliradians'),
    unit('Microradians', DEGREES_PER_RADIAN / 1e6, 'urad', 'μrad', 'microrad', 'microradian', 'microradians', 'μm/m'),
    unit('Radians', DEGREES_PER_RADIAN, 'rad', 'radian', 'radians'),
    unit('Millidegrees', 0.001, 'mdeg', 'millidegrees'),
    unit('Gons', 0.9, 'gon'),
    unit('Arcminutes', 1 / 60, 'arcmin', 'arcminutes', 'arc minutes'),
    unit('Arcseconds', 1 / 3600, 'arcsec', 'arcseconds', 'arc seconds', 'arc sec'),
  ],
  pctRH: [unit('Per cent', 1, '%', '%rh', '% rh', 'rh%', 'rh', 'pctrh', '%hr', '%rf')],
};

const BY_SPELLING = Object.fromEntries(
  Object.entries(FILE_UNITS).map(([gaugeUnit, units]) => [
    gaugeUnit,
    new Map(units.flatMap((one) => one.spellings.map((spelling) => [spelling, one]))),
  ]),
);

export const fileUnit = (gaugeUnit, spelling) => BY_SPELLING[gaugeUnit].get(spelling?.normalize('NFKC').toLowerCase());

export const TEMPERATURE_UNITS = {
  C: { name: '°C', toCelsius: (degrees) => degrees },
  F: { name: '°F', toCelsius: displayUnit('C', { C: 'F' }).store },
  K: { name: 'Kelvin', toCelsius: (kelvin) => tidy(kelvin - 273.15) },
};

import { fileUnit, TEMPERATURE_UNITS } from './importUnits.js';

// What a decoded field, `{path, value, unit}`, holds. Every maker names and spells fields in its own way.

/** "TempC_SHT" as "temp c sht". */
const wordsOf = ({ path }) =>
  path
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[^a-z]+/gi, ' ')
    .toLowerCase();

/** What turns a field's unit into the gauge's, or undefined if it has none or one of another kind, such as % of travel. */
export const scaleToGauge = ({ unit }, gaugeUnit) => fileUnit(gaugeUnit, unit)?.scale;

const temperatureUnitOf = ({ unit }) =>
  TEMPERATURE_UNITS[
    /^(?:°|o|deg(?:rees)?)? ?(c|f|k)(?:el|elsius|ahrenheit|elvin)?$/i.exec(unit?.normalize('NFKC'))?.[1].toUpperCase()
  ];

export const toCelsius = (field) => (temperatureUnitOf(field) ?? TEMPERATURE_UNITS.C).toCelsius(field.value);

const POWER = /\b(v?batt?|battery\w*|volt(age)?|vdd|supply)\b/;
const ABOUT_THE_DEVICE =
  /\b(id|sn|serial|version|[sh]wver|firmware|datecode|model|port|counter|status|state|alarm|rssi|snr|timestamp)\b/;

/** Whether a field is about the device itself, and so no measurement. */
export const isHousekeeping = (field) => POWER.test(wordsOf(field)) || ABOUT_THE_DEVICE.test(wordsOf(field));

// No sensor's battery has more volts than this, or fewer millivolts than that.
const [MOST_VOLTS, FEWEST_MILLIVOLTS] = [15, 900];

/** `%`, `V` or `mV`, or undefined where it cannot be told: a bare 3 may be volts or per cent. */
export function batteryUnitOf(field, before) {
  const stated = { '%': '%', v: 'V', mv: 'mV' }[field.unit?.toLowerCase()];
  if (stated) return stated;
  if (field.value >= FEWEST_MILLIVOLTS) return 'mV';
  if (/\b(v|vbatt?|vol|\w*volt(s|age)?|vdd)\b/.test(wordsOf(field))) return 'V';
  if (field.value > MOST_VOLTS || /\b(pct|perc\w*)\b/.test(wordsOf(field))) return '%';
  return before ?? (Number.isInteger(field.value) ? undefined : 'V');
}

const isBattery = (field) =>
  POWER.test(wordsOf(field)) &&
  !/\b(status|state|alarm|low|good|life|change|threshold|limit)\b/.test(wordsOf(field)) &&
  // A flag, or a setting.
  field.value > 1;
const isTemperature = (field) =>
  !isHousekeeping(field) &&
  !/\b(dew|changed?|threshold|target|setpoint|mcu|cpu)\b/.test(wordsOf(field)) &&
  (Boolean(temperatureUnitOf(field)) || /\btemp/.test(wordsOf(field)));

const MEASURED = {
  mm: /\b(disp\w*|position|crack|width|dist\w*|size|length|extension|mm)\b/,
  deg: /\b(angle|tilt|inclin\w*|pitch|roll)\b/,
  pctRH: /\b(hum\w*|rh)\b/,
};

/** The fields that look like what a gauge in this unit measures. */
export const likelyValueFields = (fields, gaugeUnit) =>
  fields.filter(
    (field) =>
      !isHousekeeping(field) &&
      !/\b(change|threshold)\b/.test(wordsOf(field)) &&
      (MEASURED[gaugeUnit].test(wordsOf(field)) || (gaugeUnit !== 'pctRH' && scaleToGauge(field, gaugeUnit))),
  );

/** The path of the one field that a gauge can be taken to measure, by its unit and its axis, or null. */
export function proposeValueField(fields, { unit, axis }) {
  const likely = likelyValueFields(fields, unit);
  const matching = likely.length > 1 ? likely.filter((field) => wordsOf(field).split(' ').includes(axis)) : likely;
  return matching.length === 1 ? matching[0].path : null;
}

/** The paths that look like a device's temperature, humidity and battery. */
export const proposeOtherFields = (fields) => ({
  tempField: fields.find(isTemperature)?.path ?? null,
  humidityField: likelyValueFields(fields, 'pctRH')[0]?.path ?? null,
  batteryField: fields.find(isBattery)?.path ?? null,
});

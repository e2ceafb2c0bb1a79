import { MINUTE, toIso } from '../../domain/time.js';

const quantity = (value, unit) => ({ displayName: 'A figure', unit, value });
const CRACK = { type: 'crack', unit: 'mm' };
const TILT = { type: 'tilt', unit: 'deg' };
const HYGRO = { type: 'hygro', unit: 'pctRH' };

/**
 * Made-up devices whose payloads have the shapes that real makers' decoders give. `payload(at)` is one uplink, and each
 * of the `channels` has the `readings`, as `[minutes before the uplink, value, tempC]`, that its settings must give.
 */
export const DEVICES = {
  'a displacement in micrometres, with units beside its values': {
    payload: () => ({
      device_id: 7,
      probe_position: quantity(1250.5, 'µm'),
      air_temperature: quantity(68, '°F'),
      battery_voltage: quantity(3.156, 'V'),
    }),
    channels: [{ gauge: CRACK, valueField: 'probe_position', readings: [[0, 1.2505, 20]] }],
    battery: [100, 3.156],
  },
  'a potentiometer in per cent of its travel': {
    payload: () => ({ position: quantity(12.5, '%'), battery_voltage: quantity(2650, 'mV') }),
    channels: [{ gauge: CRACK, valueField: 'position', scale: 0.5, readings: [[0, 6.25, null]] }],
    battery: [50, 2.65],
  },
  'a two-axis tiltmeter with plain numbers': {
    payload: () => ({ Device: 'T2', Volt: 3.6, AngleX: 0, AngleY: -12.5, AngleZ: 77.5, Temp: -4.5 }),
    channels: [
      { gauge: { ...TILT, axis: 'x' }, valueField: 'AngleX', readings: [[0, 0, -4.5]] },
      { gauge: { ...TILT, axis: 'y' }, valueField: 'AngleY', readings: [[0, -12.5, -4.5]] },
    ],
    battery: [100, 3.6],
  },
  'a tiltmeter with named samples, the last of which it repeats': {
    payload: (at) => ({
      samples: [
        { variable: 'angle', value: 1.5, date: toIso(at - 40 * MINUTE) },
        { variable: 'angle', value: 1.75, date: toIso(at - 20 * MINUTE) },
        { variable: 'temperature', value: 9, date: toIso(at - 19 * MINUTE) },
        { variable: 'firmware', value: '1.2.3', date: toIso(at) },
      ],
      angle: 1.75,
      temperature: 9,
    }),
    channels: [
      {
        gauge: TILT,
        valueField: 'angle',
        readings: [
          [40, 1.5, 9],
          [20, 1.75, 9],
        ],
      },
    ],
    battery: [null, null],
  },
  'a hygrometer with its present value and a history': {
    payload: (at) => ({
      ...{ battery: 3, humidity: 61, temperature: 12 },
      history: [180, 120].map((minutes) => ({
        timestamp: (at - minutes * MINUTE) / 1000,
        humidity: 61,
        temperature: minutes / 10,
      })),
    }),
    channels: [
      {
        gauge: HYGRO,
        valueField: 'humidity',
        readings: [
          [180, 61, 18],
          [120, 61, 12],
          [0, 61, 12],
        ],
      },
    ],
    battery: [3, null],
  },
  'a hygrometer with numbers as text, and volts under a plain name': {
    payload: () => ({ status: 1, sensor: { Hum_1: '48.5', TempC_1: '21.0' }, battery: 2.37 }),
    channels: [{ gauge: HYGRO, valueField: 'sensor.Hum_1', readings: [[0, 48.5, 21]] }],
    battery: [10, 2.37],
  },
};

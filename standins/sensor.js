import { MAX_MEASUREMENTS_PER_MESSAGE } from '../domain/limits.js';
import { MINUTE, toIso, YEAR } from '../domain/time.js';
import { simulatedWeather } from './weather.js';

/** A crack that closes in the warmth, opens by `driftPerYear` from `since` on, and trembles a little. */
export function simulatedCrack({ width = 1, driftPerYear = 0, perDegree = -0.01, since = 0 } = {}) {
  return (time) => {
    const { tempC } = simulatedWeather(time);
    const tremble = 0.004 * Math.sin(time / 7919);
    const value = width + (driftPerYear * (time - since)) / YEAR + perDegree * (tempC - 12) + tremble;
    return { value: Number(value.toFixed(3)), tempC };
  };
}

/**
 * A sensor with no clock of its own: `runUntil(time)` has it do all that it would have done by then. It buffers its
 * measurements until the server confirms them, takes any config in the reply, and acknowledges it in its next message.
 * Its state can be changed at any moment:
 * - `silent`: it measures, but sends nothing
 * - `repeats`: it sends every message twice
 * - `obeys`: it takes configs
 * - `drainPerMessage`: the battery that a message costs; at 0% it stops
 */
export function createSimulatedSensor({ url, key, serial, startAt, measure = simulatedCrack(), ...state }) {
  const sensor = {
    ...{ measureIntervalMin: 60, transmitIntervalMin: 60, batteryPct: 100, drainPerMessage: 0.005, signalDbm: -97 },
    ...{ silent: false, repeats: false, obeys: true, buffer: [], lastError: null },
    ...state,
  };
  let [measuredAt, transmittedAt] = [startAt, startAt];
  let ack;

  async function post(message) {
    const response = await fetch(`${url}/sensor/messages`, {
      method: 'POST',
      headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
      body: JSON.stringify(message),
    });
    const reply = await response.json();
    if (!response.ok) throw new Error(reply.error.message);
    return reply;
  }

  async function sendOldest() {
    sensor.batteryPct = Math.max(0, sensor.batteryPct - sensor.drainPerMessage);
    const measurements = sensor.buffer.slice(0, MAX_MEASUREMENTS_PER_MESSAGE);
    const message = {
      serial,
      batteryPct: Math.round(sensor.batteryPct),
      signalDbm: sensor.signalDbm,
      ack,
      measurements,
    };
    if (sensor.repeats) await post(message);
    const { config } = await post(message);
    sensor.buffer.splice(0, measurements.length);
    if (!config || !sensor.obeys) return;
    ack = config.id;
    Object.assign(sensor, {
      measureIntervalMin: config.measureIntervalMin,
      transmitIntervalMin: config.transmitIntervalMin,
    });
  }

  /** Sends all that it holds, now. After a failure, kept in `lastError`, the buffer waits for the next time. */
  sensor.transmit = async () => {
    if (sensor.silent || sensor.batteryPct === 0) return;
    try {
      do await sendOldest();
      while (sensor.buffer.length > 0);
      sensor.lastError = null;
    } catch (error) {
      sensor.lastError = error;
    }
  };

  sensor.measureAt = (time) => sensor.buffer.push({ takenAt: toIso(time), ...measure(time) });

  sensor.runUntil = async (time) => {
    while (sensor.batteryPct > 0 && measuredAt + sensor.measureIntervalMin * MINUTE <= time) {
      measuredAt += sensor.measureIntervalMin * MINUTE;
      sensor.measureAt(measuredAt);
    }
    if (time - transmittedAt < sensor.transmitIntervalMin * MINUTE) return;
    transmittedAt = time;
    await sensor.transmit();
  };

  return sensor;
}

import { lacksConditions } from './origins.js';

/** Asks for one weather look-up per hour in which these readings of a gauge lack conditions. */
export function scheduleWeather(transaction, gauge, readings) {
  const { weather } = transaction.app;
  if (!weather || gauge.indoor) return;
  for (const reading of readings) {
    if (!reading || !lacksConditions(reading) || reading.tempOrigin === 'weather') continue;
    const key = `${gauge.id}:${weather.hourOf(reading.takenAt)}`;
    transaction.schedule('weather', { gaugeId: gauge.id, time: reading.takenAt }, { key });
  }
}

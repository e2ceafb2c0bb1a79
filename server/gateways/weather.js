import { plausibleHumidity, plausibleTemperature } from '../../domain/schemas/fields.js';
import { HOUR, toIso } from '../../domain/time.js';

const TIMEOUT_MS = 10_000;

const FORMATS = {
  record: {
    hourOf: (time) => Math.floor(time / HOUR) * HOUR,
    query: ({ lat, lng }, time) => ({ lat, lng, time: toIso(time) }),
    read: (body) => [body.temperature_c, body.relative_humidity_pct],
  },
  'open-meteo': {
    // Its values are those on the hour, so the nearest hour is the best.
    hourOf: (time) => Math.round(time / HOUR) * HOUR,
    query({ lat, lng }, _time, hour) {
      const date = toIso(hour).slice(0, 10);
      const hourly = 'temperature_2m,relative_humidity_2m';
      return { latitude: lat, longitude: lng, hourly, start_date: date, end_date: date, timezone: 'GMT' };
    },
    read({ hourly }, hour) {
      // Its times are GMT, written without seconds or a Z.
      const index = hourly.time.indexOf(toIso(hour).slice(0, 16));
      return [hourly.temperature_2m[index], hourly.relative_humidity_2m?.[index]];
    },
  },
};

export function createWeatherSource({ url, format }) {
  const { hourOf, query, read } = FORMATS[format];
  return {
    /** Times with the same hour get the same answer. */
    hourOf,
    /** Gives `{tempC, humidityPct}`, or throws if the source has no temperature for that place and time. */
    async lookUp(place, time) {
      const target = new URL(url);
      for (const [name, value] of Object.entries(query(place, time, hourOf(time))))
        target.searchParams.set(name, value);
      const response = await fetch(target, { signal: AbortSignal.timeout(TIMEOUT_MS) });
      if (!response.ok) {
        throw new Error(`The weather source answered ${response.status}: ${(await response.text()).slice(0, 200)}`);
      }
      const [tempC, humidityPct] = read(await response.json(), hourOf(time));
      if (plausibleTemperature(tempC) === null) throw new Error('The weather source gave no temperature');
      return { tempC, humidityPct: plausibleHumidity(humidityPct) };
    },
  };
}

import { once } from 'node:events';
import http from 'node:http';
import { DAY, HOUR, toIso, YEAR } from '../domain/time.js';

/** Simulated weather: coldest in mid-January and before dawn. */
export function simulatedWeather(time) {
  const season = -Math.cos((2 * Math.PI * (time - 15 * DAY)) / YEAR);
  const daytime = -Math.cos((2 * Math.PI * (time - 4 * HOUR)) / DAY);
  return {
    tempC: Number((12 + 8 * season + 4 * daytime).toFixed(1)),
    humidityPct: Math.round(72 - 8 * season - 12 * daytime),
  };
}

function recordReply(query, weatherAt) {
  const { tempC, humidityPct } = weatherAt(Date.parse(query.time));
  return {
    lat: +query.lat,
    lng: +query.lng,
    time: query.time,
    temperature_c: tempC,
    relative_humidity_pct: humidityPct,
  };
}

function openMeteoReply(query, weatherAt) {
  const length = (Date.parse(query.end_date) + DAY - Date.parse(query.start_date)) / HOUR;
  const hours = Array.from({ length }, (_, hour) => Date.parse(query.start_date) + hour * HOUR);
  const hourly = {
    time: hours.map((time) => toIso(time).slice(0, 16)),
    temperature_2m: hours.map((time) => weatherAt(time).tempC),
    relative_humidity_2m: hours.map((time) => weatherAt(time).humidityPct),
  };
  return { latitude: +query.latitude, longitude: +query.longitude, utc_offset_seconds: 0, timezone: 'GMT', hourly };
}

// Open-Meteo's forecast refuses older dates, which only its archive has.
const FORECAST_REACH = 92 * DAY;

/**
 * A local weather source in both formats. It lists its `requests`, and answers with the status `failWith`, and any
 * `retryAfter`, while that is set. `url` answers for any date, and `forecastUrl` only for those that Open-Meteo's does.
 */
export async function startWeatherStandIn({ weatherAt = simulatedWeather } = {}) {
  const standIn = { requests: [], failWith: null, retryAfter: null, weatherAt };
  const server = http.createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, standIn.url);
    const query = Object.fromEntries(searchParams);
    standIn.requests.push(query);
    const tooOld = pathname === '/v1/forecast' && Date.parse(query.start_date) < Date.now() - FORECAST_REACH;
    const status = standIn.failWith ?? (tooOld ? 400 : 200);
    const reply = query.hourly ? openMeteoReply : recordReply;
    const body = status === 200 ? reply(query, standIn.weatherAt) : { error: true, reason: 'Simulated failure' };
    if (standIn.failWith && standIn.retryAfter) response.setHeader('retry-after', standIn.retryAfter);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  standIn.url = `http://127.0.0.1:${server.address().port}/weather`;
  standIn.forecastUrl = new URL('/v1/forecast', standIn.url).href;
  standIn.close = () => new Promise((resolve) => server.close(resolve));
  return standIn;
}

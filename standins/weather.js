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
  const hours = Array.from({ length: 24 }, (_, hour) => Date.parse(query.start_date) + hour * HOUR);
  const hourly = {
    time: hours.map((time) => toIso(time).slice(0, 16)),
    temperature_2m: hours.map((time) => weatherAt(time).tempC),
    relative_humidity_2m: hours.map((time) => weatherAt(time).humidityPct),
  };
  return { latitude: +query.latitude, longitude: +query.longitude, utc_offset_seconds: 0, timezone: 'GMT', hourly };
}

/** A local weather source in both formats. It lists its `requests`, and answers with `failWith` while that is set. */
export async function startWeatherStandIn({ weatherAt = simulatedWeather } = {}) {
  const standIn = { requests: [], failWith: null, weatherAt };
  const server = http.createServer((request, response) => {
    const query = Object.fromEntries(new URL(request.url, standIn.url).searchParams);
    standIn.requests.push(query);
    const reply = query.hourly ? openMeteoReply : recordReply;
    const body = standIn.failWith ? { error: true, reason: 'Simulated failure' } : reply(query, standIn.weatherAt);
    response.writeHead(standIn.failWith ?? 200, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  standIn.url = `http://127.0.0.1:${server.address().port}/weather`;
  standIn.close = () => new Promise((resolve) => server.close(resolve));
  return standIn;
}

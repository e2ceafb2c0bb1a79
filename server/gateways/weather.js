import { plausibleHumidity, plausibleTemperature } from '../../domain/schemas/fields.js';
import { DAY, HOUR, MINUTE, toIso } from '../../domain/time.js';

const TIMEOUT_MS = 10_000;
// Open-Meteo's forecast keeps only the last weeks, and its archive is some days behind. Both have this age.
const ARCHIVE_AFTER = 30 * DAY;

const startOf = (time, length) => Math.floor(time / length) * length;
const dateOf = (time) => toIso(time).slice(0, 10);

/**
 * Times with the same `hourOf` get the same answer. `spans` is how much one call covers, for new and for past readings,
 * and `pastLimits` is the share of the source's calls that past readings may use. `read` gives `[hour, °C, %]` rows.
 */
const FORMATS = {
  record: {
    hourOf: (time) => startOf(time, HOUR),
    spans: { new: HOUR, past: HOUR },
    pastLimits: [],
    query: ({ lat, lng }, from) => ({ lat, lng, time: toIso(from) }),
    read: (body, from) => [[startOf(from, HOUR), body.temperature_c, body.relative_humidity_pct]],
  },
  'open-meteo': {
    // Its values are those on the hour, so the nearest hour is the best.
    hourOf: (time) => startOf(time + HOUR / 2, HOUR),
    // It counts up to 14 days as one call, and allows 600 calls a minute, 5,000 an hour and 10,000 a day.
    spans: { new: DAY, past: 14 * DAY },
    pastLimits: [
      { max: 300, windowMs: MINUTE },
      { max: 2000, windowMs: HOUR },
      { max: 4000, windowMs: DAY },
    ],
    query: ({ lat, lng }, from, to) => ({
      latitude: lat,
      longitude: lng,
      hourly: 'temperature_2m,relative_humidity_2m',
      start_date: dateOf(from + HOUR / 2),
      end_date: dateOf(to + HOUR / 2),
      timezone: 'GMT',
    }),
    // Its times are GMT, written without seconds or a Z.
    read: ({ hourly: { time, temperature_2m, relative_humidity_2m } }) =>
      time.map((text, index) => [Date.parse(`${text}Z`), temperature_2m[index], relative_humidity_2m?.[index]]),
  },
};

/** An Open-Meteo server has its archive beside its forecast. The public service gives it a host of its own. */
function archiveBeside(forecastUrl) {
  const url = new URL(forecastUrl);
  url.hostname = url.hostname.replace(/^(customer-)?api(?=\.open-meteo\.com$)/, '$1archive-api');
  if (!url.hostname.includes('historical')) url.pathname = url.pathname.replace(/\/forecast\/?$/, '/archive');
  return url.href;
}

/** Open-Meteo sends no Retry-After, but its reason names the limit that was passed. */
function waitAskedFor(retryAfter, reason, now) {
  const asked = /^\d+$/.test(retryAfter) ? retryAfter * 1000 : Date.parse(retryAfter) - now;
  if (asked > 0) return Math.min(asked, DAY);
  return /hourly|daily/i.test(reason) ? HOUR : MINUTE;
}

/** The source has answered 429, and is left alone `until` then. */
export class SourceBusy extends Error {
  constructor(until) {
    super(`The weather source has had too many calls, and is not asked again before ${toIso(until)}`);
    this.until = until;
  }
}

export function createWeatherSource({ url, format, archiveUrl }, now = Date.now) {
  const { query, read, ...traits } = FORMATS[format];
  const archive = archiveUrl ?? (format === 'open-meteo' ? archiveBeside(url) : url);
  const busyUntil = new Map();

  /** Hour → `{tempC, humidityPct}` for times within one span. An hour with no temperature is left out. */
  async function lookUpRange(position, from, to) {
    const address = from < now() - ARCHIVE_AFTER ? archive : url;
    if (busyUntil.get(address) > now()) throw new SourceBusy(busyUntil.get(address));
    const target = new URL(address);
    for (const [name, value] of Object.entries(query(position, from, to))) target.searchParams.set(name, value);

    const response = await fetch(target, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (!response.ok) {
      const reason = (await response.text()).slice(0, 200);
      if (response.status !== 429) throw new Error(`The weather source answered ${response.status}: ${reason}`);
      busyUntil.set(address, now() + waitAskedFor(response.headers.get('retry-after'), reason, now()));
      throw new SourceBusy(busyUntil.get(address));
    }
    const rows = read(await response.json(), from).filter(([, tempC]) => plausibleTemperature(tempC) !== null);
    return new Map(rows.map(([hour, tempC, humidity]) => [hour, { tempC, humidityPct: plausibleHumidity(humidity) }]));
  }

  return {
    ...traits,
    lookUpRange,
    /** Gives `{tempC, humidityPct}`, or throws if the source has no temperature for that position and time. */
    async lookUp(position, time) {
      const found = (await lookUpRange(position, time, time)).get(traits.hourOf(time));
      if (!found) throw new Error('The weather source gave no temperature');
      return found;
    },
  };
}

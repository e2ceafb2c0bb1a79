import { lacksConditions, tookWeather } from '../../../domain/conditions.js';
import { DAY } from '../../../domain/time.js';
import { weather as answers } from '../../data/weather.js';
import { transact } from '../transaction.js';

const lookUpsUnderWay = new WeakMap();

// About 1 km: enough for weather, and it does not tell the source the address.
const POSITION_DECIMALS = 2;

export const hasOwnPosition = (gauge) => gauge.lat !== null && gauge.lng !== null;

export const positionOf = (gauge, site) => (hasOwnPosition(gauge) ? gauge : site);

export const isSameWeather = (a, b) =>
  Math.max(Math.abs(a.lat - b.lat), Math.abs(a.lng - b.lng)) < 10 ** -POSITION_DECIMALS;

/** Where to ask for a gauge's weather. */
export function roughPositionOf(gauge, site) {
  const { lat, lng } = positionOf(gauge, site);
  return { lat: Number(lat.toFixed(POSITION_DECIMALS)), lng: Number(lng.toFixed(POSITION_DECIMALS)) };
}

export const wantsWeather = (reading, replace) =>
  (lacksConditions(reading) && reading.tempOrigin !== 'weather') || (replace && tookWeather(reading));

/** The first hour of the span that one call would cover for a `new` or a `past` reading at this time. */
export const spanStart = ({ hourOf, spans }, age, time) => Math.floor(hourOf(time) / spans[age]) * spans[age];

/**
 * Asks for one look-up for each span in which these readings of a gauge lack conditions. With `replace`, the weather
 * that they already took is looked up again too. Readings of the last day have a queue of their own, so that no
 * history is ever ahead of them.
 */
export function scheduleWeather(transaction, gauge, readings, { replace = false } = {}) {
  const { weather } = transaction.app;
  if (!weather || gauge.indoor) return;
  for (const reading of readings) {
    if (!reading || !wantsWeather(reading, replace)) continue;
    const time = reading.takenAt;
    const [kind, age] = time > transaction.now - DAY ? ['weather', 'new'] : ['pastWeather', 'past'];
    const key = `${gauge.id}:${spanStart(weather, age, time)}:${replace}`;
    transaction.schedule(kind, { gaugeId: gauge.id, siteId: gauge.siteId, time, replace }, { key });
  }
}

async function knownOrAsked(app, { lat, lng }, hours, ask) {
  const hourOfId = new Map(hours.map((hour) => [`${lat},${lng},${hour}`, hour]));
  const rows = await answers.byIds(app.db, [...hourOfId.keys()]);
  const found = new Map(rows.map((row) => [hourOfId.get(row.id), row]));
  if (found.size === hours.length) return found;

  const given = await ask();
  const added = [...hourOfId]
    .filter(([, hour]) => !found.has(hour) && given.has(hour))
    .map(([id, hour]) => ({ id, ...given.get(hour), fetchedAt: app.now() }));
  await transact(app, ({ db }) => answers.upsert(db, added));
  return new Map([...given, ...found]);
}

/**
 * Hour → `{tempC, humidityPct}` for these times at a position. `ask()` calls the source, and is used only when some
 * hour has not been answered before. So the gauges of a site, read within the hour, share one call.
 */
export function weatherAt(app, position, times, ask) {
  const hours = [...new Set(times.map(app.weather.hourOf))];
  const key = JSON.stringify([position, hours]);
  if (!lookUpsUnderWay.has(app)) lookUpsUnderWay.set(app, new Map());
  const underWay = lookUpsUnderWay.get(app);
  if (!underWay.has(key)) {
    const lookUp = knownOrAsked(app, position, hours, ask).finally(() => underWay.delete(key));
    underWay.set(key, lookUp);
  }
  return underWay.get(key);
}

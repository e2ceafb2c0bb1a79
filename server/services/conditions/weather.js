import { weather } from '../../data/weather.js';

const lookUpsUnderWay = new WeakMap();

// About 1 km: enough for weather, and it does not tell the source the address.
const PLACE_DECIMALS = 2;

export const hasOwnPosition = (gauge) => gauge.lat !== null && gauge.lng !== null;

export const positionOf = (gauge, site) => (hasOwnPosition(gauge) ? gauge : site);

export const isSameWeather = (a, b) =>
  Math.max(Math.abs(a.lat - b.lat), Math.abs(a.lng - b.lng)) < 10 ** -PLACE_DECIMALS;

/** Where to ask for a gauge's weather. */
export function placeOf(gauge, site) {
  const { lat, lng } = positionOf(gauge, site);
  return { lat: Number(lat.toFixed(PLACE_DECIMALS)), lng: Number(lng.toFixed(PLACE_DECIMALS)) };
}

export const placeAndHour = (app, { lat, lng }, time) => `${lat},${lng},${app.weather.hourOf(time)}`;

async function knownOrLookedUp(app, id, place, time) {
  const known = await weather.byId(app.db, id);
  if (known) return known;
  const found = await app.weather.lookUp(place, time);
  await weather.upsert(app.db, [{ id, ...found, fetchedAt: app.now() }]);
  return found;
}

/** `{tempC, humidityPct}` from the weather source, which is asked once per place and hour. Throws if it fails. */
export function weatherAt(app, place, time) {
  const id = placeAndHour(app, place, time);
  if (!lookUpsUnderWay.has(app)) lookUpsUnderWay.set(app, new Map());
  const underWay = lookUpsUnderWay.get(app);
  if (!underWay.has(id)) {
    const lookUp = knownOrLookedUp(app, id, place, time).finally(() => underWay.delete(id));
    underWay.set(id, lookUp);
  }
  return underWay.get(id);
}

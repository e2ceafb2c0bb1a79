import { takenAtError } from '../../../domain/schemas/gauges.js';
import { sites } from '../../data/sites.js';
import { sensorConditions, sensorGaugesByZone } from './nearbySensors.js';
import { roughPositionOf, weatherAt } from './weather.js';

const UNKNOWN = { tempC: null, humidityPct: null, origin: null };

/** What the Add reading form fills in: a nearby sensor's conditions, else the weather, else nothing. */
export async function conditionsAt(app, gauge, { time = app.now() }) {
  const { db } = app;
  const measured = await sensorConditions(db, gauge, await sensorGaugesByZone(db, [gauge]), time);
  if (measured) return { ...measured, origin: 'sensor' };
  if (!app.weather || gauge.indoor || takenAtError(time, app.now())) return UNKNOWN;

  const position = roughPositionOf(gauge, await sites.byId(db, gauge.siteId));
  try {
    const hours = await weatherAt(app, position, [time], () => app.weather.lookUpRange(position, time, time));
    const found = hours.get(app.weather.hourOf(time));
    return found ? { tempC: found.tempC, humidityPct: found.humidityPct, origin: 'weather' } : UNKNOWN;
  } catch (error) {
    // The form works without it, and the reading is looked up again once it is saved.
    app.log.warn({ err: error }, 'the weather look-up failed');
    return UNKNOWN;
  }
}

import { useMemo } from 'react';
import { indexById } from '../../../domain/collections.js';
import { deviceHealth } from '../../../domain/sensors.js';
import { useGauge, useGauges } from '../Gauge/useGauges.js';
import { useRecord, useRecords } from '../Sync/useRecords.js';
import { useSite, useSites } from '../Site/useSites.js';

/**
 * A sensor that has moved to a site that the user is not on leaves an old record behind, which its gauge disowns.
 * One whose gauge is deleted is for the owner to move or unlink.
 */
const isCurrent = (sensor, gauge, site) => (gauge ? gauge.sensorId === sensor.id : Boolean(site?.mayManage));

/** `{sensor, gauge, site}`, or null. There is no `gauge` if it was deleted. */
export function useSensor(sensorId) {
  const sensor = useRecord('sensor', sensorId);
  const gauge = useGauge(sensor?.gaugeId);
  const site = useSite(sensor?.siteId);
  return sensor && isCurrent(sensor, gauge, site) ? { sensor, gauge, site } : null;
}

/** All the user's sensors as `{id, sensor, gauge, site, problems}`, worst health first, then in the order of gauges. */
export function useSensors(now) {
  const [sensors, gauges, sites] = [useRecords('sensor'), useGauges(), useSites()];
  return useMemo(() => {
    const sitesById = indexById(sites);
    const places = new Map(gauges.map(({ id }, place) => [id, place]));
    return sensors
      .map((sensor) => {
        const place = places.get(sensor.gaugeId) ?? -1;
        const [gauge, site] = [gauges[place], sitesById.get(sensor.siteId)];
        const health = gauge ? deviceHealth([sensor], now) : { problems: ['noGauge'], rank: -1 };
        return { id: sensor.id, sensor, gauge, site, place, ...health };
      })
      .filter(({ sensor, gauge, site }) => isCurrent(sensor, gauge, site))
      .sort((a, b) => a.rank - b.rank || a.place - b.place);
  }, [sensors, gauges, sites, now]);
}

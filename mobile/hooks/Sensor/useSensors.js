import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { fromInstrument } from '../../../domain/calibration.js';
import { groupBy, indexById } from '../../../domain/collections.js';
import { deviceHealth } from '../../../domain/sensors.js';
import { selectGauge } from '../../context/store/selectors/gauges.js';
import { useGauges } from '../Gauge/useGauges.js';
import { useSite, useSites } from '../Site/useSites.js';
import { useRecord, useRecords } from '../Sync/useRecords.js';

// A `sensor` record is one channel of a device. Here a channel is `{sensor, gauge, latest}`, with no `gauge` if that was
// deleted, and `latest` is the sensor's own last measurement.

/** A record stored by an earlier release is a device by itself. */
const deviceIdOf = (sensor) => sensor.deviceId ?? sensor.id;

/**
 * A sensor that has moved to a site that the user is not on leaves an old record behind, which its gauge disowns.
 * One whose gauge is deleted is for the owner to move or unlink.
 */
const isCurrent = (sensor, gauge, site) => (gauge ? gauge.sensorId === sensor.id : Boolean(site?.mayManage));

/** The gauge's latest reading may have been typed. */
function lastMeasurement({ lastFigure, lastTakenAt: takenAt, moved, installedAt }, gauge) {
  const isOfThisGauge = (time) => !moved || time >= installedAt;
  if (!gauge || takenAt === null) return null;
  if (gauge.latest?.source === 'sensor' && isOfThisGauge(gauge.latest.takenAt)) return gauge.latest;
  if (lastFigure == null || !isOfThisGauge(takenAt)) return null;
  return { source: 'sensor', takenAt, ...fromInstrument(gauge, lastFigure, takenAt) };
}

const channelOf = (sensor, gauge) => ({ sensor, gauge, latest: lastMeasurement(sensor, gauge) });

/** A device's `problems` and `rank`. The server watches only the channels on active gauges. */
export function healthOf(channels, now) {
  const watched = channels.filter(({ gauge }) => gauge?.status === 'active').map(({ sensor }) => sensor);
  const health = deviceHealth(watched, now);
  if (channels.some(({ gauge }) => !gauge)) return { problems: ['noGauge', ...health.problems], rank: -1 };
  return watched.length > 0 ? health : { problems: ['archived'], rank: health.rank + 1 };
}

/** `{sensor, gauge, site, channels}`, or null. The channels are all those of its device, its own included. */
export function useSensor(sensorId) {
  const sensor = useRecord('sensor', sensorId);
  const site = useSite(sensor?.siteId);
  const namesakes = useRecords('sensor', { serial: sensor?.serial ?? '' });
  const gauges = useSelector((state) => namesakes.map(({ gaugeId }) => selectGauge(state, gaugeId)), shallowEqual);
  return useMemo(() => {
    const channels = namesakes
      .map((other, index) => channelOf(other, gauges[index]))
      .filter((one) => deviceIdOf(one.sensor) === deviceIdOf(sensor) && isCurrent(one.sensor, one.gauge, site))
      .sort((a, b) => (a.gauge?.label ?? '').localeCompare(b.gauge?.label ?? ''));
    const own = channels.find((one) => one.sensor.id === sensorId);
    return own ? { ...own, site, channels } : null;
  }, [namesakes, gauges, sensor, sensorId, site]);
}

/** All the user's devices, each as its first channel with `{id, site, channels, problems}`, worst health first. */
export function useDevices(now) {
  const [sensors, gauges, sites] = [useRecords('sensor'), useGauges(), useSites()];
  return useMemo(() => {
    const sitesById = indexById(sites);
    const places = new Map(gauges.map(({ id }, place) => [id, place]));
    const placeOf = ({ gaugeId }) => places.get(gaugeId) ?? -1;
    const current = sensors
      .filter((sensor) => sitesById.has(sensor.siteId))
      .filter((sensor) => isCurrent(sensor, gauges[placeOf(sensor)], sitesById.get(sensor.siteId)))
      .sort((a, b) => placeOf(a) - placeOf(b));
    const devices = [...groupBy(current, deviceIdOf)].map(([id, rows]) => {
      const channels = rows.map((sensor) => channelOf(sensor, gauges[placeOf(sensor)]));
      return { id, ...channels[0], site: sitesById.get(rows[0].siteId), channels, ...healthOf(channels, now) };
    });
    return devices.sort((a, b) => a.rank - b.rank);
  }, [sensors, gauges, sites, now]);
}
